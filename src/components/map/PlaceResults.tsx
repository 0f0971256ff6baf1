import { computeDistanceM, type Place } from '@thenabouts/domain';

import { ErrorView, GroupedList, Icon, ListRow, LoadingView, StateView } from '@/components/common';
import { STREET_DATA_CREDIT } from '@/constants/messages';
import { usePlacesQuery } from '@/hooks/map/usePlacesQuery';
import { useMapState } from '@/hooks/useAppStores';
import { formatMetricDistance } from '@/utils/format';

interface PlaceResultsProps {
  searchText: string;
  onSelect: (place: Place) => void;
}

export function PlaceResults({ searchText, onSelect }: PlaceResultsProps) {
  const { data: places, error, refetch } = usePlacesQuery(searchText);
  const userAnchor = useMapState((state) => state.userAnchor);

  if (error)
    return <ErrorView isCompact title="Search didn’t work" error={error} onRetry={refetch} />;
  if (!places) return <LoadingView isCompact label="Searching…" />;
  if (places.length === 0) {
    return (
      <StateView
        isCompact
        title="No places found"
        message="Check the spelling, or try the name of a street nearby."
      />
    );
  }
  return (
    <GroupedList title="Places" footnote={STREET_DATA_CREDIT}>
      {places.map((place) => (
        <ListRow
          key={`${place.placeLabel},${place.lat},${place.lng}`}
          testID="place-result"
          title={place.placeLabel}
          subtitle={userAnchor && formatMetricDistance(computeDistanceM(userAnchor, place))}
          leading={<Icon name="location" color="textSecondary" />}
          onPress={() => onSelect(place)}
        />
      ))}
    </GroupedList>
  );
}
