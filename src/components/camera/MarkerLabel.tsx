import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, sizes, space } from '@/constants/theme';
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
    paddingHorizontal: space.sm + space.xs,
    paddingVertical: space.xs,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.panelBorder,
    backgroundColor: colors.surface,
  },
}));
