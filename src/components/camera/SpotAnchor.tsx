import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { CameraPose } from '@/models/pose';
import { isInViewport, projectBearing, type Viewport } from '@/services/capture/projection';

/** One shared object, so that Reanimated skips the update of an anchor that stays hidden. */
const HIDDEN_STYLE = {
  transform: [{ translateX: -10_000 }, { translateY: 0 }, { rotate: '0deg' }, { scale: 0 }],
};

interface SpotAnchorProps extends PropsWithChildren {
  bearingDeg: SharedValue<number>;
  pose: SharedValue<CameraPose | null>;
  viewport: Viewport;
  /** The box must contain its children, or Android does not deliver their touches. */
  width: number;
  height: number;
}

/** A box whose centre stays on a spot in the camera image, level with the horizon. */
export function SpotAnchor({
  bearingDeg,
  pose,
  viewport,
  width,
  height,
  children,
}: SpotAnchorProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const currentPose = pose.get();
    const offset = currentPose && projectBearing(bearingDeg.get(), currentPose, viewport);
    if (!offset || !isInViewport(offset, viewport, Math.hypot(width, height) / 2)) {
      return HIDDEN_STYLE;
    }
    return {
      transform: [
        { translateX: offset.x },
        { translateY: offset.y },
        { rotate: `${(-currentPose.rollDeg).toFixed(2)}deg` },
        { scale: 1 },
      ],
    };
  });
  const left = (viewport.width - width) / 2;
  const top = (viewport.height - height) / 2;

  return (
    // Reanimated inlines styles on the web, where 'box-none' works only as a prop.
    <Animated.View
      pointerEvents="box-none"
      style={[styles.anchor, { left, top, width, height }, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    backfaceVisibility: 'hidden',
  },
});
