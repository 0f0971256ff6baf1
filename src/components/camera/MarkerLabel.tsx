import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';
import { defineStyles } from '@/hooks/usePalette';

/** The card behind a marker's text. It is opaque: a blur is too costly for dozens of moving views. */
export function MarkerLabel({ style, ...viewProps }: ViewProps) {
  return <View style={[useStyles().label, style]} {...viewProps} />;
}

const useStyles = defineStyles(({ colors }) => ({
  label: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm + spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.panelBorder,
    backgroundColor: colors.surface,
  },
}));
