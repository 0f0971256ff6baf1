import { displayNameSchema } from '@thenabouts/domain';
import { useState } from 'react';

import { getErrorMessage } from '@/services/api/apiError';

import { useSessionState } from '../useAppStores';
import { useDisplayNameMutation } from '../useDisplayNameMutation';

export type AuthorName = ReturnType<typeof useAuthorName>;

/** The profile's display name as a form field. */
export function useAuthorName() {
  const savedName = useSessionState((state) => state.profile?.displayName);
  const mutation = useDisplayNameMutation();
  const [editedName, setEditedName] = useState<string | null>(null);
  const value = editedName ?? savedName ?? '';
  const { data: name, error } = displayNameSchema.safeParse(value);

  return {
    value,
    validName: name,
    setValue: setEditedName,
    validationMessage: error?.issues[0]?.message ?? null,
    saveErrorMessage: mutation.error && name !== savedName ? getErrorMessage(mutation.error) : null,
    /** Does nothing for an invalid or unchanged name. Rejects with `ApiError`. */
    saveName: async () => {
      if (name !== undefined && name !== savedName) await mutation.mutateAsync(name);
    },
  };
}
