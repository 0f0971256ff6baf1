import { useNavigation } from '@react-navigation/native';
import type { NearbyMemory } from '@thenabouts/domain';
import { useEffect } from 'react';

import { useMapState } from '../useAppStores';
import { isWithdrawn, useMemoryQuery } from '../useMemoryQuery';
import { useFlashToast } from '../useFlashToast';

/**
 * The selected memory in its latest form. One that has left the nearby list may just be out of
 * range, so it stays selected unless the server says that it is no longer active.
 */
export function useSelectedMemory(nearbyMemories: NearbyMemory[]): NearbyMemory | null {
  const navigation = useNavigation();
  const showToast = useFlashToast();
  const selection = useMapState((state) => state.selectedMemory);
  const selectMemory = useMapState((state) => state.selectMemory);
  const listedMemory = nearbyMemories.find(({ id }) => id === selection?.id);

  const query = useMemoryQuery(selection && !listedMemory ? selection.id : null, {
    isPolling: true,
  });
  const isSelectionWithdrawn = !query.isFetching && isWithdrawn(query);

  useEffect(() => {
    if (!isSelectionWithdrawn) return;
    selectMemory(null);
    if (navigation.isFocused()) showToast('That memory is no longer on the map');
  }, [isSelectionWithdrawn, navigation, selectMemory, showToast]);

  return listedMemory ?? selection;
}
