import { useEffect, useEffectEvent } from 'react';

import type { CameraPreviewProps } from '@/models/camera';

import { countSubscription } from '../../simulator/activityStore';
import { watchSetting } from '../../simulator/settingsStore';

export const VERTICAL_FIELD_OF_VIEW_DEG = 64;

export function CameraPreview({ onError }: CameraPreviewProps) {
  const reportError = useEffectEvent(onError);
  useEffect(() => countSubscription('camera'), []);
  useEffect(
    () =>
      watchSetting('isCameraAvailable', (isAvailable) => {
        if (!isAvailable) reportError();
      }),
    [],
  );
  return <canvas className="camera-preview" data-testid="camera-preview" />;
}
