import { useState } from 'react';

import { getErrorMessage } from '@/services/api/apiError';

import { ConfirmDialog } from './ConfirmDialog';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface DeletionRowProps {
  label: string;
  dialog: { title: string; message: string; confirmLabel: string };
  /** The mutation that `onConfirm` starts. */
  deletion: { isPending: boolean; error: Error | null; reset: () => void };
  onConfirm: () => void;
}

/** A list row that asks before deleting, and shows the progress and any error in its dialog. */
export function DeletionRow({ label, dialog, deletion, onConfirm }: DeletionRowProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        title={label}
        titleColor="danger"
        leading={<Icon name="trash-outline" color="danger" />}
        trailing={null}
        onPress={() => {
          if (deletion.error) deletion.reset();
          setIsConfirming(true);
        }}
      />
      <ConfirmDialog
        {...dialog}
        isVisible={isConfirming}
        isDestructive
        isBusy={deletion.isPending}
        errorMessage={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={onConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
