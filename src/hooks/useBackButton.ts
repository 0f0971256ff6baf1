import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled` and the screen has focus, Android's back button calls `onBack` and no more. */
export function useBackButton(isEnabled: boolean, onBack: () => void): void {
  const isScreenFocused = useIsFocused();

  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled || !isScreenFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isScreenFocused, onBack]);
}
