import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { memo, useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/common';
import { SHEET_SNAP_FRACTIONS, space } from '@/constants/theme';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useDeviceState } from '@/hooks/useAppStores';
import { useBackButton } from '@/hooks/useBackButton';
import { useMemoryNavigation } from '@/hooks/useMemoryNavigation';

import { MapSheet } from './MapSheet';
import { NearbyResults } from './NearbyResults';
import { PlaceResults } from './PlaceResults';
import { SearchField } from './SearchField';

const SNAP_POINTS = SHEET_SNAP_FRACTIONS.map((fraction) => `${fraction * 100}%`);
const SNAP_INDEX = { low: 0, middle: 1, high: 2 };

interface NearbySheetProps {
  /** A hidden sheet stays mounted, and so keeps its height and scroll position. */
  isHidden: boolean;
  /** The sheet shows a message and its button, which the low position would cut off. */
  hasMessage: boolean;
  /** Receives the sheet's resting height, as a fraction of its parent's. */
  onHeightChange: (heightFraction: number) => void;
}

export const NearbySheet = memo(function NearbySheet({
  isHidden,
  hasMessage,
  onHeightChange,
}: NearbySheetProps) {
  const { mapStore } = useRuntime();
  const { addMemory } = useMemoryNavigation();
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';

  // A screen reader cannot drag the sheet, and the list scrolls only at the high position.
  const isScreenReaderEnabled = useDeviceState((state) => state.isScreenReaderEnabled);
  const restingIndex = SNAP_INDEX[isScreenReaderEnabled ? 'high' : hasMessage ? 'middle' : 'low'];

  // Controlled, because the sheet does not call `onChange` for a move that `index` causes.
  const [snapIndex, setSnapIndex] = useState(restingIndex);
  const [previousRestingIndex, setPreviousRestingIndex] = useState(restingIndex);
  if (restingIndex !== previousRestingIndex) {
    setPreviousRestingIndex(restingIndex);
    if (snapIndex <= Math.max(previousRestingIndex, restingIndex)) setSnapIndex(restingIndex);
  }
  useEffect(
    () => onHeightChange(SHEET_SNAP_FRACTIONS[snapIndex] ?? 0),
    [onHeightChange, snapIndex],
  );

  const isFieldAboveKeyboard = !isHidden && snapIndex === SNAP_INDEX.high;
  useEffect(() => {
    if (!isFieldAboveKeyboard) Keyboard.dismiss();
  }, [isFieldAboveKeyboard]);

  function updateSearch(text: string) {
    setSearchText(text);
    setSnapIndex(SNAP_INDEX.high);
  }

  function collapseSheet() {
    Keyboard.dismiss();
    setSearchText('');
    setSnapIndex(restingIndex);
  }
  useBackButton(!isHidden && (isSearching || snapIndex > restingIndex), collapseSheet);

  return (
    <View aria-hidden={isHidden} style={[styles.layer, isHidden && styles.hiddenLayer]}>
      <MapSheet
        index={snapIndex}
        snapPoints={SNAP_POINTS}
        enableDynamicSizing={false}
        animateOnMount={false}
        onChange={(index) => setSnapIndex(index)}
      >
        <View style={styles.header}>
          <SearchField
            value={searchText}
            onChangeText={updateSearch}
            onFocus={() => setSnapIndex(SNAP_INDEX.high)}
          />
          <RoundButton icon="add" label="New memory" variant="primary" onPress={addMemory} />
        </View>
        <BottomSheetScrollView
          testID="nearby-list"
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          style={isHidden && styles.hiddenList}
          contentContainerStyle={styles.content}
        >
          {isSearching ? (
            <PlaceResults
              searchText={searchText.trim()}
              onSelect={(place) => {
                collapseSheet();
                mapStore.getState().browseSearchResult(place);
              }}
            />
          ) : (
            <NearbyResults isHidden={isHidden} onSelect={mapStore.getState().selectMemory} />
          )}
        </BottomSheetScrollView>
      </MapSheet>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  hiddenLayer: { transform: [{ translateX: '-200%' }] },
  hiddenList: { display: 'none' },
  header: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
  },
  content: { padding: space.md, paddingTop: space.xs },
});
