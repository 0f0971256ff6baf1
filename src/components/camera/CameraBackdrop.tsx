import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

import { space } from '@/constants/theme';
import { useRuntime } from '@/contexts/RuntimeContext';
import { usePalette } from '@/hooks/usePalette';

const RING_RADII = [130, 210, 290, 370, 450];

interface CameraBackdropProps {
  isCameraRunning: boolean;
  onCameraError: () => void;
}

/** The live camera, darkened under the status bar; or radar rings while the camera is off. */
export function CameraBackdrop({ isCameraRunning, onCameraError }: CameraBackdropProps) {
  const { Preview } = useRuntime().services.camera;
  const { colors } = usePalette();
  const insets = useSafeAreaInsets();

  if (!isCameraRunning) {
    return (
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <RadialGradient id="cameraGlow">
              <Stop offset={0} stopColor={colors.accent} stopOpacity={0.26} />
              <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Circle cx="50%" cy="50%" r={Math.max(...RING_RADII)} fill="url(#cameraGlow)" />
          {RING_RADII.map((radius) => (
            <Circle
              key={radius}
              cx="50%"
              cy="50%"
              r={radius}
              fill="none"
              stroke={colors.accent}
              strokeOpacity={0.12}
            />
          ))}
        </Svg>
      </View>
    );
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <Preview onError={onCameraError} />
      <View style={styles.scrim}>
        <Svg width="100%" height={insets.top + space.xxl}>
          <Defs>
            <LinearGradient id="statusBarScrim" x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.background} stopOpacity={0.65} />
              <Stop offset={1} stopColor={colors.background} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#statusBarScrim)" />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
