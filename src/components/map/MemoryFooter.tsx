import { BottomSheetView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { getDistanceBand, type DistanceBand, type NearbyMemory } from '@thenabouts/domain';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  MediaKindIcons,
  PillButton,
  RoundButton,
  type IconName,
} from '@/components/common';
import { INTERNET_REQUIRED_MESSAGE } from '@/constants/messages';
import { space } from '@/constants/theme';
import { useFooterAction } from '@/hooks/map/useFooterAction';
import { useMapState, useSessionState } from '@/hooks/useAppStores';
import { useBackButton } from '@/hooks/useBackButton';
import { useIsOffline } from '@/hooks/useNearbyQuery';
import type { PinGroup } from '@/services/map/nearbyMemories';
import { formatMetricDistance, joinDetails } from '@/utils/format';

import { MapSheet, SHEET_HANDLE_HEIGHT } from './MapSheet';
import { SpotPager } from './SpotPager';

const BAND_BUTTONS: Record<DistanceBand, { label: string; icon: IconName }> = {
  camera: { label: 'Open camera', icon: 'camera' },
  walk: { label: 'Walk there', icon: 'walk' },
  drive: { label: 'Drive there', icon: 'map' },
};
const ROUTE_SHOWN_BUTTON = { label: 'Show whole route', variant: 'secondary' } as const;
const NO_POSITION_BUTTON = {
  label: 'Needs your location',
  icon: 'navigate',
  disabled: true,
} as const;

interface MemoryFooterProps {
  memory: NearbyMemory;
  group: PinGroup;
  /** From the current fix; null without one. */
  distanceM: number | null;
  /** The footer shrinks to leave the map to the route. */
  isRouteShown: boolean;
  /** Also called for a change of content, which the sheet's `onChange` does not report. */
  onHeightChange: (height: number) => void;
}

/** The selected memory, with the one action that its distance band allows. */
export function MemoryFooter({
  memory,
  group,
  distanceM,
  isRouteShown,
  onHeightChange,
}: MemoryFooterProps) {
  const navigation = useNavigation();
  const selectMemory = useMapState((state) => state.selectMemory);
  const setRouteRequested = useMapState((state) => state.setRouteRequested);
  const isModerator = useSessionState((state) => state.profile?.isModerator);
  const isOffline = useIsOffline();
  const actions = useFooterAction(memory);
  const band = distanceM === null ? null : getDistanceBand(distanceM);
  const closeFooter = () => selectMemory(null);
  useBackButton(true, isRouteShown ? () => setRouteRequested(false) : closeFooter);

  return (
    <MapSheet enablePanDownToClose onClose={closeFooter}>
      <BottomSheetView
        testID="memory-footer"
        style={styles.footer}
        onLayout={({ nativeEvent: { layout } }) => {
          if (layout.height > 0) onHeightChange(layout.height + SHEET_HANDLE_HEIGHT);
        }}
      >
        <View style={styles.header}>
          <View style={styles.summary}>
            <AppText role="heading" variant="subheading" numberOfLines={isRouteShown ? 1 : 3}>
              {memory.title}
            </AppText>
            <View style={styles.details}>
              {distanceM !== null && (
                <AppText variant="detailStrong" color="accentText">
                  {`${formatMetricDistance(distanceM)} away`}
                </AppText>
              )}
              <MediaKindIcons kinds={memory.mediaKinds} />
              {!isRouteShown && (
                <AppText
                  variant="detail"
                  color="textSecondary"
                  numberOfLines={1}
                  style={styles.origin}
                >
                  {joinDetails(memory.eraYear, memory.placeLabel)}
                </AppText>
              )}
            </View>
          </View>
          <RoundButton icon="close" label="Close" onPress={closeFooter} />
        </View>
        {group.length > 1 && !isRouteShown && (
          <SpotPager group={group} selectedId={memory.id} onSelect={selectMemory} />
        )}
        <View style={styles.actions}>
          <PillButton
            testID="footer-action"
            style={styles.action}
            {...(band ? { ...BAND_BUTTONS[band], onPress: actions[band] } : NO_POSITION_BUTTON)}
            {...(isRouteShown && band === 'walk' && ROUTE_SHOWN_BUTTON)}
          />
          {isModerator && (
            <RoundButton
              icon="shield-checkmark-outline"
              label="Open for review"
              onPress={() => navigation.navigate('Review', { memoryId: memory.id })}
            />
          )}
        </View>
        {band === 'camera' && isOffline && (
          <AppText variant="detailStrong" color="warning" isCentered>
            {INTERNET_REQUIRED_MESSAGE}
          </AppText>
        )}
      </BottomSheetView>
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: space.md,
    paddingBottom: space.md,
    gap: space.sm + space.xs,
  },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  summary: { flex: 1, gap: 2, paddingStart: space.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  origin: { maxWidth: '100%' },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  action: { flex: 1 },
});
