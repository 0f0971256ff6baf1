import { isLowAccuracy, type Coordinates } from '@thenabouts/domain';
import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupedList, Icon, ListRow, RoundButton } from '@/components/common';
import { buildPositionOverlays } from '@/components/map/mapOverlays';
import { MemoryPin } from '@/components/map/MemoryPin';
import { LOW_ACCURACY_MESSAGE } from '@/constants/messages';
import { space } from '@/constants/theme';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useDraftService } from '@/hooks/editor/useDraftState';
import { useSpotViewport } from '@/hooks/editor/useSpotViewport';
import { useLocationState } from '@/hooks/useAppStores';
import { usePalette } from '@/hooks/usePalette';
import type { DraftSpot } from '@/models/draft';
import type { MapMarker } from '@/models/map';
import { selectIsLocationOff } from '@/stores/locationStore';
import { formatCoordinates } from '@/utils/format';

interface SpotPickerProps {
  draftId: string;
  spot: DraftSpot | null;
}

/** The draggable pin and its place label. Without a position fix there is no pin until a tap. */
export const SpotPicker = memo(function SpotPicker({ draftId, spot }: SpotPickerProps) {
  const { services, locationStore } = useRuntime();
  const draftService = useDraftService();
  const { colors, colorScheme } = usePalette();
  const fix = useLocationState((state) => state.fix);
  const isLocationOff = useLocationState(selectIsLocationOff);
  const { viewport, framePoint, setZoom, isTooFarToPlacePin, zoomToward } = useSpotViewport(
    spot,
    fix,
  );

  useEffect(() => {
    if (!spot && fix) draftService.moveSpot(draftId, fix);
  }, [draftService, draftId, spot, fix]);

  function movePin(coordinates: Coordinates) {
    services.haptics.playFeedback('selection');
    draftService.moveSpot(draftId, coordinates);
  }

  function movePinToUser() {
    if (!fix) return void locationStore.getState().enableLocation();
    movePin(fix);
    framePoint(fix);
  }

  const pin: MapMarker | null = spot && {
    id: 'spot',
    coordinates: spot,
    anchor: 'bottom',
    element: <MemoryPin icon="move" size="large" />,
    accessibilityLabel: 'Pin of this memory',
    onDragEnd: movePin,
  };
  const accuracyNote = fix && isLowAccuracy(fix.accuracyM) ? `${LOW_ACCURACY_MESSAGE}. ` : '';

  return (
    <GroupedList
      title="Where it happened"
      footnote={
        spot ? `${accuracyNote}Tap the map, or hold and drag the pin, to move it.` : undefined
      }
    >
      <View style={styles.map} testID="spot-map">
        <services.MapView
          colorScheme={colorScheme}
          viewport={viewport}
          markers={pin ? [pin] : []}
          overlays={buildPositionOverlays(fix, colors)}
          onPress={isTooFarToPlacePin ? zoomToward : movePin}
          onMoveEnd={({ zoom }) => setZoom(zoom)}
        />
        {(fix !== null || isLocationOff) && (
          <RoundButton
            variant="floating"
            icon="locate"
            iconColor={fix ? 'position' : 'textSecondary'}
            label={fix ? 'Move the pin to my position' : 'Enable location'}
            onPress={movePinToUser}
            style={styles.locateButton}
          />
        )}
      </View>
      <ListRow
        testID="spot-label"
        leading={<Icon name={spot ? 'location' : 'location-outline'} color="accentText" />}
        title={spot ? (spot.placeLabel ?? 'Pinned spot') : 'No pin yet'}
        subtitle={
          spot
            ? formatCoordinates(spot)
            : `Tap the map to ${isTooFarToPlacePin ? 'zoom in' : 'place it'}.`
        }
      />
    </GroupedList>
  );
});

const styles = StyleSheet.create({
  map: { height: 260 },
  locateButton: { position: 'absolute', top: space.sm, end: space.sm },
});
