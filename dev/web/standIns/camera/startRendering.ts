import { shallow } from 'zustand/shallow';

import type { Unsubscribe } from '@/models/device';
import type { CameraPose } from '@/models/pose';
import { combineUnsubscribes } from '@/utils/combineUnsubscribes';

import { computeAttitude } from '../../simulator/attitudeModel';
import { watchSetting } from '../../simulator/settingsStore';
import { getTownPlan, toPlanPoint } from '../../townPlan';
import { buildScene } from './buildScene';
import { drawScene } from './drawScene';
import type { Scene } from './scene';

/** Keeps `canvas` showing the simulated view. It draws only after a move, a turn or a resize. */
export function startRendering(canvas: HTMLCanvasElement): Unsubscribe {
  const context = canvas.getContext('2d', { alpha: false }) as CanvasRenderingContext2D;
  let scene: Scene;
  let drawnPose: CameraPose | null = null;

  function drawIfChanged() {
    const pose = computeAttitude(performance.now());
    if (shallow(pose, drawnPose) || canvas.height === 0) return;
    drawScene(context, scene, pose);
    drawnPose = pose;
  }

  const unwatchPosition = watchSetting('position', (position) => {
    scene = buildScene(getTownPlan(), toPlanPoint(position));
    drawnPose = null;
  });
  const resizeObserver = new ResizeObserver(() => {
    canvas.width = canvas.clientWidth * devicePixelRatio;
    canvas.height = canvas.clientHeight * devicePixelRatio;
    drawnPose = null;
    drawIfChanged();
  });
  resizeObserver.observe(canvas);
  let frameId = requestAnimationFrame(function handleFrame() {
    drawIfChanged();
    frameId = requestAnimationFrame(handleFrame);
  });

  return combineUnsubscribes(
    unwatchPosition,
    () => resizeObserver.disconnect(),
    () => cancelAnimationFrame(frameId),
  );
}
