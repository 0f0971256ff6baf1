import { LargeTitle, Screen } from '@/components/common';

export function AccountScreen() {
  return (
    <Screen>
      <LargeTitle title="Account" />
    </Screen>
  );
}
