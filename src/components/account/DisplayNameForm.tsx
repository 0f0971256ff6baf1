import { displayNameSchema, TEXT_LIMITS, type Profile } from '@thenabouts/domain';
import { useState } from 'react';

import { GroupedList, PillButton, TextField } from '@/components/common';
import { useDisplayNameMutation } from '@/hooks/useDisplayNameMutation';
import { useFlashToast } from '@/hooks/useFlashToast';
import { getErrorMessage } from '@/services/api/apiError';

export function DisplayNameForm({ profile }: { profile: Profile }) {
  const showToast = useFlashToast();
  const mutation = useDisplayNameMutation();
  const [editedName, setEditedName] = useState<string | null>(null);
  const name = editedName ?? profile.displayName;
  const parsedName = displayNameSchema.safeParse(name);

  function saveName() {
    if (!parsedName.success) return;
    mutation.mutate(parsedName.data, {
      onSuccess: () => {
        setEditedName((current) => (current === name ? null : current));
        showToast('Name saved', 'success');
      },
    });
  }

  return (
    <GroupedList isPadded>
      <TextField
        label="Display name"
        hint="Shown with the memories you submit next."
        autoComplete="name"
        enterKeyHint="done"
        lengthLimit={TEXT_LIMITS.displayName.max}
        value={name}
        errorMessage={
          parsedName.error?.issues[0]?.message ??
          (mutation.error && getErrorMessage(mutation.error))
        }
        onChangeText={setEditedName}
        onSubmitEditing={saveName}
      />
      {parsedName.data !== profile.displayName && (
        <PillButton
          label="Save name"
          disabled={!parsedName.success}
          isBusy={mutation.isPending}
          onPress={saveName}
        />
      )}
    </GroupedList>
  );
}
