import { expect, jest } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { listMediaKinds, MEDIA_KINDS } from '@thenabouts/domain';
import { Camera } from 'expo-camera';
import { Image } from 'expo-image';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { Magnetometer, MagnetometerUncalibrated } from 'expo-sensors';
import { AppRegistry } from 'react-native';
import { createMMKV } from 'react-native-mmkv';

import { createTokenStorage } from '@/native/tokenStorage';
import { createSessionStore } from '@/stores/sessionStore';

import { buildFixedId, buildFixedMemories, buildMediaItem } from '../../fakes/fixedMemories';
import { emitLayoutEvents } from './helpers';
import { MAPBOX_STYLE, stubReplies } from './httpStub';

jest.mock('expo-location');
jest.mock('expo-secure-store');
jest.mock('expo-splash-screen');
jest.mock('react-native-mmkv', () => {
  const storage = jest.requireActual('react-native-mmkv').createMMKV();
  return { createMMKV: () => storage };
});

export const API_URL = 'https://api.example.org';
const POSITION = { lat: 48.4, lng: 15.6 };
const { camera: fixedMemory } = buildFixedMemories(POSITION);

export const MODERATOR = {
  id: buildFixedId(9),
  email: 'mira@example.org',
  displayName: 'Mira',
  isModerator: true,
  createdAt: fixedMemory.createdAt,
};

/** Active, 60 m north of the phone, with one item of each kind. */
export const MEMORY = {
  ...fixedMemory,
  ownerId: MODERATOR.id,
  media: MEDIA_KINDS.map((kind, index) =>
    buildMediaItem({
      id: buildFixedId(10 + index),
      memoryId: fixedMemory.id,
      kind,
      sortOrder: index,
      ...(kind === 'text' ? { textContent: 'A letter' } : { url: `${API_URL}/media/${kind}` }),
    }),
  ),
};

const getCameraPermission = jest.spyOn(Camera, 'getCameraPermissionsAsync');
let RootComponent;

function loadEntryPoint() {
  process.env.EXPO_PUBLIC_API_URL = API_URL;
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../../index');
  return registerComponent.mock.calls.find(([appKey]) => appKey === 'main')[1]();
}

function stubPhone(isCameraGranted) {
  const coords = { latitude: POSITION.lat, longitude: POSITION.lng, accuracy: 5 };
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.watchHeadingAsync.mockResolvedValue({ remove: jest.fn() });
  Location.watchPositionAsync.mockImplementation(async (_options, listener) => {
    listener({ coords, timestamp: Date.now() });
    return { remove: jest.fn() };
  });
  SecureStore.getItemAsync.mockResolvedValue('token');
  getCameraPermission.mockResolvedValue({ granted: isCameraGranted, canAskAgain: false });
  for (const sensor of [Magnetometer, MagnetometerUncalibrated]) {
    jest.spyOn(sensor, 'isAvailableAsync').mockResolvedValue(true);
  }
  jest.spyOn(Image, 'loadAsync').mockResolvedValue({ width: 800, height: 600, scale: 1 });
}

function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  return node.type === 'Text' ? [] : node.children.flatMap(listStringsOutsideText);
}

/** Lays the screen out, and fails on a string outside `<Text>`, which only a browser can draw. */
export async function settleScreen() {
  await emitLayoutEvents();
  expect(listStringsOutsideText(screen.UNSAFE_root)).toEqual([]);
}

/** Renders the component that index.ts registers, with the production adapters. */
export async function launchApp({ profile = null, replies = {}, isCameraGranted = true } = {}) {
  stubPhone(isCameraGranted);
  stubReplies({
    'GET /styles/v1/mapbox/streets-v12': MAPBOX_STYLE,
    'GET /memories/nearby': [
      { ...MEMORY, mediaKinds: listMediaKinds(MEMORY.media), distanceM: 60 },
    ],
    [`GET /memories/${MEMORY.id}`]: MEMORY,
    'GET /me': profile,
    ...replies,
  });
  const keyValueStorage = createMMKV();
  keyValueStorage.clearAll();
  if (profile) {
    const tokenStorage = createTokenStorage(keyValueStorage);
    const sessionStore = createSessionStore({ keyValueStorage, tokenStorage });
    await sessionStore.getState().startSession({ token: 'token', profile });
  }

  RootComponent ??= loadEntryPoint();
  render(<RootComponent />);
  await settleScreen();
}

export async function pressElement(element) {
  fireEvent.press(element, { stopPropagation: jest.fn() });
  await settleScreen();
}

export const pressButton = (name) => pressElement(screen.getByRole('button', { name }));
