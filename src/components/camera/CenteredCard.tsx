import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BlurPanel } from '@/components/common';
import { radii, space } from '@/constants/theme';
import { useOverlayInsets } from '@/hooks/camera/useOverlayInsets';

/** A card in the middle of the screen, below the top controls. It scrolls if it does not fit. */
export function CenteredCard({ children }: PropsWithChildren) {
  const { contentTop, bottom } = useOverlayInsets();
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, { top: contentTop }]}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + space.xl }]}
      alwaysBounceVertical={false}
    >
      <BlurPanel style={styles.card}>{children}</BlurPanel>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.lg },
  card: { borderRadius: radii.sheet, paddingVertical: space.sm },
});
