import type { NearbyMemory } from '@thenabouts/domain';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  ErrorView,
  GroupedList,
  ListRow,
  LoadingView,
  MediaKindIcons,
  StateView,
} from '@/components/common';
import { space } from '@/constants/theme';
import { useLocationState, useMapState } from '@/hooks/useAppStores';
import { useMemoryNavigation } from '@/hooks/useMemoryNavigation';
import { useNearbyQuery } from '@/hooks/useNearbyQuery';
import { sortByDistance } from '@/services/map/nearbyMemories';
import { selectIsLocationOff } from '@/stores/locationStore';
import { formatMetricDistance, joinDetails } from '@/utils/format';

import { YearTile } from './YearTile';

interface NearbyResultsProps {
  /** A hidden list ignores fixes: rendering its rows would cost camera mode a frame for each. */
  isHidden: boolean;
  onSelect: (memory: NearbyMemory) => void;
}

/** The list of memories around the user or the browsed place, or the reason why there is none. */
export function NearbyResults({ isHidden, onSelect }: NearbyResultsProps) {
  const { data: nearbyList, error, refetch } = useNearbyQuery();
  const { addMemory } = useMemoryNavigation();
  const fix = useLocationState((state) => (isHidden ? null : state.fix));
  const isLocationOff = useLocationState(selectIsLocationOff);
  const browsedPlace = useMapState((state) => state.browsedPlace);

  if (!nearbyList) {
    if (error)
      return <ErrorView isCompact title="Can’t load memories" error={error} onRetry={refetch} />;
    if (isLocationOff && !browsedPlace) {
      return (
        <StateView
          isCompact
          title="Where shall we look?"
          message="Search for a street or a place to see the memories around it."
        />
      );
    }
    return (
      <LoadingView
        isCompact
        label={fix || browsedPlace ? 'Looking for memories…' : 'Finding your position…'}
      />
    );
  }

  if (nearbyList.memories.length === 0) {
    return (
      <StateView
        isCompact
        title={browsedPlace ? 'No memories around here yet' : 'No memories near you yet'}
        message="Be the first to pin one to a place you know."
        action={{ label: 'Add a memory', icon: 'add', onPress: addMemory }}
      />
    );
  }

  const title = browsedPlace ? `Around ${browsedPlace.placeLabel}` : 'Near you';
  return (
    <GroupedList title={error || !(browsedPlace ?? fix) ? 'Last seen nearby' : title}>
      {sortByDistance(nearbyList.memories, fix ?? nearbyList.center).map((memory) => (
        <ListRow
          key={memory.id}
          testID="nearby-row"
          title={memory.title}
          leading={<YearTile eraYear={memory.eraYear} />}
          trailing={null}
          onPress={() => onSelect(memory)}
        >
          <View style={styles.details}>
            <AppText
              variant="detail"
              color="textSecondary"
              numberOfLines={1}
              style={styles.distance}
            >
              {joinDetails(formatMetricDistance(memory.distanceM), memory.placeLabel)}
            </AppText>
            <MediaKindIcons kinds={memory.mediaKinds} />
          </View>
        </ListRow>
      ))}
    </GroupedList>
  );
}

const styles = StyleSheet.create({
  details: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  distance: { flex: 1 },
});
