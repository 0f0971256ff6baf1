import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';

import type { Connectivity } from '@/models/device';

// NetInfo would poll a Google host on iOS. The app's own requests show whether the backend answers.
// `configure` drops all listeners, so it runs once, before the first one is added.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  // `isConnected` is false for an unknown connection type too.
  watchOnline: (listener) =>
    NetInfo.addEventListener(({ type }) => listener(type !== NetInfoStateType.none)),
};
