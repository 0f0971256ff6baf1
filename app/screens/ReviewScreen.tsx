import { LargeTitle, Screen } from '@/components/common';

export function ReviewScreen() {
  return (
    <Screen>
      <LargeTitle title="Review" />
    </Screen>
  );
}
