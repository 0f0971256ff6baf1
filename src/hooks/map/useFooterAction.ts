import { useNavigation } from '@react-navigation/native';
import type { DistanceBand, NearbyMemory } from '@thenabouts/domain';

import { useRuntime } from '@/contexts/RuntimeContext';
import { handOffDriving } from '@/services/map/driveHandoff';

import { useFlashToast } from '../useFlashToast';

/** What the memory footer's button does in each distance band. */
export function useFooterAction(memory: NearbyMemory): Record<DistanceBand, () => void> {
  const navigation = useNavigation();
  const showToast = useFlashToast();
  const { mapStore, services } = useRuntime();

  async function startDriving() {
    if ((await handOffDriving(services.links, memory)) === 'copied') {
      showToast('No map app found. Coordinates copied.');
    }
  }

  return {
    camera: () => navigation.navigate('Camera', { target: memory }),
    walk: () => mapStore.getState().setRouteRequested(true),
    drive: () => void startDriving(),
  };
}
