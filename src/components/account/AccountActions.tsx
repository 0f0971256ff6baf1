import type { Profile } from '@thenabouts/domain';

import { DeletionRow, GroupedList, Icon, ListRow } from '@/components/common';
import { useAccountActions } from '@/hooks/account/useAccountActions';

export function AccountActions({ profile }: { profile: Profile }) {
  const { signOut, deletion } = useAccountActions();

  return (
    <GroupedList footnote={`Signed in as ${profile.email}`}>
      <ListRow
        title="Sign out"
        leading={<Icon name="log-out-outline" />}
        trailing={null}
        onPress={signOut}
      />
      <DeletionRow
        label="Delete account"
        dialog={{
          title: 'Delete your account?',
          message:
            'All your memories, with their photos, recordings and videos, will be deleted too. This can’t be undone.',
          confirmLabel: 'Delete everything',
        }}
        deletion={deletion}
        onConfirm={() => deletion.mutate(profile.id)}
      />
    </GroupedList>
  );
}
