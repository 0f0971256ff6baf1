import { useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useHeadingTracker } from '@/contexts/HeadingContext';
import { isInViewport, projectBearing, type Viewport } from '@/services/capture/projection';

import { DWELL_RING_SIZE } from './DwellRing';

const GROWTH = { duration: 420, easing: Easing.bezier(0.2, 0.9, 0.2, 1) };

interface PanelTransitionProps extends PropsWithChildren {
  /** Read at mount. Without a marker on the screen, the children grow from the centre. */
  markerBearingDeg: number | undefined;
  viewport: Viewport;
}

/** Fills the viewport, and grows its children out of the target's marker when it mounts. */
export function PanelTransition({ markerBearingDeg, viewport, children }: PanelTransitionProps) {
  const tracker = useHeadingTracker();
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const [origin] = useState(() => {
    const { pose } = tracker.getState();
    const offset =
      pose && markerBearingDeg !== undefined && projectBearing(markerBearingDeg, pose, viewport);
    return offset && isInViewport(offset, viewport, 0) ? offset : { x: 0, y: 0 };
  });
  const initialScale = DWELL_RING_SIZE / viewport.width;

  useEffect(() => progress.set(withTiming(1, GROWTH)), [progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: origin.x * (1 - progress.get()) },
      { translateY: origin.y * (1 - progress.get()) },
      { scale: interpolate(progress.get(), [0, 1], [initialScale, 1]) },
    ],
  }));

  return (
    <Animated.View
      pointerEvents="box-none"
      style={[StyleSheet.absoluteFill, animatedStyle]}
      testID="panel-transition"
    >
      {children}
    </Animated.View>
  );
}
