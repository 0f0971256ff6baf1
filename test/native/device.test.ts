import { describe, expect, jest, test } from '@jest/globals';
import NetInfo from '@react-native-community/netinfo';
import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { AccessibilityInfo, AppState, Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

import { haptics } from '@/native/haptics';
import { lifecycle } from '@/native/lifecycle';
import { createLinks } from '@/native/links';
import { screenReader } from '@/native/screenReader';
import { createTokenStorage } from '@/native/tokenStorage';

import { advanceTime } from './support/helpers';

jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-linking');
jest.mock('expo-secure-store');

const listener = jest.fn();
const listReportedValues = () => listener.mock.calls.flat();

test('a token is kept across launches and deleted after a reinstallation', async () => {
  const keychain = new Map();
  SecureStore.setItemAsync.mockImplementation(async (key, value) => keychain.set(key, value));
  SecureStore.getItemAsync.mockImplementation(async (key) => keychain.get(key) ?? null);
  SecureStore.deleteItemAsync.mockImplementation(async (key) => keychain.delete(key));
  const storage = createMMKV();

  await createTokenStorage(storage).writeToken('token-1');
  expect(await createTokenStorage(storage).readToken()).toBe('token-1');
  expect(storage.getAllKeys().map((key) => storage.getString(key))).not.toContain('token-1');

  storage.clearAll();
  expect(await createTokenStorage(storage).readToken()).toBeNull();
  expect(keychain.size).toBe(0);
});

test('connectivity probes no host, and counts an unknown connection as online', () => {
  const { connectivity } = jest.requireActual('@/native/connectivity');
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);

  connectivity.watchOnline(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState({ type: 'unknown', isConnected: false, isInternetReachable: false });
  emitState({ type: 'none', isConnected: false, isInternetReachable: false });
  emitState({ type: 'wifi', isConnected: true, isInternetReachable: false });
  expect(listReportedValues()).toEqual([true, false, true]);
});

describe('lifecycle', () => {
  test('an inactive app stays in the foreground', () => {
    lifecycle.watchForeground(listener);
    const [, emitState] = AppState.addEventListener.mock.lastCall;
    ['inactive', 'background', 'active'].forEach(emitState);
    expect(listReportedValues()).toEqual([false, true]);
  });

  test('releasing one wake lock leaves another in place', () => {
    const activeTags = new Set();
    activateKeepAwakeAsync.mockImplementation(async (tag) => activeTags.add(tag));
    deactivateKeepAwake.mockImplementation(async (tag) => activeTags.delete(tag));
    const releaseFirstLock = lifecycle.keepScreenAwake();
    const releaseSecondLock = lifecycle.keepScreenAwake();
    releaseFirstLock();
    expect(activeTags.size).toBe(1);
    releaseSecondLock();
    expect(activeTags.size).toBe(0);
  });
});

test('the screen reader state is reported at once and on each change', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  screenReader.watchEnabled(listener);
  await advanceTime();
  AccessibilityInfo.addEventListener.mock.lastCall[1](false);
  expect(listReportedValues()).toEqual([true, false]);
});

test('a haptic intent plays its feedback type, and a failure is ignored', async () => {
  notificationAsync.mockRejectedValue(new Error('No vibrator.'));
  haptics.playFeedback('success');
  await advanceTime();
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

describe('links', () => {
  const links = createLinks(createMMKV());

  test('the launch URL is reported once, to a listener that is still subscribed', async () => {
    Linking.getInitialURL.mockResolvedValue('thenabouts://sign-in?code=A');
    Linking.addEventListener.mockReturnValue({ remove: jest.fn() });
    links.watchIncomingUrls(jest.fn())();
    links.watchIncomingUrls(listener);
    links.watchIncomingUrls(listener);
    await advanceTime();
    Linking.addEventListener.mock.lastCall[1]({ url: 'thenabouts://sign-in?code=B' });
    expect(listReportedValues()).toEqual([
      'thenabouts://sign-in?code=A',
      'thenabouts://sign-in?code=B',
    ]);
  });

  test('a new task reports its launch URL, and a task restored in a new process does not', async () => {
    const storage = createMMKV();
    const [firstProcess, secondProcess] = [createLinks(storage), createLinks(storage)];
    for (const [processLinks, url] of [
      [firstProcess, 'thenabouts://C'],
      [firstProcess, 'thenabouts://D'],
      [secondProcess, 'thenabouts://D'],
    ]) {
      Linking.getInitialURL.mockResolvedValue(url);
      processLinks.watchIncomingUrls(listener);
      await advanceTime();
    }
    expect(listReportedValues()).toEqual(['thenabouts://C', 'thenabouts://D']);
  });

  test('the first driving URL opens the platform’s map application in driving mode', () => {
    expect(links.listDrivingUrls({ lat: -33.8568, lng: 1e-7 })[0]).toBe(
      Platform.OS === 'ios'
        ? 'maps://?daddr=-33.856800,0.000000&dirflg=d'
        : 'google.navigation:q=-33.856800,0.000000&mode=d',
    );
  });
});
