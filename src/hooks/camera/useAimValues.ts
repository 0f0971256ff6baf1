import { CAPTURE_DWELL_MS } from '@thenabouts/domain';
import { useEffect, useMemo } from 'react';
import {
  Easing,
  ReduceMotion,
  useSharedValue,
  withSequence,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useHeadingTracker } from '@/contexts/HeadingContext';
import type { CameraPose } from '@/models/pose';
import type { AimInstruction } from '@/models/sighting';
import { selectAimInstruction, type CaptureMachine } from '@/services/capture/captureMachine';

const RING_DRAIN_MS = 180;

/** Everything that changes with a sensor sample. Reading it causes no React render. */
export interface AimValues {
  pose: SharedValue<CameraPose | null>;
  instruction: SharedValue<AimInstruction>;
  /** From 0 to 1. */
  dwellProgress: SharedValue<number>;
}

/** The ring is a progress indicator, so it also fills when the user prefers reduced motion. */
function createDwellAnimation() {
  const reduceMotion = ReduceMotion.Never;
  return withSequence(
    reduceMotion,
    withTiming(0, { duration: 0, reduceMotion }),
    withTiming(1, { duration: CAPTURE_DWELL_MS, easing: Easing.linear, reduceMotion }),
  );
}

export function useAimValues(machine: CaptureMachine): AimValues {
  const tracker = useHeadingTracker();
  const pose = useSharedValue(tracker.getState().pose);
  const instruction = useSharedValue<AimInstruction>('unknown');
  const dwellProgress = useSharedValue(0);

  useEffect(() => tracker.subscribe((state) => pose.set(state.pose)), [pose, tracker]);

  useEffect(() => {
    let previousInstruction: AimInstruction | null = null;
    function updateInstruction() {
      const nextInstruction = selectAimInstruction(machine.getState());
      if (nextInstruction === previousInstruction) return;
      previousInstruction = nextInstruction;
      instruction.set(nextInstruction);
      dwellProgress.set(
        nextInstruction === 'holdStill'
          ? createDwellAnimation()
          : withTiming(0, { duration: RING_DRAIN_MS }),
      );
    }
    updateInstruction();
    return machine.subscribe(updateInstruction);
  }, [dwellProgress, instruction, machine]);

  return useMemo(() => ({ pose, instruction, dwellProgress }), [dwellProgress, instruction, pose]);
}
