import { CAPTURE_DWELL_MS, CAPTURE_HALF_ANGLE_DEG } from '@thenabouts/domain';
import { createStore } from 'zustand/vanilla';

import type { AimInstruction } from '@/models/sighting';

const TURN_AROUND_ANGLE_DEG = 135;

/** `dismissed` lasts from closing the panel until the target is seen outside the arc. */
export type CapturePhase = 'searching' | 'dwelling' | 'captured' | 'dismissed';

export interface CaptureState {
  phase: CapturePhase;
  /** Null while aiming is impossible, as without a heading or out of range. */
  relativeBearingDeg: number | null;
  /** Epoch time at which the latest dwell, or a capture without a dwell, began. */
  attemptStartedAtMs: number;
  setRelativeBearing: (relativeBearingDeg: number | null) => void;
  /** Captures without aiming. */
  forceCapture: () => void;
  dismissCapture: () => void;
  /** Returns to `searching` and cancels a running dwell. */
  resetCapture: () => void;
}

export type CaptureMachine = ReturnType<typeof createCaptureMachine>;

export function selectAimInstruction({ phase, relativeBearingDeg }: CaptureState): AimInstruction {
  if (relativeBearingDeg === null) return 'unknown';
  if (phase === 'dismissed') return 'lookAway';
  if (phase !== 'searching') return 'holdStill';
  if (Math.abs(relativeBearingDeg) > TURN_AROUND_ANGLE_DEG) return 'turnAround';
  return relativeBearingDeg < 0 ? 'turnLeft' : 'turnRight';
}

/** A timer measures the dwell, so it does not depend on the rate or the arrival of samples. */
export function createCaptureMachine() {
  return createStore<CaptureState>((set, get) => {
    let dwellTimer: ReturnType<typeof setTimeout> | undefined;

    function applyBearing(phase: CapturePhase, relativeBearingDeg: number | null) {
      const isInArc =
        relativeBearingDeg !== null && Math.abs(relativeBearingDeg) <= CAPTURE_HALF_ANGLE_DEG;
      if (phase === 'searching' && isInArc) {
        dwellTimer = setTimeout(() => set({ phase: 'captured' }), CAPTURE_DWELL_MS);
        set({ phase: 'dwelling', relativeBearingDeg, attemptStartedAtMs: Date.now() });
      } else if (phase === 'dwelling' && !isInArc) {
        clearTimeout(dwellTimer);
        set({ phase: 'searching', relativeBearingDeg });
      } else if (phase === 'dismissed' && !isInArc && relativeBearingDeg !== null) {
        set({ phase: 'searching', relativeBearingDeg });
      } else {
        set({ phase, relativeBearingDeg });
      }
    }

    return {
      phase: 'searching',
      relativeBearingDeg: null,
      attemptStartedAtMs: 0,

      setRelativeBearing: (relativeBearingDeg) => applyBearing(get().phase, relativeBearingDeg),
      forceCapture: () => {
        clearTimeout(dwellTimer);
        set({ phase: 'captured', attemptStartedAtMs: Date.now() });
      },
      dismissCapture: () => {
        if (get().phase === 'captured') applyBearing('dismissed', get().relativeBearingDeg);
      },
      resetCapture: () => {
        clearTimeout(dwellTimer);
        set({ phase: 'searching', relativeBearingDeg: null });
      },
    };
  });
}
