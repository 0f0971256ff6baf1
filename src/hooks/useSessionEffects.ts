import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { parseSignInDeepLink } from '@thenabouts/domain';
import { useEffect } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import { queryKeys } from '@/services/api/queryKeys';

import { useSessionState } from './useAppStores';
import { useSessionGuard } from './useSessionGuard';

/**
 * Opens the sign-in screen for a sign-in link and for an expired session, over whatever is open.
 * Reloads the profile on each return to the foreground, which picks up a new moderator flag.
 */
export function useSessionEffects() {
  const navigation = useNavigation();
  const { api, services, sessionStore } = useRuntime();
  const expiredEmail = useSessionState((state) => state.expiredEmail);

  useEffect(
    () =>
      services.links.watchIncomingUrls((url) => {
        const code = parseSignInDeepLink(url);
        if (code) navigation.navigate('SignIn', { code }, { merge: true });
      }),
    [navigation, services],
  );

  useEffect(() => {
    if (expiredEmail) navigation.navigate('SignIn', {}, { merge: true });
  }, [navigation, expiredEmail]);

  useQuery({
    queryKey: queryKeys.profile,
    enabled: useSessionGuard(),
    queryFn: async () => {
      const profile = await api.getProfile();
      sessionStore.getState().setProfile(profile);
      return profile;
    },
  });
}
