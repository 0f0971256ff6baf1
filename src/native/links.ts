import { setStringAsync } from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { ExternalLinks } from '@/models/device';

import { buildDrivingUrls } from './drivingUrls';

/** A sign-in link works once, so a listener that subscribes later does not receive it again. */
let hasReportedLaunchUrl = false;

export const links: ExternalLinks = {
  watchIncomingUrls: (listener) => {
    let isActive = true;
    void Linking.getInitialURL().then((url) => {
      if (!isActive || !url || hasReportedLaunchUrl) return;
      hasReportedLaunchUrl = true;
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
