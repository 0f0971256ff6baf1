import { useRuntime } from '@/contexts/RuntimeContext';

/**
 * The `enabled` option of a query that needs a session. A sign-out resets the queries before the
 * next render, so a plain `isEnabled` would let the query reload without a token.
 */
export function useSessionGuard(isEnabled: boolean): () => boolean {
  const { sessionStore } = useRuntime();
  return () => isEnabled && sessionStore.getState().token !== null;
}
