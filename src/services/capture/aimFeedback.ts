import type { Haptics, ScreenReader, Unsubscribe } from '@/models/device';
import { combineUnsubscribes } from '@/utils/combineUnsubscribes';

import { selectAimInstruction, type CaptureMachine, type CaptureState } from './captureMachine';

/** A hand on the edge of the arc crosses it several times a second. */
const MIN_ARC_FEEDBACK_INTERVAL_MS = 700;
/** Long enough for a screen reader to finish the previous direction. */
export const SPOKEN_DIRECTION_INTERVAL_MS = 2500;
const SPOKEN_ANGLE_STEP_DEG = 10;

function watchArcEntries(machine: CaptureMachine, listener: () => void): Unsubscribe {
  let reportedAtMs = -Infinity;
  return machine.subscribe(({ phase, attemptStartedAtMs }, previous) => {
    if (phase !== 'dwelling' || previous.phase === 'dwelling') return;
    if (Math.abs(attemptStartedAtMs - reportedAtMs) < MIN_ARC_FEEDBACK_INTERVAL_MS) return;
    reportedAtMs = attemptStartedAtMs;
    listener();
  });
}

export function startAimHaptics(machine: CaptureMachine, haptics: Haptics): Unsubscribe {
  return combineUnsubscribes(
    watchArcEntries(machine, () => haptics.playFeedback('aligned')),
    machine.subscribe(({ phase }, previous) => {
      if (phase === 'captured' && previous.phase !== 'captured') haptics.playFeedback('success');
    }),
  );
}

function describeTurn(state: CaptureState): string | null {
  if (state.phase !== 'searching' || state.relativeBearingDeg === null) return null;
  const instruction = selectAimInstruction(state);
  if (instruction === 'turnAround') return 'Turn around. The memory is behind you.';
  const stepCount = Math.round(Math.abs(state.relativeBearingDeg) / SPOKEN_ANGLE_STEP_DEG);
  const side = instruction === 'turnLeft' ? 'left' : 'right';
  return `Turn ${side}, about ${stepCount * SPOKEN_ANGLE_STEP_DEG} degrees.`;
}

/** Speaks the turn toward the target whenever it has changed, and each entry into the arc. */
export function startSpokenDirections(
  machine: CaptureMachine,
  screenReader: ScreenReader,
): Unsubscribe {
  let previousText: string | null = null;
  const timer = setInterval(() => {
    const text = describeTurn(machine.getState());
    if (text && text !== previousText) screenReader.announceText(text);
    previousText = text;
  }, SPOKEN_DIRECTION_INTERVAL_MS);

  return combineUnsubscribes(
    () => clearInterval(timer),
    watchArcEntries(machine, () => {
      previousText = null;
      screenReader.announceText('Straight ahead. Hold still.');
    }),
  );
}
