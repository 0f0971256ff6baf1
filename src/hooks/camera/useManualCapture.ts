import { useEffect, useState } from 'react';

import { useDeviceState } from '@/hooks/useAppStores';
import type { CompassStatus } from '@/models/pose';

const AIMING_TIMEOUT_MS = 20_000;

/** Whether to offer "Show memory". After one timeout the offer stays for every later target. */
export function useManualCapture(isAiming: boolean, compassStatus: CompassStatus): boolean {
  const isScreenReaderEnabled = useDeviceState((state) => state.isScreenReaderEnabled);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (!isAiming) return;
    const timer = setTimeout(() => setHasTimedOut(true), AIMING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isAiming]);

  return (
    hasTimedOut ||
    isScreenReaderEnabled ||
    compassStatus === 'missing' ||
    compassStatus === 'unreliable'
  );
}
