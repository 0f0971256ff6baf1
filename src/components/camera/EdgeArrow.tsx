import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { Icon } from '@/components/common';
import { radii, shadows, space } from '@/constants/theme';
import { defineStyles } from '@/hooks/usePalette';
import type { CameraPose } from '@/models/pose';
import { computeEdgeArrow, type Viewport } from '@/services/capture/projection';

const ARROW_SIZE = 56;
/** The height that the radar takes at the top, and the guidance panel at the bottom. */
const VERTICAL_MARGIN = 190;

interface EdgeArrowProps {
  bearingDeg: SharedValue<number>;
  pose: SharedValue<CameraPose | null>;
  viewport: Viewport;
}

/** Points from the edge of the screen toward a spot that is outside the camera image. */
export function EdgeArrow({ bearingDeg, pose, viewport }: EdgeArrowProps) {
  const styles = useStyles();
  const left = (viewport.width - ARROW_SIZE) / 2;
  const top = (viewport.height - ARROW_SIZE) / 2;
  const maxX = left - space.sm;
  const maxY = Math.max(ARROW_SIZE, viewport.height / 2 - VERTICAL_MARGIN);

  const animatedStyle = useAnimatedStyle(() => {
    const currentPose = pose.get();
    const arrow =
      currentPose &&
      computeEdgeArrow(bearingDeg.get(), currentPose, viewport, { x: maxX, y: maxY });
    return {
      transform: [
        { translateX: arrow?.x ?? 0 },
        { translateY: arrow?.y ?? 0 },
        { rotate: `${(arrow?.angleDeg ?? 0).toFixed(2)}deg` },
        { scale: arrow ? 1 : 0 },
      ],
    };
  });

  return (
    <Animated.View style={[styles.arrow, { left, top }, animatedStyle]} testID="edge-arrow">
      <Icon name="arrow-forward" size={28} color="onAccent" />
    </Animated.View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  arrow: {
    position: 'absolute',
    width: ARROW_SIZE,
    height: ARROW_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2.5,
    borderColor: colors.markerOutline,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
    backfaceVisibility: 'hidden',
    ...shadows.control,
  },
}));
