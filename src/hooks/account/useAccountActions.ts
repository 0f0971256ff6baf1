import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '@/contexts/RuntimeContext';
import { queryKeys } from '@/services/api/queryKeys';

import { useDraftService } from '../editor/useDraftState';
import { useFlashToast } from '../useFlashToast';

export function useAccountActions() {
  const { api, queryClient, sessionStore } = useRuntime();
  const draftService = useDraftService();
  const showToast = useFlashToast();
  const endSession = () => sessionStore.getState().endSession('signedOut');

  return {
    /** The phone forgets the token at once, also when the server cannot be told to revoke it. */
    signOut: () => void Promise.allSettled([api.signOut(), endSession()]),
    deletion: useMutation({
      mutationFn: async (profileId: string) => {
        await api.deleteProfile();
        await endSession();
        draftService.removeProfileDrafts(profileId);
        void queryClient.invalidateQueries({ queryKey: queryKeys.nearby });
        showToast('Your account has been deleted', 'success');
      },
    }),
  };
}
