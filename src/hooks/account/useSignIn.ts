import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '@/contexts/RuntimeContext';

import { useFlashToast } from '../useFlashToast';

/** The two requests of signing in: sending the link, and exchanging its code for a session. */
export function useSignIn() {
  const { api, sessionStore } = useRuntime();
  const showToast = useFlashToast();
  return {
    linkRequest: useMutation({ mutationFn: api.requestMagicLink }),
    verification: useMutation({
      mutationFn: async (code: string) => {
        const session = await api.verifyCode(code);
        await sessionStore.getState().startSession(session);
        showToast(`Signed in as ${session.profile.email}`, 'success');
      },
    }),
  };
}
