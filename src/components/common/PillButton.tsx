import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, sizes, space, type ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'control', content: 'text' },
  danger: { fill: 'dangerFill', content: 'danger' },
  plain: { fill: null, content: 'accentText' },
} satisfies Record<string, { fill: ColorName | null; content: ColorName }>;

export interface PillButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANT_COLORS;
  isCompact?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
}

export function PillButton({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isBusy,
  onPress,
  style,
  ...touchableProps
}: PillButtonProps) {
  const { colors } = usePalette();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[content]} />
      ) : (
        icon && <Icon name={icon} color={content} size={isCompact ? 18 : 20} />
      )}
      <AppText
        variant={isCompact ? 'detailStrong' : 'bodyStrong'}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: space.md },
  label: { flexShrink: 1 },
});
