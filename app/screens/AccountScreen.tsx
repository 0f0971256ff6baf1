import { Fragment } from 'react';

import { AccountActions } from '@/components/account/AccountActions';
import { Credits } from '@/components/account/Credits';
import { DisplayNameForm } from '@/components/account/DisplayNameForm';
import { GroupedList, LargeTitle, Screen, ScreenContent, SignInPrompt } from '@/components/common';
import { useSessionState } from '@/hooks/useAppStores';

export function AccountScreen() {
  const profile = useSessionState((state) => state.profile);
  return (
    <Screen testID="account-screen">
      <LargeTitle title="Account" />
      <ScreenContent>
        {profile ? (
          <Fragment key={profile.id}>
            <DisplayNameForm />
            <AccountActions profile={profile} />
          </Fragment>
        ) : (
          <GroupedList>
            <SignInPrompt
              icon="person-outline"
              title="You’re visiting"
              message="Exploring needs no account. Sign in when you have a memory to share."
            />
          </GroupedList>
        )}
        <Credits />
      </ScreenContent>
    </Screen>
  );
}
