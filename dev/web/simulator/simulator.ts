import { flushSync } from 'react-dom';

import type { PermissionStatus } from '@/models/device';

import { createTestSession } from '../../devApi';
import type { TestLoginRole } from '../../testLogins';
import { previewConfig } from '../previewConfig';
import { openDeepLink } from '../standIns/device';
import { getMapSnapshot } from '../standIns/map/mapInspection';
import { activityStore, clearLogs } from './activityStore';
import { getRuntime } from './appObserver';
import { computeAttitude } from './attitudeModel';
import { faceTarget, jumpToDistance, setAttitude, setPosition } from './movement';
import { writePermission } from './permissions';
import { settingsStore, updateSettings, type PermissionName } from './settingsStore';
import { setForeground } from './systemStore';

/** The controls of the simulated phone, for the panel and for browser tests. */
export const simulator = {
  setPosition,
  setAttitude,
  jumpToDistance,
  faceTarget,
  setOnline: (isOnline: boolean) => updateSettings({ isOnline }),
  /** As in the system settings: the app goes to the background and comes back. */
  setPermission: (name: PermissionName, status: PermissionStatus) => {
    writePermission(name, status);
    // React would otherwise batch both changes, and no effect would see the background.
    flushSync(() => setForeground(false));
    setForeground(true);
  },
  setForeground,
  updateSettings,
  openDeepLink,
  signIn: async (role: TestLoginRole) => {
    const session = await createTestSession(previewConfig.apiUrl, role);
    await getRuntime().sessionStore.getState().startSession(session);
  },

  signOut: () => getRuntime().sessionStore.getState().endSession('signedOut'),

  getSettings: settingsStore.getState,
  getAttitude: () => computeAttitude(performance.now()),
  getActivity: activityStore.getState,
  clearLogs,
  getMap: getMapSnapshot,
};

declare global {
  interface Window {
    simulator: typeof simulator;
  }
}
