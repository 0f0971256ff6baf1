import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps, CameraSource } from '@/models/camera';

import { createPermissionSource } from './permissions';

/**
 * expo-camera exposes no field of view. This is the long side of a 4:3 sensor behind the 26 mm
 * equivalent lens that most main cameras have; a portrait preview crops only the short side.
 */
const VERTICAL_FIELD_OF_VIEW_DEG = 67;

function RearCameraPreview({ onError }: CameraPreviewProps) {
  return <CameraView facing="back" mute style={StyleSheet.absoluteFill} onMountError={onError} />;
}

export const camera: CameraSource = {
  ...createPermissionSource(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  Preview: RearCameraPreview,
  verticalFieldOfViewDeg: VERTICAL_FIELD_OF_VIEW_DEG,
};
