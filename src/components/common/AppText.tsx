import { use } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { textVariants, type ColorName, type TextVariant } from '@/constants/theme';
import { FontScaleCapContext } from '@/contexts/AppearanceContext';
import { usePalette } from '@/hooks/usePalette';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={use(FontScaleCapContext)}
      style={[styles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...textVariants, centered: { textAlign: 'center' } });
