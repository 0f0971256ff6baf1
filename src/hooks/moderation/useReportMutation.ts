import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useToast } from '@/hooks/useToast';
import { invalidateMemory } from '@/services/api/invalidateMemory';

export function useReportMutation(memoryId: string) {
  const { api, queryClient } = useRuntime();
  const showToast = useToast();
  return useMutation({
    mutationFn: (reason: string) => api.reportMemory(memoryId, reason),
    onSuccess: () => showToast('Report sent. Thank you.', 'success'),
    onSettled: () => void invalidateMemory(queryClient, memoryId),
  });
}
