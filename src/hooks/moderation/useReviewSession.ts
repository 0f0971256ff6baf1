import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { Memory, MemoryStatus } from '@thenabouts/domain';
import { useEffect, useRef, useState } from 'react';

import { findConflict, selectNextMemory } from '@/services/moderation/reviewFlow';

import { useDecisionMutation, type Decision } from './useDecisionMutation';
import { usePendingQueue } from './useModerationQueue';

/** Decisions wait this long after a version appears, so that a double tap cannot decide it. */
const DECISION_DELAY_MS = 800;

export type ReviewSession = ReturnType<typeof useReviewSession>;

/**
 * One moderator's review of one memory. `latest` may change at any time, but decisions keep naming
 * the revision of `seen` until the moderator calls `acceptLatest`.
 */
export function useReviewSession(latest: Memory, listedStatus: MemoryStatus = latest.status) {
  const navigation = useNavigation();
  const { refetch: refetchQueue } = usePendingQueue();
  // A status that changed between the list's reply and this one is a conflict too.
  const [opened] = useState({ ...latest, status: listedStatus });
  const [seen, setSeen] = useState(opened);
  const [decidable, setDecidable] = useState<Memory | null>(null);
  const decision = useDecisionMutation(seen);

  useEffect(() => {
    const timer = setTimeout(() => setDecidable(seen), DECISION_DELAY_MS);
    return () => clearTimeout(timer);
  }, [seen]);

  const nextLookup = useMutation({
    mutationFn: async () => {
      if (opened.status !== 'pending') return undefined;
      const queue = await refetchQueue();
      return queue.isSuccess ? selectNextMemory(queue.data.items, opened) : undefined;
    },
  });

  // Callbacks passed to `mutate` do not run after an unmount, so leaving cancels the navigation.
  function openNext() {
    nextLookup.mutate(undefined, {
      onSuccess: (next) => {
        if (next)
          navigation.dispatch(
            StackActions.replace('Review', { memoryId: next.id, listedStatus: next.status }),
          );
        else navigation.goBack();
      },
    });
  }

  // A second tap can arrive before the render that shows the button as busy.
  const isSubmitting = useRef(false);
  function submitDecision(value: Decision) {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    decision.mutate(value, {
      onSuccess: openNext,
      onError: () => {
        isSubmitting.current = false;
      },
    });
  }

  const activeDecision = decision.isPending || decision.isSuccess ? decision.variables.kind : null;
  // The moderator's own decision changes `latest` too, which is no conflict.
  const conflict = activeDecision ? null : findConflict(seen, latest);

  return {
    /** The version on screen. It differs from `seen` only together with a `conflict`. */
    memory: activeDecision ? seen : latest,
    /** The version that the screen opened with. */
    opened,
    conflict,
    canDecide: decidable === seen,
    activeDecision,
    isDecided: decision.isSuccess,
    decisionError: decision.error,
    isOpeningNext: nextLookup.isPending,
    submitDecision,
    clearDecisionError: () => {
      if (decision.isError) decision.reset();
    },
    acceptLatest: () => {
      decision.reset();
      setSeen(latest);
    },
    openNext,
  };
}
