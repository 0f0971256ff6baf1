import type {
  Connectivity,
  ExternalLinks,
  Haptics,
  Lifecycle,
  ScreenReader,
} from '@/models/device';
import { buildDrivingUrls } from '@/native/drivingUrls';

import { activityStore, appendLogEntry, countSubscription } from '../simulator/activityStore';
import { settingsStore, watchSetting } from '../simulator/settingsStore';
import { setForeground, systemStore } from '../simulator/systemStore';

const incomingUrlListeners = new Set<(url: string) => void>();

/** Brings the app to the foreground with `url`, as a tap on a deep link does. */
export function openDeepLink(url: string): void {
  setForeground(true);
  for (const listener of incomingUrlListeners) listener(url);
}

export const connectivity: Connectivity = {
  watchOnline: (listener) => watchSetting('isOnline', listener),
};

export const lifecycle: Lifecycle = {
  watchForeground: (listener) =>
    systemStore.subscribe(({ isForeground }, previous) => {
      if (isForeground !== previous.isForeground) listener(isForeground);
    }),
  keepScreenAwake: () => countSubscription('keepAwake'),
};

export const screenReader: ScreenReader = {
  watchEnabled: (listener) => watchSetting('isScreenReaderEnabled', listener),
  announceText: (text) => appendLogEntry('announcements', text),
};

export const haptics: Haptics = {
  playFeedback: (intent) => appendLogEntry('haptics', intent),
};

export const links: ExternalLinks = {
  watchIncomingUrls: (listener) => {
    incomingUrlListeners.add(listener);
    return () => void incomingUrlListeners.delete(listener);
  },
  openUrl: (url) => {
    if (!/^https?:/.test(url) && !settingsStore.getState().isMapApplicationInstalled) {
      return Promise.reject(new Error(`No installed application handles url=${url}.`));
    }
    return Promise.resolve(appendLogEntry('openedUrls', url));
  },
  listDrivingUrls: (destination) =>
    buildDrivingUrls(settingsStore.getState().platform, destination),
  openSettings: () => {
    activityStore.setState(({ settingsOpenCount }) => ({
      settingsOpenCount: settingsOpenCount + 1,
    }));
    return Promise.resolve();
  },
  copyText: (text) => Promise.resolve(appendLogEntry('copiedTexts', text)),
};
