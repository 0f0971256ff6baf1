import type { Profile } from '@thenabouts/domain';
import { useState } from 'react';

import { ConfirmDialog, GroupedList, Icon, ListRow } from '@/components/common';
import { useAccountActions } from '@/hooks/account/useAccountActions';
import { getErrorMessage } from '@/services/api/apiError';

export function AccountActions({ profile }: { profile: Profile }) {
  const { signOut, deletion } = useAccountActions();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <GroupedList footnote={`Signed in as ${profile.email}`}>
        <ListRow
          title="Sign out"
          leading={<Icon name="log-out-outline" />}
          trailing={null}
          onPress={signOut}
        />
        <ListRow
          title="Delete account"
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
        isDestructive
        title="Delete your account?"
        message="All your memories, with their photos, recordings and videos, will be deleted too. This can’t be undone."
        confirmLabel="Delete everything"
        isBusy={deletion.isPending}
        errorMessage={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={() => deletion.mutate(profile.id)}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
