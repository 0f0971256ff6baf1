import { computeRelativeBearingDeg } from '@thenabouts/domain';
import { useEffect } from 'react';

import { useHeadingTracker } from '@/contexts/HeadingContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useDeviceState } from '@/hooks/useAppStores';
import { startAimHaptics, startSpokenDirections } from '@/services/capture/aimFeedback';
import type { CaptureMachine } from '@/services/capture/captureMachine';

/** Feeds the heading to `machine` and plays its feedback. A null `bearingDeg` suspends aiming. */
export function useAiming(machine: CaptureMachine, bearingDeg: number | null): void {
  const tracker = useHeadingTracker();
  const { haptics, screenReader } = useRuntime().services;
  const isScreenReaderEnabled = useDeviceState((state) => state.isScreenReaderEnabled);

  useEffect(() => machine.getState().resetCapture, [machine]);
  useEffect(() => startAimHaptics(machine, haptics), [haptics, machine]);
  useEffect(() => {
    if (isScreenReaderEnabled) return startSpokenDirections(machine, screenReader);
  }, [isScreenReaderEnabled, machine, screenReader]);

  useEffect(() => {
    function updateRelativeBearing() {
      const { pose } = tracker.getState();
      const canAim = pose !== null && bearingDeg !== null;
      machine
        .getState()
        .setRelativeBearing(canAim ? computeRelativeBearingDeg(bearingDeg, pose.azimuthDeg) : null);
    }
    updateRelativeBearing();
    return tracker.subscribe(updateRelativeBearing);
  }, [bearingDeg, machine, tracker]);
}
