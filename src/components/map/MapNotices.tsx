import { StyleSheet, View } from 'react-native';

import { AppText, BlurPanel, NoticePill, PillButton } from '@/components/common';
import { space } from '@/constants/theme';
import { useLocationState } from '@/hooks/useAppStores';
import { useIsOffline } from '@/hooks/useNearbyQuery';
import { selectHasLowAccuracy, selectIsLocationOff } from '@/stores/locationStore';

import { LowAccuracyNotice } from './LowAccuracyNotice';

/** What currently limits the map: no location, no connection, or a poor fix. */
export function MapNotices() {
  const isOffline = useIsOffline();
  const isLocationOff = useLocationState(selectIsLocationOff);
  const hasLowAccuracy = useLocationState(selectHasLowAccuracy);
  const enableLocation = useLocationState((state) => state.enableLocation);

  return (
    <>
      {isLocationOff && (
        <BlurPanel testID="location-banner" style={styles.banner}>
          <AppText variant="detail" isCentered>
            Your position is needed to reveal a memory.
          </AppText>
          <PillButton
            isCompact
            label="Enable location"
            icon="navigate"
            onPress={() => void enableLocation()}
          />
        </BlurPanel>
      )}
      {(isOffline || hasLowAccuracy) && (
        <View style={styles.pills}>
          {isOffline && <NoticePill message="Offline" icon="cloud-offline" />}
          <LowAccuracyNotice />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { gap: space.sm, padding: space.sm + space.xs },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
    pointerEvents: 'none',
  },
});
