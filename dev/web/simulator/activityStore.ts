import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@/models/device';

const EMPTY_LOGS = {
  haptics: [] as string[],
  announcements: [] as string[],
  openedUrls: [] as string[],
  copiedTexts: [] as string[],
  settingsOpenCount: 0,
};

const NO_SUBSCRIPTIONS = { location: 0, motion: 0, compass: 0, camera: 0, keepAwake: 0 };

type LogName = Exclude<keyof typeof EMPTY_LOGS, 'settingsOpenCount'>;
export type ResourceName = keyof typeof NO_SUBSCRIPTIONS;

/** What the app has asked of the simulated phone since the page loaded. */
export const activityStore = createStore(() => ({
  ...EMPTY_LOGS,
  subscriptionCounts: NO_SUBSCRIPTIONS,
}));

export function appendLogEntry(logName: LogName, entry: string): void {
  activityStore.setState((activity) => ({ [logName]: [...activity[logName], entry] }));
}

export function clearLogs(): void {
  activityStore.setState(EMPTY_LOGS);
}

/** Counts one subscription to `resourceName` until the returned function is first called. */
export function countSubscription(resourceName: ResourceName): Unsubscribe {
  function addToCount(delta: number) {
    activityStore.setState(({ subscriptionCounts: counts }) => ({
      subscriptionCounts: { ...counts, [resourceName]: counts[resourceName] + delta },
    }));
  }

  let isActive = true;
  addToCount(1);
  return () => {
    if (isActive) addToCount(-1);
    isActive = false;
  };
}
