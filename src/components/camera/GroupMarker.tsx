import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { AppText, Icon, Touchable } from '@/components/common';
import { radii, space } from '@/constants/theme';
import { useAnimatedBearing } from '@/hooks/camera/useAnimatedBearing';
import { defineStyles } from '@/hooks/usePalette';
import type { CameraPose } from '@/models/pose';
import type { MarkerGroup } from '@/services/capture/markerLayout';
import type { Viewport } from '@/services/capture/projection';

import { DWELL_RING_SIZE } from './DwellRing';
import { MarkerLabel } from './MarkerLabel';
import { formatSightingDetails, getSightingIcon } from './sightingLabels';
import { SpotAnchor } from './SpotAnchor';

export const GROUP_MARKER_WIDTH = 164;
/** Fits a label at the largest font scale of the overlay. */
export const MARKER_ROW_HEIGHT = 60;
/** The lowest row clears the target's ring. */
export const FIRST_ROW_OFFSET = DWELL_RING_SIZE / 2 + space.sm;

interface GroupMarkerProps {
  group: MarkerGroup;
  pose: SharedValue<CameraPose | null>;
  viewport: Viewport;
  onPress: () => void;
}

/** A label on a stem above the spot of one other memory, or of several in the same direction. */
export function GroupMarker({ group, pose, viewport, onPress }: GroupMarkerProps) {
  const { primary, members, rowIndex } = group;
  const styles = useStyles();
  const bearingDeg = useAnimatedBearing(primary.bearingDeg);
  const stemHeight = FIRST_ROW_OFFSET + rowIndex * MARKER_ROW_HEIGHT;
  const extraCount = members.length - 1;
  const details = formatSightingDetails(primary);
  const countSuffix = extraCount > 0 ? `, and ${extraCount} more` : '';

  return (
    <SpotAnchor
      bearingDeg={bearingDeg}
      pose={pose}
      viewport={viewport}
      width={GROUP_MARKER_WIDTH}
      height={2 * (stemHeight + MARKER_ROW_HEIGHT)}
    >
      <View style={[styles.stem, { height: stemHeight }]} />
      <View style={styles.spot} />
      <Touchable
        aria-label={`${primary.memory.title}, ${details}${countSuffix}`}
        onPress={onPress}
        style={[styles.button, { marginBottom: stemHeight }]}
        testID="other-marker"
      >
        <MarkerLabel>
          <AppText variant="detailStrong" numberOfLines={1}>
            {primary.memory.title}
          </AppText>
          <View style={styles.detailRow}>
            <Icon name={getSightingIcon(primary)} size={12} color="accentText" />
            <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.text}>
              {details}
            </AppText>
          </View>
        </MarkerLabel>
        {extraCount > 0 && (
          <View style={styles.countBadge}>
            <AppText variant="captionStrong" color="onAccent" numberOfLines={1}>
              +{extraCount}
            </AppText>
          </View>
        )}
      </Touchable>
    </SpotAnchor>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  button: { position: 'absolute', bottom: '50%', maxWidth: GROUP_MARKER_WIDTH },
  stem: {
    position: 'absolute',
    bottom: '50%',
    width: 1.5,
    opacity: 0.8,
    backgroundColor: colors.markerOutline,
    pointerEvents: 'none',
  },
  spot: {
    width: 13,
    height: 13,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.markerOutline,
    backgroundColor: colors.accent,
  },
  detailRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  text: { flexShrink: 1 },
  countBadge: {
    position: 'absolute',
    top: -10,
    right: -2,
    paddingHorizontal: space.xs + 2,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
