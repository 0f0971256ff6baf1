import { LargeTitle, Screen } from '@/components/common';

export function MemoryDetailScreen() {
  return (
    <Screen>
      <LargeTitle title="MemoryDetail" />
    </Screen>
  );
}
