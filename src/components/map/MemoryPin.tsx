import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, Path } from 'react-native-svg';

import { AppText, Icon, type IconName } from '@/components/common';
import { sizes } from '@/constants/theme';
import { usePalette } from '@/hooks/usePalette';

/** A drop in a 40 by 50 box, with its tip at the bottom centre. */
const PIN_PATH = 'M20 48C17 42 3 32 3 19a17 17 0 0 1 34 0c0 13-14 23-17 29Z';
const PIN_SCALES = { small: 0.4, regular: 0.95, large: 1.3 };

interface MemoryPinProps {
  icon: IconName;
  /** The number of memories that the pin stands for. Above 1 it replaces the icon. */
  count?: number;
  /** A small pin has no glyph, and keeps the touch target of a regular one. */
  size?: keyof typeof PIN_SCALES;
}

/** A marker element for `anchor: 'bottom'`. */
export function MemoryPin({ icon, count = 1, size = 'regular' }: MemoryPinProps) {
  const { colors } = usePalette();
  const scale = PIN_SCALES[size];
  return (
    <View style={styles.pin}>
      <Svg width={40 * scale} height={50 * scale} viewBox="0 0 40 50">
        <Ellipse cx={20} cy={48} rx={6} ry={2} fill={colors.scrim} opacity={0.6} />
        <Path
          d={PIN_PATH}
          fill={colors.accent}
          stroke={colors.markerOutline}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      </Svg>
      {size !== 'small' && (
        <View style={[styles.glyph, { height: 39 * scale }]}>
          {count > 1 ? (
            <AppText variant="detailStrong" color="onAccent" allowFontScaling={false}>
              {count}
            </AppText>
          ) : (
            <Icon name={icon} size={17 * scale} color="onAccent" />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  glyph: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
