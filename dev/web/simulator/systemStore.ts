import { createStore } from 'zustand/vanilla';

import type { PermissionName } from './settingsStore';

interface SystemState {
  isForeground: boolean;
  /** Permissions whose prompt awaits an answer. The first one is on screen. */
  promptQueue: PermissionName[];
}

/** What the simulated operating system shows. A reload resets it, as a new launch would. */
export const systemStore = createStore<SystemState>(() => ({
  isForeground: true,
  promptQueue: [],
}));

export function setForeground(isForeground: boolean): void {
  systemStore.setState({ isForeground });
}
