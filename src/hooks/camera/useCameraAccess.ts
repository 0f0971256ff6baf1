import { useEffect, useState } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useDeviceState } from '@/hooks/useAppStores';
import type { PermissionStatus } from '@/models/device';

export type CameraAccessStatus = PermissionStatus | 'checking' | 'failed';
export type CameraAccess = ReturnType<typeof useCameraAccess>;

/** Reads the camera permission again, and clears a failure, on each return to the foreground. */
export function useCameraAccess() {
  const { camera } = useRuntime().services;
  const isForeground = useDeviceState((state) => state.isForeground);
  const [status, setStatus] = useState<CameraAccessStatus>('checking');

  useEffect(() => {
    if (isForeground) void camera.getPermission().then(setStatus, () => setStatus('failed'));
  }, [camera, isForeground]);

  const reportFailure = () => setStatus('failed');
  return {
    status,
    reportFailure,
    /** Shows the system prompt if needed. After a failure it starts the camera again. */
    requestAccess: () => void camera.requestPermission().then(setStatus, reportFailure),
  };
}
