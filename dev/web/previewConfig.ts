import type { Coordinates, Session } from '@thenabouts/domain';

import type { SimulatorSettings } from './simulator/settingsStore';

export interface PreviewConfig {
  apiUrl: string;
  townCenter: Coordinates;
  /** False leaves the town out of the map and the camera image, which makes a page start faster. */
  hasScenery: boolean;
  /** Applied on the first launch in a browser profile; a reload keeps the stored state. */
  initialSettings?: Partial<SimulatorSettings>;
  initialSession?: Session;
}

declare global {
  interface Window {
    /** Set before the bundle loads, so that one static export serves any backend. */
    previewConfig?: PreviewConfig;
  }
}

export const previewConfig =
  window.previewConfig ??
  (JSON.parse(process.env.EXPO_PUBLIC_PREVIEW_CONFIG as string) as PreviewConfig);
