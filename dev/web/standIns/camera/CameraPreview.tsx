import { useEffect, useEffectEvent } from 'react';

import type { CameraPreviewProps } from '@/models/camera';

import { countSubscription } from '../../simulator/activityStore';
import { watchSetting } from '../../simulator/settingsStore';
import { startRendering } from './startRendering';

/** A drawing of the sample town, from the simulated position and attitude. */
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
  return <canvas ref={startRendering} className="camera-preview" data-testid="camera-preview" />;
}
