import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { themes } from '@/constants/theme';

void SplashScreen.preventAutoHideAsync();
SplashScreen.setOptions({ fade: true, duration: 250 });

/** Provides the safe area, and keeps the splash screen up until the icon font has loaded. */
export function NativeRoot({ children }: PropsWithChildren) {
  const { background } = themes[useColorScheme() === 'dark' ? 'dark' : 'light'].colors;
  const [isFontLoaded, fontError] = useFonts(Ionicons.font);

  useEffect(() => {
    if (isFontLoaded || fontError) SplashScreen.hide();
  }, [isFontLoaded, fontError]);
  // The root view shows behind the keyboard and during screen transitions.
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>;
}
