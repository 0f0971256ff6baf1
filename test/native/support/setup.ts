// Stand-ins for the native code that jest-expo does not cover.
import { afterEach, beforeAll, beforeEach, expect, jest } from '@jest/globals';
import { NativeModules } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

const INERT_MAPLIBRE_MODULES = [
  'GeoJSONSource',
  'Images',
  'Location',
  'MapView',
  'Network',
  'Offline',
  'StaticMap',
  'TransformRequest',
  'VectorSource',
];

for (const name of INERT_MAPLIBRE_MODULES) NativeModules[`MLRN${name}Module`] = {};
NativeModules.MLRNCameraModule = { setStop: jest.fn() };
NativeModules.MLRNLogModule = { onLog: () => ({ remove: jest.fn() }), setLogLevel: jest.fn() };
globalThis.expo.modules.ExpoLightSensor = {};

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-audio', () => jest.requireActual('./playerMocks').expoAudioMock);
jest.mock('expo-video', () => jest.requireActual('./playerMocks').expoVideoMock);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// The test renderer assigns no native view tags.
jest.spyOn(jest.requireActual('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

setUpTests();

// Reanimated schedules its initialization on a real timer.
beforeAll(() => new Promise((resolve) => setTimeout(resolve, 0)));

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  jest.spyOn(console, 'error');
});

afterEach(() => expect(console.error).not.toHaveBeenCalled());
