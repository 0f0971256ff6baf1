import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';

import type { Unsubscribe } from '@/models/device';
import type { PlatformServices } from '@/models/services';
import { createApiClient } from '@/services/api/apiClient';
import { queryKeys } from '@/services/api/queryKeys';
import { combineUnsubscribes } from '@/utils/combineUnsubscribes';

import { createDeviceStore } from './deviceStore';
import { createLocationStore, selectIsLocationOff } from './locationStore';
import { createMapStore } from './mapStore';
import { createSessionStore } from './sessionStore';

export type Runtime = ReturnType<typeof createRuntime>;

/** The stores and clients of one running app. Nothing is watched before `startRuntime`. */
export function createRuntime(services: PlatformServices) {
  const sessionStore = createSessionStore(services);
  const deviceStore = createDeviceStore(services);
  return {
    services,
    sessionStore,
    deviceStore,
    locationStore: createLocationStore(services, deviceStore),
    mapStore: createMapStore(services.keyValueStorage),
    api: createApiClient(services.httpClient, {
      getToken: () => sessionStore.getState().token,
      onTokenRejected: (rejectedToken) => {
        const { token, endSession } = sessionStore.getState();
        if (token === rejectedToken) void endSession('expired');
      },
    }),
    // Requests fail at once when offline, so that each screen shows its error state and a retry.
    queryClient: new QueryClient({
      defaultOptions: {
        queries: { networkMode: 'always', retry: false, refetchOnReconnect: 'always' },
        mutations: { networkMode: 'always' },
      },
    }),
  };
}

export function startRuntime(runtime: Runtime): Unsubscribe {
  const { sessionStore, deviceStore, locationStore, mapStore, queryClient } = runtime;
  void sessionStore.getState().restoreSession();

  return combineUnsubscribes(
    deviceStore.subscribe(({ isOnline, isForeground }) => {
      onlineManager.setOnline(isOnline);
      focusManager.setFocused(isForeground);
    }),
    // One profile's data must not reach the next. The nearby list is the same for everyone.
    sessionStore.subscribe(({ token }, previous) => {
      if (token === previous.token) return;
      void queryClient.resetQueries({
        predicate: ({ queryKey }) => queryKey[0] !== queryKeys.nearby[0],
      });
    }),
    // Without location the map shows the last search, until location comes back.
    locationStore.subscribe((location, previous) => {
      const { updateUserPosition, browseUserArea, browsedPlace, lastSearch } = mapStore.getState();
      updateUserPosition(location.fix);
      const isOff = selectIsLocationOff(location);
      if (isOff === selectIsLocationOff(previous)) return;
      if (isOff) mapStore.setState({ browsedPlace: browsedPlace ?? lastSearch });
      else browseUserArea();
    }),
    deviceStore.getState().startWatching(),
    locationStore.getState().startWatching(),
    () => queryClient.clear(),
  );
}
