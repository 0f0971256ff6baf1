import { formatSignInCode, SIGN_IN_CODE_LIFETIME_MINUTES } from '@thenabouts/domain';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CodeForm } from '@/components/account/CodeForm';
import { EmailForm } from '@/components/account/EmailForm';
import {
  GroupedList,
  PillButton,
  Screen,
  ScreenContent,
  ScreenHeader,
  StateView,
} from '@/components/common';
import { space } from '@/constants/theme';
import { useSignIn } from '@/hooks/account/useSignIn';
import { useSessionState } from '@/hooks/useAppStores';
import type { RootScreenProps } from '@/models/navigation';

/** Asks for the address while `params.code` is undefined, and for the code otherwise. */
export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>) {
  const { code, nextScreen } = route.params ?? {};
  const expiredEmail = useSessionState((state) => state.expiredEmail);
  const [email, setEmail] = useState(expiredEmail ?? '');
  const { linkRequest, verification } = useSignIn();
  const { mutate: verifyCode, reset: resetVerification, isSuccess: isSignedIn } = verification;
  const showCodeForm = () => navigation.setParams({ code: '' });

  useEffect(() => {
    if (code) verifyCode(code);
    else resetVerification();
  }, [code, verifyCode, resetVerification]);

  useEffect(() => {
    if (!isSignedIn) return;
    if (nextScreen) navigation.replace(nextScreen, {});
    else navigation.goBack();
  }, [isSignedIn, navigation, nextScreen]);

  return (
    <Screen testID="sign-in-screen">
      <ScreenHeader title="Sign in" dismissKind="close" onDismiss={() => navigation.goBack()} />
      <ScreenContent contentContainerStyle={styles.content}>
        {code === undefined ? (
          <>
            <StateView
              isCompact
              icon="mail-outline"
              title={expiredEmail ? 'Please sign in again' : 'No password needed'}
              message={
                expiredEmail
                  ? 'Your session has ended. Everything you wrote is safe on this phone.'
                  : 'We’ll e-mail you a link that signs you in. Visitors never see your address.'
              }
            />
            <GroupedList isPadded>
              <EmailForm
                email={email}
                isSending={linkRequest.isPending}
                error={linkRequest.error}
                onChangeEmail={setEmail}
                onSend={(address) => linkRequest.mutate(address, { onSuccess: showCodeForm })}
              />
            </GroupedList>
            <PillButton variant="plain" label="I already have a code" onPress={showCodeForm} />
          </>
        ) : (
          <>
            <StateView
              isCompact
              icon="mail-open-outline"
              title="Check your e-mail"
              message={`Open the link that we sent to ${linkRequest.variables ?? 'you'}. It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
            />
            <GroupedList isPadded>
              <CodeForm
                key={code}
                initialCode={formatSignInCode(code)}
                isVerifying={verification.isPending}
                error={verification.error}
                onVerify={verifyCode}
              />
            </GroupedList>
            <PillButton
              variant="plain"
              label="Send a new link"
              onPress={() => navigation.setParams({ code: undefined })}
            />
          </>
        )}
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 0, gap: space.sm } });
