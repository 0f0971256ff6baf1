import type { ComponentType } from 'react';

import type { PermissionSource } from './device';

export interface CameraPreviewProps {
  /** The camera could not start. */
  onError: () => void;
}

export interface CameraSource extends PermissionSource {
  /** The rear camera, cropped to fill its parent. The camera runs only while this is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
  /** The angle that the height of a full-screen portrait preview covers. */
  verticalFieldOfViewDeg: number;
}
