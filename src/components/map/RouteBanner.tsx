import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, BlurPanel, HudScope, Icon, RoundButton } from '@/components/common';
import { STREET_DATA_CREDIT } from '@/constants/messages';
import { space, themes } from '@/constants/theme';
import type { WalkingRoute } from '@/hooks/map/useWalkingRoute';
import { useMapState } from '@/hooks/useAppStores';
import { formatMetricDistance, formatTravelTime } from '@/utils/format';

/** The remaining length and time of the walking route. */
export function RouteBanner({ status, route }: WalkingRoute) {
  const setRouteRequested = useMapState((state) => state.setRouteRequested);
  return (
    <HudScope>
      <BlurPanel testID="route-banner" style={styles.banner}>
        {route ? (
          <Icon name="walk" size={34} color="info" />
        ) : (
          <ActivityIndicator color={themes.hud.colors.info} />
        )}
        <View style={styles.text}>
          {route ? (
            <View style={styles.figures}>
              <AppText variant="heading">{formatTravelTime(route.durationS)}</AppText>
              <AppText color="textSecondary">{formatMetricDistance(route.distanceM)}</AppText>
            </View>
          ) : (
            <AppText variant="bodyStrong">Finding the way…</AppText>
          )}
          {status === 'ready' && (
            <AppText variant="caption" color="textSecondary">
              {STREET_DATA_CREDIT}
            </AppText>
          )}
          {status === 'unavailable' && (
            <AppText role="alert" variant="detailStrong" color="warning">
              Route unavailable
            </AppText>
          )}
        </View>
        <RoundButton icon="close" label="End route" onPress={() => setRouteRequested(false)} />
      </BlurPanel>
    </HudScope>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm + space.xs,
    paddingVertical: space.sm,
  },
  text: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
  },
});
