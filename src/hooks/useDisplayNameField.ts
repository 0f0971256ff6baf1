import { useMutation } from '@tanstack/react-query';
import { displayNameSchema } from '@thenabouts/domain';
import { useState } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';

import { useSessionState } from './useAppStores';

/** The profile's display name as a form field. The caller decides when to run `mutation`. */
export function useDisplayNameField() {
  const { api, sessionStore } = useRuntime();
  const savedName = useSessionState((state) => state.profile?.displayName);
  const [editedName, setEditedName] = useState<string | null>(null);
  const mutation = useMutation({
    mutationFn: api.updateProfile,
    onSuccess: (profile) => sessionStore.getState().setProfile(profile),
  });
  const value = editedName ?? savedName ?? '';
  const { data: validName, error } = displayNameSchema.safeParse(value);

  return {
    value,
    validName,
    validationMessage: error?.issues[0]?.message ?? null,
    isChanged: validName !== savedName,
    /** Null makes the field follow the saved name again. */
    setEditedName,
    mutation,
  };
}
