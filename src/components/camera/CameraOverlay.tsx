import { getDistanceBand, type NearbyMemory } from '@thenabouts/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { NoticePill, RoundButton } from '@/components/common';
import { LowAccuracyNotice } from '@/components/map/LowAccuracyNotice';
import { sizes, space } from '@/constants/theme';
import { useHeadingTracker } from '@/contexts/HeadingContext';
import { useAiming } from '@/hooks/camera/useAiming';
import { useAimValues } from '@/hooks/camera/useAimValues';
import type { CameraAccess } from '@/hooks/camera/useCameraAccess';
import { useCameraBlocker } from '@/hooks/camera/useCameraBlocker';
import { useManualCapture } from '@/hooks/camera/useManualCapture';
import { useOverlayInsets } from '@/hooks/camera/useOverlayInsets';
import { useTargetMemory } from '@/hooks/camera/useTargetMemory';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import type { Sighting } from '@/models/sighting';
import { createCaptureMachine } from '@/services/capture/captureMachine';
import type { Viewport } from '@/services/capture/projection';

import { BlockerCard } from './BlockerCard';
import { CapturedContent } from './CapturedContent';
import { GuidancePanel } from './GuidancePanel';
import { OtherMarkers } from './OtherMarkers';
import { computeRadarSize, Radar } from './Radar';
import { TargetMarker } from './TargetMarker';

interface CameraOverlayProps {
  targetId: string;
  /** Null without a fix. */
  target: Sighting | null;
  others: Sighting[];
  viewport: Viewport;
  cameraAccess: CameraAccess;
  /** Prevents a capture, as while a sheet covers the screen. */
  isAimingPaused: boolean;
  onMarkerPress: (memories: NearbyMemory[]) => void;
  onExit: () => void;
}

/** Everything over the camera image for one target. Mount it anew for another target. */
export function CameraOverlay({
  targetId,
  target,
  others,
  viewport,
  cameraAccess,
  isAimingPaused,
  onMarkerPress,
  onExit,
}: CameraOverlayProps) {
  const { top, contentTop, bottom, horizontal } = useOverlayInsets();
  const radarSize = computeRadarSize(viewport.height);
  const [machine] = useState(createCaptureMachine);
  const { forceCapture, dismissCapture } = machine.getState();
  const isCaptured = useStore(machine, ({ phase }) => phase === 'captured');
  const compassStatus = useStore(useHeadingTracker(), (state) => state.compassStatus);
  const [closeCount, setCloseCount] = useState(0);

  const targetMemory = useTargetMemory(targetId, machine);
  const blocker = useCameraBlocker(cameraAccess.status, targetMemory.isMemoryWithdrawn);
  const isInRange = target !== null && getDistanceBand(target.distanceM) === 'camera';
  const canCapture = isInRange && !blocker;
  const isPanelOpen = isCaptured && canCapture;
  const isTopRowCovered = useIsShortScreen() && isPanelOpen && targetMemory.isVerified;

  useAiming(machine, canCapture && !isAimingPaused ? target.bearingDeg : null);
  const aim = useAimValues(machine);
  const isManualCaptureOffered = useManualCapture(!isCaptured && !blocker, compassStatus);

  function closePanel() {
    setCloseCount(closeCount + 1);
    dismissCapture();
  }

  return (
    <>
      <RoundButton
        icon="chevron-back"
        label="Back to map"
        variant="floating"
        onPress={onExit}
        style={[styles.backButton, { top, left: horizontal }, isTopRowCovered && styles.hidden]}
      />
      {target && !blocker && (
        <>
          <View style={[styles.layer, isPanelOpen && styles.hidden]}>
            <OtherMarkers
              sightings={others}
              pose={aim.pose}
              viewport={viewport}
              topInset={top + radarSize}
              onPress={onMarkerPress}
            />
            <TargetMarker
              sighting={target}
              aim={aim}
              viewport={viewport}
              onPress={closeCount > 0 && isInRange ? forceCapture : undefined}
            />
            <View
              style={[
                styles.notices,
                { top: contentTop, left: horizontal, right: 2 * horizontal + radarSize },
              ]}
            >
              {target.isOnSpot && <NoticePill message="You're here" tone="info" icon="location" />}
              <LowAccuracyNotice />
            </View>
            <View style={[styles.footer, { bottom, left: horizontal, right: horizontal }]}>
              <GuidancePanel
                target={target}
                isInRange={isInRange}
                compassStatus={compassStatus}
                instruction={aim.instruction}
                onShowMemory={isManualCaptureOffered ? forceCapture : undefined}
              />
            </View>
          </View>
          {/* A right-to-left locale must not mirror the radar. */}
          <View
            style={[
              styles.radar,
              { top, right: horizontal, direction: 'ltr' },
              isTopRowCovered && styles.hidden,
            ]}
          >
            <Radar
              target={target}
              others={others}
              aim={aim}
              size={isPanelOpen ? sizes.mapControl : radarSize}
            />
          </View>
        </>
      )}
      <CapturedContent
        // A new panel after each close stops playback and starts on the first page.
        key={closeCount}
        targetMemory={targetMemory}
        isOpen={isPanelOpen}
        markerBearingDeg={target?.bearingDeg}
        viewport={viewport}
        onRetry={forceCapture}
        onClose={closePanel}
      />
      {blocker && (
        <BlockerCard
          blocker={blocker}
          onRequestCamera={cameraAccess.requestAccess}
          onExit={onExit}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  hidden: { display: 'none' },
  backButton: { position: 'absolute', zIndex: 1 },
  notices: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    pointerEvents: 'none',
  },
  footer: { position: 'absolute', gap: space.sm, pointerEvents: 'box-none' },
  radar: { position: 'absolute', pointerEvents: 'none' },
});
