import { setStringAsync } from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { ExternalLinks } from '@/models/device';
import type { KeyValueStorage } from '@/models/storage';

import { buildDrivingUrls } from './drivingUrls';

const LAUNCH_URL_KEY = 'links.reportedLaunchUrl';

/**
 * Each launch URL is reported once, because a sign-in link works once. Android repeats the URL when
 * it restores a task in a new process, and can launch a new task, with a new URL, in the old one.
 */
export function createLinks(storage: KeyValueStorage): ExternalLinks {
  return {
    watchIncomingUrls: (listener) => {
      let isActive = true;
      void Linking.getInitialURL().then((url) => {
        if (!isActive || !url || url === storage.getString(LAUNCH_URL_KEY)) return;
        storage.set(LAUNCH_URL_KEY, url);
        listener(url);
      });
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => {
        isActive = false;
        subscription.remove();
      };
    },
    openUrl: async (url) => void (await Linking.openURL(url)),
    listDrivingUrls: (destination) =>
      buildDrivingUrls(Platform.OS === 'ios' ? 'ios' : 'android', destination),
    openSettings: Linking.openSettings,
    copyText: async (text) => void (await setStringAsync(text)),
  };
}
