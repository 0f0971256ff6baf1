import { LargeTitle, Screen } from '@/components/common';

export function ReviewQueueScreen() {
  return (
    <Screen>
      <LargeTitle title="ReviewQueue" />
    </Screen>
  );
}
