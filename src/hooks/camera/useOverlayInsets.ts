import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';

/** Distances from the screen's edges to camera mode's controls. `contentTop` is below the top row. */
export function useOverlayInsets() {
  const insets = useSafeAreaInsets();
  const horizontal = spacing.sm + spacing.xs;
  const top = insets.top + spacing.sm;
  return {
    top,
    contentTop: top + sizes.mapControl + spacing.sm,
    bottom: Math.max(insets.bottom, spacing.sm) + spacing.xs,
    horizontal,
  };
}
