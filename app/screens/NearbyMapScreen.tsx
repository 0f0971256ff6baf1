import { useNavigationState } from '@react-navigation/native';
import { computeDistanceM, getDistanceBand } from '@thenabouts/domain';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '@/components/common';
import { MapNotices } from '@/components/map/MapNotices';
import { MemoryFooter } from '@/components/map/MemoryFooter';
import { MemoryMap } from '@/components/map/MemoryMap';
import { NearbySheet } from '@/components/map/NearbySheet';
import { RouteBanner } from '@/components/map/RouteBanner';
import { SHEET_SNAP_FRACTIONS, space } from '@/constants/theme';
import { useHeadingWarmUp } from '@/hooks/camera/useHeadingWarmUp';
import { useMapViewport } from '@/hooks/map/useMapViewport';
import { useNearbyRefresh } from '@/hooks/map/useNearbyRefresh';
import { useSelectedMemory } from '@/hooks/map/useSelectedMemory';
import { useWalkingRoute } from '@/hooks/map/useWalkingRoute';
import { useLocationState, useMapState } from '@/hooks/useAppStores';
import { useMeasuredSize } from '@/hooks/useMeasuredSize';
import { groupBySpot } from '@/services/map/nearbyMemories';
import { limitInsets } from '@/services/map/viewport';

export function NearbyMapScreen() {
  const safeArea = useSafeAreaInsets();
  const fix = useLocationState((state) => state.fix);
  const isRouteRequested = useMapState((state) => state.isRouteRequested);
  const isFollowingUser = useMapState((state) => state.framing === 'area' && !state.browsedPlace);
  const browseUserArea = useMapState((state) => state.browseUserArea);

  const { data: nearbyList, isError } = useNearbyRefresh();
  const selectedMemory = useSelectedMemory(nearbyList?.memories ?? []);
  const pinGroups = useMemo(
    () => groupBySpot([...new Set([...(nearbyList?.memories ?? []), selectedMemory ?? []].flat())]),
    [nearbyList, selectedMemory],
  );
  const selectedGroup = pinGroups.find((group) => selectedMemory && group.includes(selectedMemory));

  const distanceM = fix && selectedMemory && computeDistanceM(fix, selectedMemory);
  const isRouteShown =
    isRouteRequested && distanceM !== null && getDistanceBand(distanceM) !== 'camera';
  const walkingRoute = useWalkingRoute(isRouteShown ? selectedMemory : null, fix);
  // The tab stays current while camera mode covers it, so the warmed filter carries over.
  const isCurrentTab = useNavigationState(({ routes, index }) => routes[index]?.name === 'Map');
  useHeadingWarmUp(isCurrentTab ? distanceM : null);

  const [screenSize, handleLayout] = useMeasuredSize();
  const screenHeight = screenSize?.height ?? 0;
  const [topInset, setTopInset] = useState(safeArea.top);
  const [lowFraction] = SHEET_SNAP_FRACTIONS;
  const [listHeightFraction, setListHeightFraction] = useState<number>(lowFraction);
  const [footerHeight, setFooterHeight] = useState<number | null>(null);
  const sheetHeight = (selectedMemory && footerHeight) ?? screenHeight * listHeightFraction;
  const insets = limitInsets({ top: topInset, bottom: sheetHeight }, screenHeight);
  const viewport = useMapViewport({
    nearbyList,
    selectedMemory,
    route: walkingRoute?.route ?? null,
    insets,
  });

  return (
    <View testID="map-screen" style={styles.screen} onLayout={handleLayout}>
      <MemoryMap
        viewport={viewport}
        insets={insets}
        pinGroups={pinGroups}
        selectedGroup={selectedGroup}
        walkingRoute={walkingRoute}
      />
      <View
        style={[styles.banners, { paddingTop: safeArea.top + space.sm }]}
        onLayout={({ nativeEvent }) => setTopInset(nativeEvent.layout.height)}
      >
        {walkingRoute && <RouteBanner {...walkingRoute} />}
        <MapNotices />
      </View>
      {fix && (
        <RoundButton
          variant="floating"
          icon={isFollowingUser ? 'navigate' : 'navigate-outline'}
          iconColor="info"
          label="Show my position"
          onPress={browseUserArea}
          style={[styles.locateButton, { bottom: insets.bottom + space.md }]}
        />
      )}
      <NearbySheet
        isHidden={selectedMemory !== null}
        hasMessage={nearbyList ? nearbyList.memories.length === 0 : isError}
        onHeightChange={setListHeightFraction}
      />
      {selectedMemory && selectedGroup && (
        <MemoryFooter
          memory={selectedMemory}
          group={selectedGroup}
          distanceM={distanceM}
          isRouteShown={isRouteShown}
          onHeightChange={setFooterHeight}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  banners: {
    position: 'absolute',
    top: 0,
    left: space.md,
    right: space.md,
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  locateButton: { position: 'absolute', right: space.sm + space.xs },
});
