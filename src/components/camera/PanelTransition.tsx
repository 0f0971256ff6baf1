import { useEffectEvent, useLayoutEffect, type PropsWithChildren } from 'react';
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
const SCREEN_CENTER = { x: 0, y: 0 };

interface PanelTransitionProps extends PropsWithChildren {
  isOpen: boolean;
  /** Without a marker on the screen, the children grow from the centre. */
  markerBearingDeg: number | undefined;
  viewport: Viewport;
}

/** Fills the viewport, and grows its children out of the target's marker each time it opens. */
export function PanelTransition({
  isOpen,
  markerBearingDeg,
  viewport,
  children,
}: PanelTransitionProps) {
  const tracker = useHeadingTracker();
  const closedProgress = useReducedMotion() ? 1 : 0;
  const progress = useSharedValue(closedProgress);
  const origin = useSharedValue(SCREEN_CENTER);
  const initialScale = DWELL_RING_SIZE / viewport.width;

  const getMarkerOffset = useEffectEvent(() => {
    const { pose } = tracker.getState();
    const offset =
      pose && markerBearingDeg !== undefined && projectBearing(markerBearingDeg, pose, viewport);
    return offset && isInViewport(offset, viewport, 0) ? offset : SCREEN_CENTER;
  });

  useLayoutEffect(() => {
    if (isOpen) origin.set(getMarkerOffset());
    progress.set(isOpen ? withTiming(1, GROWTH) : closedProgress);
  }, [closedProgress, isOpen, origin, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: origin.get().x * (1 - progress.get()) },
      { translateY: origin.get().y * (1 - progress.get()) },
      { scale: interpolate(progress.get(), [0, 1], [initialScale, 1]) },
    ],
  }));

  return (
    <Animated.View
      pointerEvents={isOpen ? 'auto' : 'none'}
      style={[StyleSheet.absoluteFill, animatedStyle]}
      testID="panel-transition"
    >
      {children}
    </Animated.View>
  );
}
