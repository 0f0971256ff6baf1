import { StackActions, useNavigation } from '@react-navigation/native';
import { listMediaKinds, type Memory } from '@thenabouts/domain';

import { useRuntime } from '@/contexts/RuntimeContext';

export function useMemoryNavigation() {
  const navigation = useNavigation();
  const { mapStore, sessionStore } = useRuntime();

  return {
    /** Opens the editor on a new memory, after signing in if needed. */
    addMemory: () => {
      if (sessionStore.getState().profile) navigation.navigate('Editor', {});
      else navigation.navigate('SignIn', { nextScreen: 'Editor' });
    },
    showOnMap: ({ id, title, lat, lng, placeLabel, eraYear, media }: Memory) => {
      const mediaKinds = listMediaKinds(media);
      mapStore
        .getState()
        .browseMemory({ id, title, lat, lng, placeLabel, eraYear, mediaKinds, distanceM: 0 });
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Map' }));
    },
  };
}
