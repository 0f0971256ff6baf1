import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useFlashToast } from '@/hooks/useFlashToast';
import { invalidateMemory } from '@/services/api/invalidateMemory';

export function useReportMutation(memoryId: string) {
  const { api, queryClient } = useRuntime();
  const showToast = useFlashToast();
  return useMutation({
    mutationFn: (reason: string) => api.reportMemory(memoryId, reason),
    onSuccess: () => showToast('Report sent. Thank you.', 'success'),
    onSettled: () => void invalidateMemory(queryClient, memoryId),
  });
}
