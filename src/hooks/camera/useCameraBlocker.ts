import { useLocationState } from '@/hooks/useAppStores';
import { useIsOffline } from '@/hooks/useNearbyQuery';
import { selectIsLocationOff } from '@/stores/locationStore';

import type { CameraAccessStatus } from './useCameraAccess';

export type CameraBlocker =
  | 'offline'
  | 'withdrawn'
  | 'cameraUndetermined'
  | 'cameraDenied'
  | 'cameraFailed'
  | 'locationOff'
  | 'noFix';

/** The first condition that stops camera mode, or null. No permission is requested in vain. */
export function useCameraBlocker(
  cameraStatus: CameraAccessStatus,
  isMemoryWithdrawn: boolean,
): CameraBlocker | null {
  const isOffline = useIsOffline();
  const isLocationOff = useLocationState(selectIsLocationOff);
  const hasFix = useLocationState(({ fix }) => fix !== null);

  if (isOffline) return 'offline';
  if (isMemoryWithdrawn) return 'withdrawn';
  if (cameraStatus === 'undetermined') return 'cameraUndetermined';
  if (cameraStatus === 'denied') return 'cameraDenied';
  if (cameraStatus === 'failed') return 'cameraFailed';
  if (isLocationOff) return 'locationOff';
  return hasFix ? null : 'noFix';
}
