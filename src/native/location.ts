import * as Location from 'expo-location';

import type { Unsubscribe } from '@/models/device';
import type { LocationSource } from '@/models/location';

import { toUnsubscribe } from './pendingSubscription';
import { createPermissionSource } from './permissions';

export const LOCATION_CHECK_INTERVAL_MS = 3000;

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android would reject the watch if the user declined its network location dialog.
  mayShowUserSettingsDialog: false,
};

/**
 * With location services off, Android's watch goes silent and iOS's ends with an error. Neither
 * reports that they are back, so a periodic check starts and stops the native watch.
 */
const watchPosition: LocationSource['watchPosition'] = (onFix, onUnavailable) => {
  let isActive = true;
  let stopNativeWatch: Unsubscribe | null = null;

  function handleLocation({ coords, timestamp }: Location.LocationObject) {
    const { latitude, longitude, accuracy } = coords;
    // iOS marks invalid coordinates with a negative accuracy.
    if (!isActive || accuracy === null || accuracy < 0) return;
    onFix({ lat: latitude, lng: longitude, accuracyM: accuracy, timestampMs: timestamp });
  }

  function handleFailure() {
    if (!isActive) return;
    stopNativeWatch?.();
    stopNativeWatch = null;
    onUnavailable();
  }

  function checkServices() {
    Location.hasServicesEnabledAsync().then((isEnabled) => {
      if (!isEnabled) return handleFailure();
      if (!isActive) return;
      stopNativeWatch ??= toUnsubscribe(
        Location.watchPositionAsync(WATCH_OPTIONS, handleLocation, handleFailure),
        handleFailure,
      );
    }, handleFailure);
  }

  checkServices();
  const checkTimer = setInterval(checkServices, LOCATION_CHECK_INTERVAL_MS);
  return () => {
    isActive = false;
    clearInterval(checkTimer);
    stopNativeWatch?.();
  };
};

export const location: LocationSource = {
  ...createPermissionSource(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),
  watchPosition,
};
