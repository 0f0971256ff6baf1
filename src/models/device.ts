import type { Coordinates } from '@thenabouts/domain';

export type Unsubscribe = () => void;

/** `denied` means that only the system settings can grant the permission. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionSource {
  getPermission: () => Promise<PermissionStatus>;
  /** Shows the system prompt where the system still allows one. A refusal gives `denied`. */
  requestPermission: () => Promise<PermissionStatus>;
}

/** Rejection of a picker or recorder call whose permission the user refused. */
export class PermissionDeniedError extends Error {
  constructor(readonly permission: 'camera' | 'microphone' | 'mediaLibrary') {
    super(`Permission "${permission}" is denied.`);
  }
}

export interface Lifecycle {
  /** Reports each move between foreground and background. The app starts in the foreground. */
  watchForeground: (listener: (isForeground: boolean) => void) => Unsubscribe;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake: () => Unsubscribe;
}

export interface Connectivity {
  /** Reports the current state, then each change. An unknown state counts as online. */
  watchOnline: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

export interface ScreenReader {
  /** Reports the current state, then each change. */
  watchEnabled: (listener: (isEnabled: boolean) => void) => Unsubscribe;
  announceText: (text: string) => void;
}

export type HapticIntent = 'selection' | 'aligned' | 'success' | 'warning';

export interface Haptics {
  /** Never throws: a phone without a vibration motor ignores the call. */
  playFeedback: (intent: HapticIntent) => void;
}

export interface ExternalLinks {
  /** Reports the URL that launched the app, if any, then each URL opened while it runs. */
  watchIncomingUrls: (listener: (url: string) => void) => Unsubscribe;
  /** Rejects if no installed application handles `url`. */
  openUrl: (url: string) => Promise<void>;
  /** This platform's URLs for driving to `destination`, in order of preference. */
  listDrivingUrls: (destination: Coordinates) => string[];
  openSettings: () => Promise<void>;
  copyText: (text: string) => Promise<void>;
}
