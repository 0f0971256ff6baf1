import { MEDIA_KIND_NOUNS, type MediaKind } from '@thenabouts/domain';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlurPanel, LoadingView, StateView } from '@/components/common';
import { INTERNET_REQUIRED_MESSAGE } from '@/constants/messages';
import { space } from '@/constants/theme';

function StateCard({ children }: PropsWithChildren) {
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
    <StateCard>
      <StateView
        isCompact
        title={INTERNET_REQUIRED_MESSAGE}
        message={`This ${MEDIA_KIND_NOUNS[kind]} comes back as soon as you are online.`}
      />
    </StateCard>
  );
}

export function ItemFailure({ kind, onRetry }: { kind: MediaKind; onRetry: () => void }) {
  return (
    <StateCard>
      <StateView
        isCompact
        title={`This ${MEDIA_KIND_NOUNS[kind]} didn’t load`}
        action={{ label: 'Retry', icon: 'refresh', isCompact: true, onPress: onRetry }}
      />
    </StateCard>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
  card: { flexShrink: 1, justifyContent: 'center', paddingVertical: space.lg },
});
