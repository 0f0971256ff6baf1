import { LargeTitle, Screen } from '@/components/common';

export function MyMemoriesScreen() {
  return (
    <Screen>
      <LargeTitle title="MyMemories" />
    </Screen>
  );
}
