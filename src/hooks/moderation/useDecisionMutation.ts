import { useMutation } from '@tanstack/react-query';
import type { Memory } from '@thenabouts/domain';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useFlashToast } from '@/hooks/useFlashToast';
import type { ApiClient } from '@/services/api/apiClient';
import { invalidateMemory } from '@/services/api/invalidateMemory';

export type Decision =
  { kind: 'activate' | 'dismissReports' } | { kind: 'reject' | 'deactivate'; reason: string };

const CONFIRMATIONS: Record<Decision['kind'], string> = {
  activate: 'Activated. It’s on the map now.',
  reject: 'Rejected. The author gets your reason.',
  deactivate: 'Deactivated. It’s off the map now.',
  dismissReports: 'Reports dismissed. It stays on the map.',
};

function sendDecision(api: ApiClient, { id, revision }: Memory, decision: Decision) {
  switch (decision.kind) {
    case 'activate':
      return api.activateMemory(id, revision);
    case 'reject':
      return api.rejectMemory(id, { reason: decision.reason, revision });
    case 'deactivate':
      return api.deactivateMemory(id, { reason: decision.reason, revision });
    case 'dismissReports':
      return api.dismissReports(id);
  }
}

/** Decides on the revision of `seenMemory`. The server refuses if that is no longer current. */
export function useDecisionMutation(seenMemory: Memory) {
  const { api, queryClient, services } = useRuntime();
  const showToast = useFlashToast();
  return useMutation({
    mutationFn: async (decision: Decision) => {
      await sendDecision(api, seenMemory, decision);
    },
    onSuccess: (_, { kind }) => {
      services.haptics.playFeedback('success');
      showToast(CONFIRMATIONS[kind], 'success');
    },
    // After a refusal, the reload is what shows the conflict.
    onSettled: () => void invalidateMemory(queryClient, seenMemory.id),
  });
}
