import { useIsFocused } from '@react-navigation/native';
import type { NearbyMemory } from '@thenabouts/domain';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { CameraBackdrop } from '@/components/camera/CameraBackdrop';
import { CameraOverlay } from '@/components/camera/CameraOverlay';
import { TargetChooser } from '@/components/camera/TargetChooser';
import { HudScope } from '@/components/common';
import { OVERLAY_MAX_FONT_SCALE, themes } from '@/constants/theme';
import { FontScaleCapContext } from '@/contexts/AppearanceContext';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useCameraAccess } from '@/hooks/camera/useCameraAccess';
import { useHeadingSensors } from '@/hooks/camera/useHeadingSensors';
import { useSuspendWarmUpOnUnmount } from '@/hooks/camera/useHeadingWarmUp';
import { useSightings } from '@/hooks/camera/useSightings';
import { useDeviceState } from '@/hooks/useAppStores';
import type { RootScreenProps } from '@/models/navigation';
import { createViewport, type Viewport } from '@/services/capture/projection';

export function CameraScreen({ route, navigation }: RootScreenProps<'Camera'>) {
  const { target } = route.params;
  const { mapStore, services } = useRuntime();
  const { camera, haptics, lifecycle } = services;
  const [viewport, setViewport] = useState<Viewport | null>(null);

  const isFocused = useIsFocused();
  const isForeground = useDeviceState((state) => state.isForeground);
  const cameraAccess = useCameraAccess();
  const isActive = isFocused && isForeground && cameraAccess.status === 'granted';
  useHeadingSensors(isActive);
  useSuspendWarmUpOnUnmount();
  useEffect(() => {
    if (isActive) return lifecycle.keepScreenAwake();
  }, [isActive, lifecycle]);

  const { targetSighting, otherSightings } = useSightings(target);
  const [candidateIds, setCandidateIds] = useState<string[]>([]);
  const candidates = candidateIds.flatMap(
    (id) => otherSightings.find(({ memory }) => memory.id === id) ?? [],
  );

  const selectTarget = useCallback(
    (memory: NearbyMemory) => {
      haptics.playFeedback('selection');
      setCandidateIds([]);
      mapStore.getState().selectMemory(memory);
      navigation.setParams({ target: memory });
    },
    [haptics, mapStore, navigation],
  );
  const handleMarkerPress = useCallback(
    (memories: NearbyMemory[]) => {
      if (memories.length === 1 && memories[0]) selectTarget(memories[0]);
      else setCandidateIds(memories.map(({ id }) => id));
    },
    [selectTarget],
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setViewport(createViewport(layout.width, layout.height, camera.verticalFieldOfViewDeg));
  }

  return (
    <HudScope>
      <View style={styles.screen} onLayout={handleLayout} testID="camera-screen">
        {isFocused && <StatusBar style="light" />}
        <CameraBackdrop isCameraRunning={isActive} onCameraError={cameraAccess.reportFailure} />
        {viewport && cameraAccess.status !== 'checking' && (
          <FontScaleCapContext value={OVERLAY_MAX_FONT_SCALE}>
            <CameraOverlay
              key={target.id}
              targetId={target.id}
              target={targetSighting}
              others={otherSightings}
              viewport={viewport}
              cameraAccess={cameraAccess}
              isAimingPaused={candidates.length > 0}
              onMarkerPress={handleMarkerPress}
              onExit={() => navigation.pop()}
            />
          </FontScaleCapContext>
        )}
        {candidates.length > 0 && (
          <TargetChooser
            sightings={candidates}
            onSelect={selectTarget}
            onClose={() => setCandidateIds([])}
          />
        )}
      </View>
    </HudScope>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: themes.hud.colors.background },
});
