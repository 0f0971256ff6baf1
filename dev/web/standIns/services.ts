import { createMMKV } from 'react-native-mmkv';
import { v4 as createUuid } from 'uuid';

import type { PlatformServices } from '@/models/services';

import { previewConfig } from '../previewConfig';
import { createPermissionSource } from '../simulator/permissions';
import { audioRecorder } from './audioRecorder';
import { CameraPreview } from './camera/CameraPreview';
import { VERTICAL_FIELD_OF_VIEW_DEG } from './camera/drawScene';
import { connectivity, haptics, lifecycle, links, screenReader } from './device';
import { createSimulatedHttpClient } from './httpClient';
import { location } from './location';
import { MapView } from './map/MapView';
import { mediaPicker } from './mediaPicker';
import { motionSensors } from './motionSensors';
import { draftFiles, tokenStorage } from './storage';

export const services: PlatformServices = {
  httpClient: createSimulatedHttpClient(previewConfig.apiUrl),
  location,
  motionSensors,
  camera: {
    ...createPermissionSource('camera'),
    Preview: CameraPreview,
    verticalFieldOfViewDeg: VERTICAL_FIELD_OF_VIEW_DEG,
  },
  MapView,
  mediaPicker,
  audioRecorder,
  draftFiles,
  keyValueStorage: createMMKV(),
  tokenStorage,
  connectivity,
  lifecycle,
  screenReader,
  haptics,
  links,
  // `crypto.randomUUID` is missing when the preview is served over HTTP from another host.
  createUuid: () => createUuid(),
};
