import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '@/contexts/RuntimeContext';

export function useDisplayNameMutation() {
  const { api, sessionStore } = useRuntime();
  return useMutation({
    mutationFn: api.updateProfile,
    onSuccess: (profile) => sessionStore.getState().setProfile(profile),
  });
}
