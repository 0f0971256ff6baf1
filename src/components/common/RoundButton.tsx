import { radii, shadows, sizes, type ColorName } from '@/constants/theme';
import { defineStyles } from '@/hooks/usePalette';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface RoundButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  /** `floating` stands directly on the map or the camera; `inline` on a panel or a screen. */
  variant?: 'inline' | 'floating' | 'primary';
  iconColor?: ColorName;
}

export function RoundButton({
  icon,
  label,
  variant = 'inline',
  iconColor = variant === 'primary' ? 'onAccent' : 'text',
  style,
  ...touchableProps
}: RoundButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={iconColor} />
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inline: { backgroundColor: colors.control },
  primary: { backgroundColor: colors.accent },
  floating: {
    width: sizes.mapControl,
    height: sizes.mapControl,
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderColor: colors.panelBorder,
    ...shadows.control,
  },
}));
