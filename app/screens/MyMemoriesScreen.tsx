import { StyleSheet } from 'react-native';

import {
  ErrorView,
  LargeTitle,
  LoadingView,
  NoticeBar,
  RoundButton,
  Screen,
  ScreenContent,
  SignInPrompt,
  StateView,
} from '@/components/common';
import { OwnMemoryList } from '@/components/editor/OwnMemoryList';
import { useOwnMemories } from '@/hooks/editor/useOwnMemories';
import { useDeviceState, useSessionState } from '@/hooks/useAppStores';
import { useMemoryNavigation } from '@/hooks/useMemoryNavigation';

const ADD_LABEL = 'Add a memory';

export function MyMemoriesScreen() {
  const isSignedIn = useSessionState((state) => state.profile !== null);
  const isOnline = useDeviceState((state) => state.isOnline);
  const { addMemory } = useMemoryNavigation();
  const { memories, isListMissing, error, refetch } = useOwnMemories();
  const hasRows = memories.length > 0;

  function renderPlaceholder() {
    if (!isSignedIn) {
      return (
        <SignInPrompt
          icon="albums-outline"
          title="Share what you remember"
          message="Sign in to pin your photos, stories and recordings to the places where they happened."
        />
      );
    }
    if (isListMissing && error) {
      return <ErrorView title="Your memories didn’t load" error={error} onRetry={refetch} />;
    }
    if (isListMissing) return <LoadingView />;
    return (
      <StateView
        icon="albums-outline"
        title="You haven't shared a memory yet."
        message="Pin a photo, a story or a recording to the place where it happened."
        action={{ label: ADD_LABEL, icon: 'add', onPress: addMemory }}
      />
    );
  }

  const offlineNotice = (
    <NoticeBar
      tone="neutral"
      icon="cloud-offline"
      title="Offline"
      message="This is what’s on this phone. You can still add and edit memories."
    />
  );

  return (
    <Screen testID="my-memories-screen">
      <LargeTitle
        title="My memories"
        trailing={
          (hasRows || (isListMissing && error)) && (
            <RoundButton variant="primary" icon="add" label={ADD_LABEL} onPress={addMemory} />
          )
        }
      />
      {hasRows ? (
        <OwnMemoryList
          memories={memories}
          header={error || !isOnline ? offlineNotice : null}
          onRefresh={refetch}
        />
      ) : (
        <ScreenContent contentContainerStyle={styles.placeholder}>
          {renderPlaceholder()}
        </ScreenContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: { width: '100%', maxWidth: 360, alignSelf: 'center' },
});
