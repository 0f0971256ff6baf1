import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '@/components/common';
import { themes } from '@/constants/theme';
import { PaletteContext } from '@/contexts/AppearanceContext';
import { DraftProvider } from '@/contexts/DraftContext';
import { HeadingProvider } from '@/contexts/HeadingContext';
import { RuntimeContext } from '@/contexts/RuntimeContext';
import type { PlatformServices } from '@/models/services';
import { createRuntime, startRuntime } from '@/stores/runtime';

import { CrashBoundary } from './CrashBoundary';
import { RootNavigator } from './navigation/RootNavigator';

interface AppProps extends PropsWithChildren {
  /** Read once, at mount. */
  services: PlatformServices;
}

/** The entry point provides the safe area. `children` render above the screens, in their context. */
export function App({ services, children }: AppProps) {
  const [runtime] = useState(() => createRuntime(services));
  const theme = useColorScheme() === 'dark' ? themes.dark : themes.light;
  useEffect(() => startRuntime(runtime), [runtime]);

  return (
    <GestureHandlerRootView>
      <PaletteContext value={theme}>
        <StatusBar style="auto" />
        <CrashBoundary>
          <RuntimeContext value={runtime}>
            <QueryClientProvider client={runtime.queryClient}>
              <DraftProvider>
                <HeadingProvider>
                  <RootNavigator />
                  <ToastHost />
                  {children}
                </HeadingProvider>
              </DraftProvider>
            </QueryClientProvider>
          </RuntimeContext>
        </CrashBoundary>
      </PaletteContext>
    </GestureHandlerRootView>
  );
}
