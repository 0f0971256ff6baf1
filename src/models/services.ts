import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';

import type { CameraSource } from './camera';
import type { Connectivity, ExternalLinks, Haptics, Lifecycle, ScreenReader } from './device';
import type { LocationSource } from './location';
import type { MapViewProps } from './map';
import type { AudioRecorder, DraftFileStore, MediaPicker } from './media';
import type { MotionSensors } from './motion';
import type { KeyValueStorage, TokenStorage } from './storage';

/** Everything that differs between hosts. An entry point builds it and passes it to `<App>`. */
export interface PlatformServices {
  /** From `createHttpClient`. */
  httpClient: AxiosInstance;
  location: LocationSource;
  motionSensors: MotionSensors;
  camera: CameraSource;
  MapView: ComponentType<MapViewProps>;
  mediaPicker: MediaPicker;
  audioRecorder: AudioRecorder;
  draftFiles: DraftFileStore;
  keyValueStorage: KeyValueStorage;
  tokenStorage: TokenStorage;
  connectivity: Connectivity;
  lifecycle: Lifecycle;
  screenReader: ScreenReader;
  haptics: Haptics;
  links: ExternalLinks;
  createUuid: () => string;
}
