import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BlurPanel } from '@/components/common';
import { radii, spacing } from '@/constants/theme';
import { useOverlayInsets } from '@/hooks/camera/useOverlayInsets';

/** A card in the middle of the screen, below the top controls. It scrolls if it does not fit. */
export function CenteredCard({ children }: PropsWithChildren) {
  const { contentTop, bottom } = useOverlayInsets();
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, { top: contentTop }]}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.xl }]}
      alwaysBounceVertical={false}
    >
      <BlurPanel style={styles.card}>{children}</BlurPanel>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
  card: { borderRadius: radii.sheet, paddingVertical: spacing.sm },
});
