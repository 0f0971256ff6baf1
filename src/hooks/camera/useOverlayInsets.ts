import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, space } from '@/constants/theme';

/** Distances from the screen's edges to camera mode's controls. `contentTop` is below the top row. */
export function useOverlayInsets() {
  const insets = useSafeAreaInsets();
  const horizontal = space.sm + space.xs;
  const top = insets.top + space.sm;
  return {
    top,
    contentTop: top + sizes.mapControl + space.sm,
    bottom: Math.max(insets.bottom, space.sm) + space.xs,
    horizontal,
  };
}
