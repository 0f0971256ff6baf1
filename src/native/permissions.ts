import type { PermissionResponse } from 'expo';

import type { PermissionSource } from '@/models/device';

/**
 * After a first refusal Android still allows another prompt. The refusal stays `denied` until the
 * app restarts, so that the screen does not switch back to asking as soon as the prompt closes.
 */
export function createPermissionSource(
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): PermissionSource {
  let wasRefused = false;
  return {
    getPermission: async () => {
      const { granted, canAskAgain } = await getResponse();
      if (granted) return 'granted';
      return canAskAgain && !wasRefused ? 'undetermined' : 'denied';
    },
    requestPermission: async () => {
      const { granted } = await requestResponse();
      wasRefused = !granted;
      return granted ? 'granted' : 'denied';
    },
  };
}
