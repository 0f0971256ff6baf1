import { TEXT_LIMITS } from '@thenabouts/domain';

import { GroupedList, PillButton, TextField } from '@/components/common';
import { useDisplayNameField } from '@/hooks/useDisplayNameField';
import { useFlashToast } from '@/hooks/useFlashToast';
import { getErrorMessage } from '@/services/api/apiError';

export function DisplayNameForm() {
  const showToast = useFlashToast();
  const { value, validName, validationMessage, isChanged, setEditedName, mutation } =
    useDisplayNameField();

  function saveName() {
    if (validName === undefined) return;
    mutation.mutate(validName, {
      onSuccess: () => {
        setEditedName((current) => (current === value ? null : current));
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
        value={value}
        errorMessage={validationMessage ?? (mutation.error && getErrorMessage(mutation.error))}
        onChangeText={setEditedName}
        onSubmitEditing={saveName}
      />
      {isChanged && (
        <PillButton
          label="Save name"
          disabled={validName === undefined}
          isBusy={mutation.isPending}
          onPress={saveName}
        />
      )}
    </GroupedList>
  );
}
