import { LargeTitle, Screen } from '@/components/common';

export function SignInScreen() {
  return (
    <Screen>
      <LargeTitle title="SignIn" />
    </Screen>
  );
}
