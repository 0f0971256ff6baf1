import { MEDIA_KIND_NOUNS, type MediaKind } from '@thenabouts/domain';
import { createContext, use, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlurPanel, LoadingView, StateView } from '@/components/common';
import { INTERNET_REQUIRED_MESSAGE } from '@/constants/messages';
import { space } from '@/constants/theme';
import { useVoiceOverAlert } from '@/hooks/useVoiceOverAlert';

/** Pages that are out of view stay mounted, and must announce nothing. */
export const IsPageVisibleContext = createContext(false);

function StateCard({ alertText, children }: PropsWithChildren<{ alertText?: string }>) {
  useVoiceOverAlert(use(IsPageVisibleContext) ? alertText : null);
  return (
    <View style={styles.page}>
      <BlurPanel aria-live="polite" style={styles.card}>
        {children}
      </BlurPanel>
    </View>
  );
}

export function ItemLoading({ kind }: { kind: MediaKind }) {
  return (
    <StateCard>
      <LoadingView isCompact label={`Loading the ${MEDIA_KIND_NOUNS[kind]}…`} />
    </StateCard>
  );
}

export function ItemOffline({ kind }: { kind: MediaKind }) {
  return (
    <StateCard alertText={INTERNET_REQUIRED_MESSAGE}>
      <StateView
        isCompact
        title={INTERNET_REQUIRED_MESSAGE}
        message={`This ${MEDIA_KIND_NOUNS[kind]} comes back as soon as you are online.`}
      />
    </StateCard>
  );
}

export function ItemFailure({ kind, onRetry }: { kind: MediaKind; onRetry: () => void }) {
  const title = `This ${MEDIA_KIND_NOUNS[kind]} didn’t load`;
  return (
    <StateCard alertText={title}>
      <StateView
        isCompact
        title={title}
        action={{ label: 'Retry', icon: 'refresh', isCompact: true, onPress: onRetry }}
      />
    </StateCard>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
  card: { flexShrink: 1, justifyContent: 'center', paddingVertical: space.lg },
});
