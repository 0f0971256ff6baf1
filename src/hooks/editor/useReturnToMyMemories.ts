import { StackActions, useNavigation } from '@react-navigation/native';

import { useRuntime } from '@/contexts/RuntimeContext';

import { useFlashToast } from '../useFlashToast';

/** Returns a function that confirms a finished action and shows its result in My memories. */
export function useReturnToMyMemories() {
  const navigation = useNavigation();
  const { haptics } = useRuntime().services;
  const showToast = useFlashToast();

  return (confirmation: string | null) => {
    // A slow request can finish after the user has gone elsewhere.
    if (navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo('Tabs', { screen: 'MyMemories' }));
    }
    if (!confirmation) return;
    haptics.playFeedback('success');
    showToast(confirmation, 'success');
  };
}
