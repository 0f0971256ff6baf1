import {
  PermissionDeniedError,
  type PermissionSource,
  type PermissionStatus,
} from '@/models/device';

import { settingsStore, updateSettings, type PermissionName } from './settingsStore';
import { systemStore } from './systemStore';

function readPermission(name: PermissionName): PermissionStatus {
  return settingsStore.getState().permissions[name];
}

/** Also answers an open prompt for `name`. */
export function writePermission(name: PermissionName, status: PermissionStatus): void {
  updateSettings({ permissions: { ...settingsStore.getState().permissions, [name]: status } });
}

async function requestPermission(name: PermissionName): Promise<PermissionStatus> {
  if (readPermission(name) !== 'undetermined') return readPermission(name);

  systemStore.setState(({ promptQueue }) => ({ promptQueue: [...promptQueue, name] }));
  await new Promise<void>((resolve) => {
    const unsubscribe = settingsStore.subscribe(({ permissions }) => {
      if (permissions[name] === 'undetermined') return;
      unsubscribe();
      resolve();
    });
  });
  systemStore.setState(({ promptQueue }) => ({
    promptQueue: promptQueue.filter((queuedName) => queuedName !== name),
  }));
  return readPermission(name);
}

export function createPermissionSource(name: PermissionName): PermissionSource {
  return {
    getPermission: () => Promise.resolve(readPermission(name)),
    requestPermission: () => requestPermission(name),
  };
}

export async function requirePermission(name: PermissionDeniedError['permission']): Promise<void> {
  if ((await requestPermission(name)) !== 'granted') throw new PermissionDeniedError(name);
}
