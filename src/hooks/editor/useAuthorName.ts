import { getErrorMessage } from '@/services/api/apiError';

import { useDisplayNameField } from '../useDisplayNameField';

export type AuthorName = ReturnType<typeof useAuthorName>;

/** The display name in the editor, which saves it as a step of other actions. */
export function useAuthorName() {
  const { value, validName, validationMessage, isChanged, setEditedName, mutation } =
    useDisplayNameField();

  return {
    value,
    validName,
    setValue: setEditedName,
    validationMessage,
    saveErrorMessage: mutation.error && isChanged ? getErrorMessage(mutation.error) : null,
    /** Does nothing for an invalid or unchanged name. Rejects with `ApiError`. */
    saveName: async () => {
      if (validName !== undefined && isChanged) await mutation.mutateAsync(validName);
    },
  };
}
