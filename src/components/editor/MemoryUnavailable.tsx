import { ScreenContent, SignInPrompt, StateView } from '@/components/common';
import { useReturnToMyMemories } from '@/hooks/editor/useReturnToMyMemories';
import { useSessionState } from '@/hooks/useAppStores';

/** Replaces a memory that was deleted, or whose owner is not signed in. */
export function MemoryUnavailable() {
  const isSignedIn = useSessionState((state) => state.profile !== null);
  const returnToMyMemories = useReturnToMyMemories();
  return (
    <ScreenContent>
      {isSignedIn ? (
        <StateView
          icon="albums-outline"
          title="This memory isn’t here"
          message="It was deleted, or it belongs to another account."
          action={{ label: 'Go to My memories', onPress: () => returnToMyMemories(null) }}
        />
      ) : (
        <SignInPrompt
          icon="lock-closed-outline"
          title="Sign in to continue"
          message="Your memory is safe on this phone, just as you left it."
        />
      )}
    </ScreenContent>
  );
}
