import Animated, { clamp, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText, Touchable } from '@/components/common';
import { space } from '@/constants/theme';
import type { AimValues } from '@/hooks/camera/useAimValues';
import { useAnimatedBearing } from '@/hooks/camera/useAnimatedBearing';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { defineStyles } from '@/hooks/usePalette';
import type { Sighting } from '@/models/sighting';
import { projectBearing, type Viewport } from '@/services/capture/projection';

import { DWELL_RING_SIZE, DwellRing } from './DwellRing';
import { EdgeArrow } from './EdgeArrow';
import { MarkerLabel } from './MarkerLabel';
import { formatSightingDetails, getSightingIcon } from './sightingLabels';
import { SpotAnchor } from './SpotAnchor';

const LABEL_WIDTH = 232;
const ANCHOR_HEIGHT = 300;
const LABEL_FADE = { duration: 120 };
const MAX_LABEL_SHIFT = LABEL_WIDTH / 2 - space.lg;

interface TargetMarkerProps {
  sighting: Sighting;
  aim: AimValues;
  viewport: Viewport;
  /** Makes the ring a button. */
  onPress?: () => void;
}

export function TargetMarker({ sighting, aim, viewport, onPress }: TargetMarkerProps) {
  const { pose, dwellProgress } = aim;
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  const bearingDeg = useAnimatedBearing(sighting.bearingDeg);
  const maxLabelOffset = Math.max(0, (viewport.width - LABEL_WIDTH) / 2 - space.sm);

  // The dwell starts near the side of the screen, where a centred label would be cut off.
  const labelStyle = useAnimatedStyle(() => {
    const currentPose = pose.get();
    const x = (currentPose && projectBearing(bearingDeg.get(), currentPose, viewport))?.x ?? 0;
    const shift = clamp(x, -maxLabelOffset, maxLabelOffset) - x;
    const isOnScreen = Math.abs(x) <= viewport.width / 2;
    return {
      opacity: withTiming(isOnScreen ? 1 : 0, LABEL_FADE),
      transform: [{ translateX: clamp(shift, -MAX_LABEL_SHIFT, MAX_LABEL_SHIFT) }],
    };
  });
  const ring = <DwellRing icon={getSightingIcon(sighting)} progress={dwellProgress} />;

  return (
    <>
      <SpotAnchor
        bearingDeg={bearingDeg}
        pose={pose}
        viewport={viewport}
        width={LABEL_WIDTH}
        height={ANCHOR_HEIGHT}
      >
        {onPress ? (
          <Touchable aria-label="Open this memory again" onPress={onPress}>
            {ring}
          </Touchable>
        ) : (
          ring
        )}
        <Animated.View style={[styles.labelRow, labelStyle]}>
          <MarkerLabel accessible style={styles.label} testID="target-label">
            <AppText
              variant={isShortScreen ? 'detailStrong' : 'bodyStrong'}
              numberOfLines={isShortScreen ? 1 : 2}
              isCentered
            >
              {sighting.memory.title}
            </AppText>
            <AppText
              variant={isShortScreen ? 'captionStrong' : 'detailStrong'}
              color="accentText"
              isCentered
            >
              {formatSightingDetails(sighting)}
            </AppText>
          </MarkerLabel>
        </Animated.View>
      </SpotAnchor>
      <EdgeArrow bearingDeg={bearingDeg} pose={pose} viewport={viewport} />
    </>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  labelRow: {
    position: 'absolute',
    top: (ANCHOR_HEIGHT + DWELL_RING_SIZE) / 2 + space.sm,
    width: LABEL_WIDTH,
    alignItems: 'center',
  },
  label: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1.5,
    borderColor: colors.accent,
  },
}));
