import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { AppText, BlurPanel, HudScope } from '@/components/common';
import { radii, spacing, themes } from '@/constants/theme';
import { useDecodedImage } from '@/hooks/content/useDecodedImage';
import type { PanelContent } from '@/models/content';

import { PanelHeader } from './PanelHeader';

interface ContentPanelProps {
  content: PanelContent;
  /** Shows the close button. Unmounting the panel stops playback. */
  onClose?: () => void;
  /** Leaves the background clear, and adds the then-and-now slider and the report button. */
  isOverCamera?: boolean;
  /** Hides the panel and pauses playback. The page and the playback position are kept. */
  isHidden?: boolean;
}

/** A memory as visitors see it. It fills its parent. */
export function ContentPanel({ content, onClose, isOverCamera, isHidden }: ContentPanelProps) {
  const image = useDecodedImage(content.media.find(({ kind }) => kind === 'image')?.url ?? null);
  return (
    <HudScope>
      <View
        testID="content-panel"
        aria-hidden={isHidden}
        style={[styles.panel, !isOverCamera && styles.backdrop, isHidden && styles.hidden]}
      >
        <PanelHeader content={content} onClose={onClose} />
        <Image
          source={image.data}
          contentFit="contain"
          testID="content-photo"
          style={styles.panel}
        />
        <BlurPanel>
          <AppText>{content.body}</AppText>
        </BlurPanel>
      </View>
    </HudScope>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, gap: spacing.sm },
  backdrop: {
    padding: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: themes.hud.colors.surface,
  },
  // Unlike `display: 'none'`, this keeps the layout and the native views.
  hidden: { opacity: 0, transform: [{ scale: 0 }], pointerEvents: 'none' },
});
