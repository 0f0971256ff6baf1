import { buildSignInDeepLink } from '@thenabouts/domain';
import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useFlashToast } from '@/hooks/useFlashToast';
import { toApiError } from '@/services/api/apiError';

import { createTestSession, listInboxMessages } from '../devApi';
import { TEST_LOGIN_LABELS, TEST_LOGIN_ROLES, type TestLoginRole } from '../testLogins';

/** Adds the test logins and the inbox's sign-in link to the development build's own menu. */
export function DevMenuItems({ apiUrl }: { apiUrl: string }) {
  const { sessionStore, services } = useRuntime();
  const showToast = useFlashToast();

  useEffect(() => {
    async function signIn(role: TestLoginRole) {
      const session = await createTestSession(apiUrl, role);
      await sessionStore.getState().startSession(session);
      showToast(`Signed in as ${session.profile.email}`, 'success');
    }

    async function openNewestSignInLink() {
      const messages = await listInboxMessages(apiUrl);
      const code = messages.find(({ signInCode }) => signInCode)?.signInCode;
      if (code) await services.links.openUrl(buildSignInDeepLink(code));
      else showToast('The inbox has no sign-in link.');
    }

    const createItem = (name: string, runAction: () => Promise<void>) => ({
      name,
      shouldCollapse: true,
      callback: () => {
        runAction().catch((error: unknown) => showToast(toApiError(error).message, 'danger'));
      },
    });
    void registerDevMenuItems([
      ...TEST_LOGIN_ROLES.map((role) =>
        createItem(`Test login: ${TEST_LOGIN_LABELS[role]}`, () => signIn(role)),
      ),
      createItem('Open the newest sign-in link', openNewestSignInLink),
    ]);
  }, [apiUrl, services, sessionStore, showToast]);

  return null;
}
