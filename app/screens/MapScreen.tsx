import { LargeTitle, Screen } from '@/components/common';

export function MapScreen() {
  return (
    <Screen>
      <LargeTitle title="Map" />
    </Screen>
  );
}
