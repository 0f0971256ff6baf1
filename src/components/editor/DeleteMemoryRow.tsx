import { useMutation } from '@tanstack/react-query';

import { DeletionRow, GroupedList } from '@/components/common';
import { useDraftService } from '@/hooks/editor/useDraftState';
import { useReturnToMyMemories } from '@/hooks/editor/useReturnToMyMemories';

export function DeleteMemoryRow({ memoryId }: { memoryId: string }) {
  const draftService = useDraftService();
  const returnToMyMemories = useReturnToMyMemories();
  const deletion = useMutation({
    mutationFn: () => draftService.deleteMemory(memoryId),
    onSuccess: () => returnToMyMemories('Memory deleted'),
  });

  return (
    <GroupedList>
      <DeletionRow
        label="Delete memory"
        dialog={{
          title: 'Delete this memory?',
          message:
            'Its story, photos, videos and recordings will be deleted too. This can’t be undone.',
          confirmLabel: 'Delete',
        }}
        deletion={deletion}
        onConfirm={() => deletion.mutate()}
      />
    </GroupedList>
  );
}
