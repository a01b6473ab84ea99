import { QueryClientProvider } from '@tanstack/react-query';
import { loadAsync as loadFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary, ToastHost } from '@/components';
import { isRtlLanguage } from '@/i18n';
import { RelativeDateUpdater } from '@/i18n/RelativeDateUpdater';
import { RootNavigator } from '@/navigation/RootNavigator';
import { installAdapters } from '@/services/adapters';
import { restorePreferences, usePreferences } from '@/services/preferences';
import { queryClient } from '@/services/queryClient';
import { restoreSession } from '@/services/session';
import { FONT_ASSETS, ThemeProvider } from '@/theme';

SplashScreen.preventAutoHideAsync();

/** @param {{ adapters: object }} props The entry point's implementations of the native modules. */
export function App({ adapters }) {
  const [isReady, setIsReady] = useState(false);
  const themeName = usePreferences((preferences) => preferences.theme);
  const language = usePreferences((preferences) => preferences.language);

  useEffect(() => {
    installAdapters(adapters);
    // A step that fails leaves its default: system fonts, the phone's language, or signed out.
    Promise.allSettled([loadFonts(FONT_ASSETS), restorePreferences(), restoreSession()]).then(
      () => {
        setIsReady(true);
        SplashScreen.hide();
      },
    );
  }, [adapters]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider themeName={themeName} isRtl={isRtlLanguage(language)}>
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
              <ToastHost />
              <RelativeDateUpdater />
            </ThemeProvider>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
