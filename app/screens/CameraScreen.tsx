import { LargeTitle, Screen } from '@/components/common';

export function CameraScreen() {
  return (
    <Screen>
      <LargeTitle title="Camera" />
    </Screen>
  );
}
