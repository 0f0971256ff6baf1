import { useRuntime } from '@/contexts/RuntimeContext';

import { useSessionState } from './useAppStores';

/**
 * The `enabled` option of a query that needs a session. A change of session resets the queries
 * before the next render, so a plain `isEnabled` would reload them with no token or the next one.
 */
export function useSessionGuard(isEnabled = true): () => boolean {
  const { sessionStore } = useRuntime();
  const token = useSessionState((state) => state.token);
  return () => isEnabled && token !== null && token === sessionStore.getState().token;
}
