import BottomSheet, {
  type BottomSheetBackgroundProps,
  type BottomSheetProps,
} from '@gorhom/bottom-sheet';
import type { Ref } from 'react';

import { BlurPanel } from '@/components/common';
import { OVERLAY_MAX_FONT_SCALE, radii, space } from '@/constants/theme';
import { FontScaleCapContext } from '@/contexts/AppearanceContext';
import { defineStyles } from '@/hooks/usePalette';

const INDICATOR_HEIGHT = 5;
export const SHEET_HANDLE_HEIGHT = INDICATOR_HEIGHT + 2 * space.sm;

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <BlurPanel style={[style, styles.background]} />;
}

/** A bottom sheet on a blurred panel over the map. */
export function MapSheet(sheetProps: BottomSheetProps & { ref?: Ref<BottomSheet> }) {
  const styles = useStyles();
  return (
    <FontScaleCapContext value={OVERLAY_MAX_FONT_SCALE}>
      <BottomSheet
        // The default makes the whole sheet one element for a screen reader.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={SheetBackground}
        handleStyle={styles.handle}
        handleIndicatorStyle={styles.handleIndicator}
        {...sheetProps}
      />
    </FontScaleCapContext>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderBottomLeftRadius: 0,
    borderBottomRightRadius: 0,
    pointerEvents: 'none',
  },
  handle: { paddingVertical: space.sm },
  handleIndicator: {
    width: 36,
    height: INDICATOR_HEIGHT,
    opacity: 0.4,
    backgroundColor: colors.textSecondary,
  },
}));
