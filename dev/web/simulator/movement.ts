import {
  computeBearingDeg,
  computeDestination,
  normalizeAzimuthDeg,
  type Coordinates,
} from '@thenabouts/domain';

import type { CameraPose } from '@/models/pose';

import { observedAppStore } from './appObserver';
import { settingsStore, updateSettings } from './settingsStore';
import { findViewpoint } from './viewpoint';

const MAX_PITCH_DEG = 90;

/** An omitted `accuracyM` keeps its value. */
export function setPosition({
  lat,
  lng,
  accuracyM = settingsStore.getState().position.accuracyM,
}: Coordinates & { accuracyM?: number }): void {
  updateSettings({ position: { lat, lng, accuracyM } });
}

/** An omitted angle keeps its value. */
export function setAttitude(pose: Partial<CameraPose>): void {
  updateSettings({ attitude: { ...settingsStore.getState().attitude, ...pose } });
}

export function turnCamera(rightwardDeg: number, upwardDeg: number): void {
  const { azimuthDeg, pitchDeg } = settingsStore.getState().attitude;
  setAttitude({
    azimuthDeg: normalizeAzimuthDeg(azimuthDeg + rightwardDeg),
    pitchDeg: Math.max(-MAX_PITCH_DEG, Math.min(MAX_PITCH_DEG, pitchDeg + upwardDeg)),
  });
}

/** Moves `distanceM` in the direction `relativeBearingDeg` from the camera's azimuth. */
export function takeStep(relativeBearingDeg: number, distanceM: number): void {
  const { position, attitude } = settingsStore.getState();
  setPosition(computeDestination(position, attitude.azimuthDeg + relativeBearingDeg, distanceM));
}

function requireSelectedMemory(): Coordinates {
  const { selectedMemory } = observedAppStore.getState();
  if (!selectedMemory) throw new Error('No target was given and no memory is selected.');
  return selectedMemory;
}

export function jumpToDistance(distanceM: number, target = requireSelectedMemory()): void {
  setPosition(findViewpoint(target, distanceM));
}

export function faceTarget(target = requireSelectedMemory()): void {
  const azimuthDeg = computeBearingDeg(settingsStore.getState().position, target);
  setAttitude({ azimuthDeg, pitchDeg: 0, rollDeg: 0 });
}
