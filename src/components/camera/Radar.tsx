import { CAMERA_RANGE_M, CAPTURE_HALF_ANGLE_DEG, toRadians } from '@thenabouts/domain';
import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '@/components/common';
import { radii, shadows } from '@/constants/theme';
import type { AimValues } from '@/hooks/camera/useAimValues';
import { defineStyles, usePalette } from '@/hooks/usePalette';
import type { Sighting } from '@/models/sighting';
import { formatCount } from '@/utils/format';

/** The size at which the radar is drawn. It is scaled to its `size`. */
const RADAR_SIZE = 128;
const CENTER = RADAR_SIZE / 2;
/** The radii at which 0 m and `CAMERA_RANGE_M` are drawn. The first clears the user's dot. */
const INNER_RADIUS = 10;
const OUTER_RADIUS = 49;
const MAX_SCREEN_HEIGHT_FRACTION = 0.18;
const DOT_SIZE = 13;
const RING_FRACTIONS = [1 / 4, 1 / 2, 3 / 4, 1];

function computePoint(angleDeg: number, radius: number) {
  const angle = toRadians(angleDeg);
  return { cx: CENTER + radius * Math.sin(angle), cy: CENTER - radius * Math.cos(angle) };
}

function formatPoint(angleDeg: number, radius: number): string {
  const { cx, cy } = computePoint(angleDeg, radius);
  return `${cx.toFixed(2)} ${cy.toFixed(2)}`;
}

function computeRadius(rangeFraction: number): number {
  return Math.min(
    CENTER - DOT_SIZE / 2 - 1,
    INNER_RADIUS + rangeFraction * (OUTER_RADIUS - INNER_RADIUS),
  );
}

function computeDotCenter({ bearingDeg, distanceM }: Sighting) {
  return computePoint(bearingDeg, computeRadius(distanceM / CAMERA_RANGE_M));
}

const ARC_PATH =
  `M${formatPoint(0, 0)}L${formatPoint(-CAPTURE_HALF_ANGLE_DEG, CENTER)}` +
  `A${CENTER} ${CENTER} 0 0 1 ${formatPoint(CAPTURE_HALF_ANGLE_DEG, CENTER)}Z`;
/** A tick every 30°, except at north. */
const TICKS_PATH = Array.from({ length: 11 }, (_, index) => (index + 1) * 30)
  .map((angleDeg) => {
    const length = angleDeg % 90 === 0 ? 7 : 3;
    return `M${formatPoint(angleDeg, CENTER - 4)}L${formatPoint(angleDeg, CENTER - 4 - length)}`;
  })
  .join('');

export function computeRadarSize(screenHeight: number): number {
  return Math.min(RADAR_SIZE, screenHeight * MAX_SCREEN_HEIGHT_FRACTION);
}

interface RadarProps {
  target: Sighting;
  others: Sighting[];
  aim: AimValues;
  /** A change is animated about the top right corner. */
  size: number;
}

/** A heading-up plan of the camera range. The dial with all its dots turns as one view. */
export const Radar = memo(function Radar({ target, others, aim, size }: RadarProps) {
  const { pose, instruction } = aim;
  const { colors } = usePalette();
  const styles = useStyles();
  const targetCenter = computeDotCenter(target);
  const scale = size / RADAR_SIZE;

  const radarStyle = useAnimatedStyle(() => ({ transform: [{ scale: withTiming(scale) }] }));
  const dialStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(-(pose.get()?.azimuthDeg ?? 0)).toFixed(2)}deg` }],
  }));
  const arcStyle = useAnimatedStyle(() => ({ opacity: pose.get() ? 0.22 : 0 }));
  const alignedArcStyle = useAnimatedStyle(() => ({
    opacity: withTiming(instruction.get() === 'holdStill' ? 0.5 : 0, { duration: 150 }),
  }));

  return (
    <Animated.View
      role="img"
      accessible
      aria-label={`Radar, ${formatCount(others.length, 'other memory', 'other memories')} in range`}
      style={[styles.radar, radarStyle]}
      testID="radar"
    >
      <Svg width={RADAR_SIZE} height={RADAR_SIZE} fill="none" stroke={colors.panelBorder}>
        <Circle cx={CENTER} cy={CENTER} r={CENTER - 0.5} />
        {RING_FRACTIONS.map((fraction) => (
          <Circle key={fraction} cx={CENTER} cy={CENTER} r={computeRadius(fraction)} />
        ))}
      </Svg>
      {[
        { fill: colors.text, style: arcStyle },
        { fill: colors.accent, style: alignedArcStyle },
      ].map(({ fill, style }) => (
        <Animated.View key={fill} style={[styles.layer, style]}>
          <Svg width={RADAR_SIZE} height={RADAR_SIZE}>
            <Path d={ARC_PATH} fill={fill} />
          </Svg>
        </Animated.View>
      ))}
      <Animated.View style={[styles.layer, dialStyle]}>
        <Svg width={RADAR_SIZE} height={RADAR_SIZE}>
          <Path d={TICKS_PATH} stroke={colors.text} strokeOpacity={0.5} strokeWidth={1.5} />
          {others.map((sighting) => (
            <Circle
              key={sighting.memory.id}
              {...computeDotCenter(sighting)}
              r={2.75}
              fill={colors.accent}
              fillOpacity={0.6}
              testID="radar-other-dot"
            />
          ))}
        </Svg>
        <AppText variant="captionStrong" allowFontScaling={false} isCentered style={styles.north}>
          N
        </AppText>
        <View
          style={[styles.dot, styles.targetDot, { left: targetCenter.cx, top: targetCenter.cy }]}
          testID="radar-dot"
        />
      </Animated.View>
      <View style={[styles.dot, styles.userDot]} />
    </Animated.View>
  );
});

const useStyles = defineStyles(({ colors }) => ({
  radar: {
    width: RADAR_SIZE,
    height: RADAR_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.panel,
    transformOrigin: 'top right',
    pointerEvents: 'none',
    ...shadows.panel,
  },
  layer: { position: 'absolute', inset: 0, backfaceVisibility: 'hidden' },
  north: { position: 'absolute', top: 0, left: CENTER - 8, width: 16 },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.markerOutline,
  },
  targetDot: { backgroundColor: colors.accent, boxShadow: `0 0 8px ${colors.accent}` },
  userDot: {
    left: CENTER,
    top: CENTER,
    backgroundColor: colors.position,
    transform: [{ scale: 0.8 }],
  },
}));
