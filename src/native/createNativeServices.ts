import { randomUUID } from 'expo-crypto';
import { createMMKV } from 'react-native-mmkv';

import type { PlatformServices } from '@/models/services';
import { createHttpClient } from '@/services/api/httpClient';

import { camera } from './camera';
import { connectivity } from './connectivity';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { createLinks } from './links';
import { location } from './location';
import { createMapView } from './map/createMapView';
import { audioRecorder } from './media/audioRecorder';
import { draftFiles } from './media/draftFiles';
import { mediaPicker } from './media/mediaPicker';
import { motionSensors } from './motionSensors';
import { screenReader } from './screenReader';
import { createTokenStorage } from './tokenStorage';

interface BuildSettings {
  apiUrl: string;
  mapboxToken: string;
}

export function createNativeServices({ apiUrl, mapboxToken }: BuildSettings): PlatformServices {
  const keyValueStorage = createMMKV();
  return {
    httpClient: createHttpClient(apiUrl),
    location,
    motionSensors,
    camera,
    MapView: createMapView({ accessToken: mapboxToken, storage: keyValueStorage }),
    mediaPicker,
    audioRecorder,
    draftFiles,
    keyValueStorage,
    tokenStorage: createTokenStorage(keyValueStorage),
    connectivity,
    lifecycle,
    screenReader,
    haptics,
    links: createLinks(keyValueStorage),
    createUuid: randomUUID,
  };
}
