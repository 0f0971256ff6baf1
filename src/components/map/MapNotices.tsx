import { isLowAccuracy } from '@thenabouts/domain';
import { StyleSheet, View } from 'react-native';

import { AppText, BlurPanel, NoticePill, PillButton } from '@/components/common';
import { LOW_ACCURACY_MESSAGE } from '@/constants/messages';
import { spacing } from '@/constants/theme';
import { useLocationState } from '@/hooks/useAppStores';
import { useIsOffline } from '@/hooks/useNearbyQuery';
import { selectIsLocationOff } from '@/stores/locationStore';

/** What currently limits the map: no location, no connection, or a poor fix. */
export function MapNotices() {
  const isOffline = useIsOffline();
  const isLocationOff = useLocationState(selectIsLocationOff);
  const hasLowAccuracy = useLocationState(
    ({ fix }) => fix !== null && isLowAccuracy(fix.accuracyM),
  );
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
          {hasLowAccuracy && <NoticePill message={LOW_ACCURACY_MESSAGE} icon="locate" />}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.sm, padding: spacing.sm + spacing.xs },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
});
