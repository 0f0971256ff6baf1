import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ConfirmDialog, GroupedList, Icon, ListRow } from '@/components/common';
import { useDraftService } from '@/hooks/editor/useDraftState';
import { useReturnToMyMemories } from '@/hooks/editor/useReturnToMyMemories';
import { getErrorMessage } from '@/services/api/apiError';

export function DeleteMemoryRow({ memoryId }: { memoryId: string }) {
  const draftService = useDraftService();
  const returnToMyMemories = useReturnToMyMemories();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => draftService.deleteMemory(memoryId),
    onSuccess: () => returnToMyMemories('Memory deleted'),
  });

  return (
    <>
      <GroupedList>
        <ListRow
          title="Delete memory"
          titleColor="danger"
          leading={<Icon name="trash-outline" color="danger" />}
          trailing={null}
          onPress={() => {
            deletion.reset();
            setIsConfirming(true);
          }}
        />
      </GroupedList>
      <ConfirmDialog
        isVisible={isConfirming}
        title="Delete this memory?"
        message="Its story, photos, videos and recordings will be deleted too. This can’t be undone."
        confirmLabel="Delete"
        isDestructive
        isBusy={deletion.isPending}
        errorMessage={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
