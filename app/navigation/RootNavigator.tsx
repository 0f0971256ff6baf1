import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { usePalette } from '@/hooks/usePalette';
import type { RootStackParamList } from '@/models/navigation';

import { CameraScreen } from '../screens/CameraScreen';
import { EditorScreen } from '../screens/EditorScreen';
import { MemoryDetailScreen } from '../screens/MemoryDetailScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

// A card that slides up, since iOS would draw a native modal over the toasts.
const SLIDE_UP = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

export function RootNavigator() {
  const { colors, colorScheme } = usePalette();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: {
        primary: colors.accentText,
        background: colors.background,
        card: colors.surface,
        text: colors.text,
        border: colors.separator,
        notification: colors.accent,
      },
    }),
    [colors, colorScheme],
  );

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="Camera"
          component={CameraScreen}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Screen name="Editor" component={EditorScreen} options={SLIDE_UP} />
        <Stack.Screen name="MemoryDetail" component={MemoryDetailScreen} />
        <Stack.Screen name="Review" component={ReviewScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} options={SLIDE_UP} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
