import { BlurView } from 'expo-blur';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { OVERLAY_MAX_FONT_SCALE, radii, shadows } from '@/constants/theme';
import { FontScaleCapContext } from '@/contexts/AppearanceContext';
import { defineStyles, usePalette } from '@/hooks/usePalette';

/** A translucent surface over the map or the camera. It caps the font scale of its content. */
export function BlurPanel({ style, children, ...viewProps }: ViewProps) {
  const { colorScheme } = usePalette();
  const styles = useStyles();
  return (
    <View style={[styles.panel, style]} {...viewProps}>
      <BlurView tint={colorScheme} intensity={40} style={styles.backdrop} />
      <View style={[styles.backdrop, styles.fill]} />
      <FontScaleCapContext value={OVERLAY_MAX_FONT_SCALE}>{children}</FontScaleCapContext>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  panel: {
    borderRadius: radii.panel,
    borderCurve: 'continuous',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.panelBorder,
    overflow: 'hidden',
    ...shadows.panel,
  },
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  fill: { backgroundColor: colors.panel },
}));
