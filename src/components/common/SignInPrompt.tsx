import { useNavigation } from '@react-navigation/native';

import { useSessionState } from '@/hooks/useAppStores';

import type { IconName } from './Icon';
import { LoadingView, StateView } from './StateView';

interface SignInPromptProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Replaces content that needs a profile. Signing in returns to the same screen. */
export function SignInPrompt(props: SignInPromptProps) {
  const navigation = useNavigation();
  const isRestoring = useSessionState((state) => state.isRestoring);
  if (isRestoring) return <LoadingView />;
  return (
    <StateView
      {...props}
      action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
