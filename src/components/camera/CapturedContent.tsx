import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { Memory } from '@thenabouts/domain';
import { StyleSheet, View } from 'react-native';

import { ErrorView, LoadingView } from '@/components/common';
import { ContentPanel } from '@/components/content/ContentPanel';
import { useAnnouncement } from '@/hooks/camera/useAnnouncement';
import { useOverlayInsets } from '@/hooks/camera/useOverlayInsets';

import { CenteredCard } from './CenteredCard';

interface CapturedContentProps {
  /** Null while it loads. */
  memory: Memory | null;
  loadError: Error | null;
  /** Keeps the panel mounted, with its page and playback position. */
  isHidden: boolean;
  onRetry: () => void;
  onClose: () => void;
}

/** The content panel of a captured memory, or its loading or error state. */
export function CapturedContent({
  memory,
  loadError,
  isHidden,
  onRetry,
  onClose,
}: CapturedContentProps) {
  const navigation = useNavigation();
  const { contentTop, bottom, horizontal } = useOverlayInsets();
  useAnnouncement(memory && !isHidden ? `Memory opened: ${memory.title}` : null);

  // Android's back button closes the panel first. Every other way of leaving goes through.
  usePreventRemove(!isHidden, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') onClose();
    else navigation.dispatch(action);
  });

  if (memory) {
    return (
      <View
        style={[styles.frame, { top: contentTop, bottom, left: horizontal, right: horizontal }]}
      >
        <ContentPanel content={memory} onClose={onClose} isHidden={isHidden} isOverCamera />
      </View>
    );
  }
  if (isHidden) return null;
  return (
    <CenteredCard>
      {loadError ? (
        <ErrorView title="Couldn’t open this memory" error={loadError} onRetry={onRetry} />
      ) : (
        <LoadingView label="Opening the memory…" />
      )}
    </CenteredCard>
  );
}

const styles = StyleSheet.create({ frame: { position: 'absolute', pointerEvents: 'box-none' } });
