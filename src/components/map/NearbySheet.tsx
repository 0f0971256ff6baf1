import { BottomSheetScrollView, type default as BottomSheet } from '@gorhom/bottom-sheet';
import { memo, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { RoundButton } from '@/components/common';
import { SHEET_SNAP_FRACTIONS, spacing } from '@/constants/theme';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useDeviceState } from '@/hooks/useAppStores';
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
  /** The sheet came to rest with its top edge at `topY`. */
  onSettle: (topY: number) => void;
}

export const NearbySheet = memo(function NearbySheet({
  isHidden,
  hasMessage,
  onSettle,
}: NearbySheetProps) {
  const sheet = useRef<BottomSheet>(null);
  const { mapStore } = useRuntime();
  const { addMemory } = useMemoryNavigation();
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';

  // A screen reader cannot drag the sheet, and the list scrolls only at the high position.
  const isScreenReaderEnabled = useDeviceState((state) => state.isScreenReaderEnabled);
  const restingIndex = SNAP_INDEX[isScreenReaderEnabled ? 'high' : hasMessage ? 'middle' : 'low'];

  useEffect(() => {
    if (isHidden) Keyboard.dismiss();
  }, [isHidden]);

  return (
    <View aria-hidden={isHidden} style={[styles.layer, isHidden && styles.hiddenLayer]}>
      <MapSheet
        ref={sheet}
        index={isSearching ? SNAP_INDEX.high : restingIndex}
        snapPoints={SNAP_POINTS}
        enableDynamicSizing={false}
        animateOnMount={false}
        onChange={(_index, topY) => onSettle(topY)}
      >
        <View style={styles.header}>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            onFocus={() => sheet.current?.expand()}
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
                Keyboard.dismiss();
                setSearchText('');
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
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  content: { padding: spacing.md, paddingTop: spacing.xs },
});
