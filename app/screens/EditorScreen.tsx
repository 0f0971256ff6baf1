import { LargeTitle, Screen } from '@/components/common';

export function EditorScreen() {
  return (
    <Screen>
      <LargeTitle title="Editor" />
    </Screen>
  );
}
