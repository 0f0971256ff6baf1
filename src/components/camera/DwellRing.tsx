import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Icon, type IconName } from '@/components/common';
import { radii, shadows } from '@/constants/theme';
import { defineStyles, usePalette } from '@/hooks/usePalette';

export const DWELL_RING_SIZE = 76;
const CENTER = DWELL_RING_SIZE / 2;
const RING = { cx: CENTER, cy: CENTER, r: 32, strokeWidth: 5, fill: 'none' } as const;
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function DwellRing({ icon, progress }: { icon: IconName; progress: SharedValue<number> }) {
  const { colors } = usePalette();
  const styles = useStyles();
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - progress.get()),
    // A round cap would draw a dot for an empty ring.
    strokeOpacity: progress.get() > 0 ? 1 : 0,
  }));

  return (
    <View style={styles.ring} testID="dwell-ring">
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={DWELL_RING_SIZE} height={DWELL_RING_SIZE}>
          <Circle {...RING} stroke={colors.accent} strokeOpacity={0.3} />
          <AnimatedCircle
            {...RING}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      <View style={styles.disc}>
        <Icon name={icon} size={24} color="onAccent" />
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  ring: {
    width: DWELL_RING_SIZE,
    height: DWELL_RING_SIZE,
    padding: 14,
    borderRadius: radii.pill,
    backgroundColor: colors.panel,
    ...shadows.control,
  },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
