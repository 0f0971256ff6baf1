import { beforeEach, expect, jest, test } from '@jest/globals';
import { hasServicesEnabledAsync, watchPositionAsync } from 'expo-location';

import { location, LOCATION_CHECK_INTERVAL_MS } from '@/native/location';
import { createPermissionSource } from '@/native/permissions';

import { advanceTime } from './support/helpers';

jest.mock('expo-location');

const onFix = jest.fn();
const onUnavailable = jest.fn();
const remove = jest.fn();

function emitLocation(accuracy) {
  const [, listener] = watchPositionAsync.mock.lastCall;
  listener({ coords: { latitude: 48.4, longitude: 15.6, accuracy }, timestamp: 1000 });
}

async function startWatch() {
  const stopWatch = location.watchPosition(onFix, onUnavailable);
  await advanceTime();
  return stopWatch;
}

beforeEach(() => {
  jest.clearAllTimers();
  hasServicesEnabledAsync.mockResolvedValue(true);
  watchPositionAsync.mockResolvedValue({ remove });
});

test('one native watch reports every valid fix, also for a phone at rest', async () => {
  await startWatch();
  await advanceTime(3 * LOCATION_CHECK_INTERVAL_MS);
  emitLocation(-1);
  emitLocation(8);
  expect(onFix.mock.calls).toEqual([[{ lat: 48.4, lng: 15.6, accuracyM: 8, timestampMs: 1000 }]]);
  expect(watchPositionAsync).toHaveBeenCalledTimes(1);
  expect(watchPositionAsync.mock.lastCall[0]).toMatchObject({
    distanceInterval: 0,
    timeInterval: 1000,
  });
});

test('reports location services being turned off, and resumes when they are back', async () => {
  await startWatch();
  hasServicesEnabledAsync.mockResolvedValueOnce(false);
  await advanceTime(LOCATION_CHECK_INTERVAL_MS);
  expect(onUnavailable).toHaveBeenCalledTimes(1);
  expect(remove).toHaveBeenCalledTimes(1);

  await advanceTime(LOCATION_CHECK_INTERVAL_MS);
  expect(watchPositionAsync).toHaveBeenCalledTimes(2);
});

test('subscribes again after a rejected start and after a stream error', async () => {
  watchPositionAsync.mockRejectedValueOnce(new Error('Location request was rejected.'));
  await startWatch();
  await advanceTime(LOCATION_CHECK_INTERVAL_MS);
  const [, , emitError] = watchPositionAsync.mock.lastCall;
  emitError('Cannot obtain current location.');
  await advanceTime(LOCATION_CHECK_INTERVAL_MS);
  expect(onUnavailable).toHaveBeenCalledTimes(2);
  expect(watchPositionAsync).toHaveBeenCalledTimes(3);
});

test('a watch that is stopped while it starts is removed and stays silent', async () => {
  watchPositionAsync.mockReturnValueOnce(
    new Promise((resolve) => setTimeout(resolve, 100, { remove })),
  );
  const stopWatch = await startWatch();
  stopWatch();
  emitLocation(8);
  await advanceTime(2 * LOCATION_CHECK_INTERVAL_MS);
  expect(onFix).not.toHaveBeenCalled();
  expect(remove).toHaveBeenCalledTimes(1);
  expect(hasServicesEnabledAsync).toHaveBeenCalledTimes(1);
});

test.each([
  { granted: true, canAskAgain: true, expected: 'granted' },
  { granted: false, canAskAgain: true, expected: 'undetermined' },
  { granted: false, canAskAgain: false, expected: 'denied' },
])('granted=$granted with canAskAgain=$canAskAgain is $expected', async (row) => {
  const source = createPermissionSource(async () => row, jest.fn());
  expect(await source.getPermission()).toBe(row.expected);
});

test('a refusal stays denied until the permission is granted in the settings', async () => {
  const response = { granted: false, canAskAgain: true };
  const getResponse = async () => response;
  const source = createPermissionSource(getResponse, getResponse);
  expect(await source.requestPermission()).toBe('denied');
  expect(await source.getPermission()).toBe('denied');
  response.granted = true;
  expect(await source.getPermission()).toBe('granted');
});
