import { computeBearingDeg, computeDestination, computeDistanceM } from '@thenabouts/domain';

import type { PositionFix } from '@/models/location';

/** Process noise that keeps the estimate within a few metres of a walking user. */
const WALKING_NOISE_M2_PER_S = 9;
const JUMP_THRESHOLD_SIGMAS = 2;
/** A jump that no later fix has contradicted for this long is taken as real movement. */
export const JUMP_CONFIRMATION_MS = 2500;

/** A Kalman filter that weights each fix by its accuracy and holds back fixes that jump. */
export function createPositionSmoother(onJumpConfirmed: () => void) {
  let position: PositionFix | null = null;
  let varianceM2 = 0;
  let jump: { latestFix: PositionFix; timer: ReturnType<typeof setTimeout> } | null = null;

  function discardJump() {
    if (jump) clearTimeout(jump.timer);
    jump = null;
  }

  function restartFrom(fix: PositionFix | null) {
    discardJump();
    position = fix;
    varianceM2 = fix ? fix.accuracyM ** 2 : 0;
  }

  function confirmJump() {
    restartFrom(jump?.latestFix ?? position);
    onJumpConfirmed();
  }

  /** A null `fix` clears the estimate and the confirmation timer. */
  function addFix(fix: PositionFix | null) {
    if (!fix || !position) return restartFrom(fix);

    const intervalS = Math.max(0, fix.timestampMs - position.timestampMs) / 1000;
    const predictedVarianceM2 = varianceM2 + WALKING_NOISE_M2_PER_S * intervalS;
    const innovationVarianceM2 = predictedVarianceM2 + Math.max(1, fix.accuracyM) ** 2;
    const innovationM = computeDistanceM(position, fix);
    if (innovationM > JUMP_THRESHOLD_SIGMAS * Math.sqrt(innovationVarianceM2)) {
      jump = {
        latestFix: fix,
        timer: jump?.timer ?? setTimeout(confirmJump, JUMP_CONFIRMATION_MS),
      };
      return;
    }

    discardJump();
    const gain = predictedVarianceM2 / innovationVarianceM2;
    varianceM2 = (1 - gain) * predictedVarianceM2;
    position = {
      ...computeDestination(position, computeBearingDeg(position, fix), gain * innovationM),
      // GPS errors are correlated in time, so `varianceM2` would overstate the accuracy.
      accuracyM: position.accuracyM + gain * (fix.accuracyM - position.accuracyM),
      timestampMs: fix.timestampMs,
    };
  }

  return { addFix, getPosition: () => position };
}
