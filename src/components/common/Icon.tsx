// The deep import keeps the package's other icon fonts out of the bundle.
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import type { ColorName } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or row around it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = usePalette();
  return (
    <Ionicons name={name} size={size} color={colors[color]} aria-hidden testID={`icon-${name}`} />
  );
}
