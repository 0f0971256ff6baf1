import { ErrorView, LoadingView, Screen, ScreenHeader } from '@/components/common';
import { MemoryDetails } from '@/components/editor/MemoryDetails';
import { MemoryUnavailable } from '@/components/editor/MemoryUnavailable';
import { useOwnMemories } from '@/hooks/editor/useOwnMemories';
import type { RootScreenProps } from '@/models/navigation';

function MemoryDetailContent({ memoryId }: { memoryId: string }) {
  const { memories, isListMissing, error, refetch } = useOwnMemories();
  const draft = memories.find(({ id }) => id === memoryId);
  if (draft) return <MemoryDetails draft={draft} />;
  if (!isListMissing) return <MemoryUnavailable />;
  if (!error) return <LoadingView />;
  return <ErrorView title="This memory didn’t load" error={error} onRetry={refetch} />;
}

export function MemoryDetailScreen({ navigation, route }: RootScreenProps<'MemoryDetail'>) {
  return (
    <Screen testID="memory-detail-screen">
      <ScreenHeader title="Your memory" dismissKind="back" onDismiss={() => navigation.goBack()} />
      <MemoryDetailContent memoryId={route.params.memoryId} />
    </Screen>
  );
}
