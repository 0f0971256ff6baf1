import { normalizeAzimuthDeg, normalizeSignedAngleDeg } from '@thenabouts/domain';

import type { CameraPose } from '@/models/pose';

import { settingsStore } from './settingsStore';

const TURN_RATE_DEG_PER_S = 360;
const SHAKE_AMPLITUDE_DEG = 0.9;

let turnStart = { attitude: settingsStore.getState().attitude, timeMs: 0 };

function computeTurnAttitude(target: CameraPose, timeMs: number): CameraPose {
  const maxAngleDeg = (Math.max(0, timeMs - turnStart.timeMs) / 1000) * TURN_RATE_DEG_PER_S;
  const advanceAngle = (axis: keyof CameraPose) => {
    const deltaDeg = normalizeSignedAngleDeg(target[axis] - turnStart.attitude[axis]);
    return Math.abs(deltaDeg) <= maxAngleDeg
      ? target[axis]
      : turnStart.attitude[axis] + Math.sign(deltaDeg) * maxAngleDeg;
  };
  return {
    azimuthDeg: normalizeAzimuthDeg(advanceAngle('azimuthDeg')),
    pitchDeg: advanceAngle('pitchDeg'),
    rollDeg: advanceAngle('rollDeg'),
  };
}

settingsStore.subscribe(({ attitude }, previous) => {
  if (attitude === previous.attitude) return;
  const timeMs = performance.now();
  turnStart = { attitude: computeTurnAttitude(previous.attitude, timeMs), timeMs };
});

/** A slow sway plus the 8 Hz tremor of an outstretched hand. */
function computeShakeDeg(timeMs: number, phaseRad: number): number {
  const cycleRad = (2 * Math.PI * timeMs) / 1000;
  return (
    SHAKE_AMPLITUDE_DEG *
    (0.5 * Math.sin(1.3 * cycleRad + phaseRad) + Math.sin(8 * cycleRad + 2 * phaseRad))
  );
}

/** The true pose of the rear camera at `timeMs` on the `performance.now()` clock. */
export function computeAttitude(timeMs: number): CameraPose {
  const { attitude: target, hasHandShake } = settingsStore.getState();
  const attitude = computeTurnAttitude(target, timeMs);
  if (!hasHandShake) return attitude;
  return {
    azimuthDeg: normalizeAzimuthDeg(attitude.azimuthDeg + computeShakeDeg(timeMs, 0)),
    pitchDeg: attitude.pitchDeg + computeShakeDeg(timeMs, 1),
    rollDeg: attitude.rollDeg + computeShakeDeg(timeMs, 2),
  };
}
