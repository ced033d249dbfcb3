import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext, usePlatform } from '@/contexts/ServicesContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useOpenServices } from '@/hooks/useOpenServices';
import { useQuery } from '@/hooks/useQuery';
import { FONT_SOURCES } from '@/theme/typography';
import type { Platform } from '@/types/platform';

import { ErrorBoundary } from './ErrorBoundary';
import { AppNavigation } from './navigation/AppNavigation';
import { DatabaseErrorScreen } from './screens/errors/DatabaseErrorScreen';

export function App({ platform }: { platform: Platform }): ReactElement {
  const [areFontsLoaded, fontError] = useFonts({
    ...FONT_SOURCES,
    ...Ionicons.font,
  });
  const opening = useOpenServices(platform);
  // The splash screen stays up until there is a screen to show.
  const canRender = areFontsLoaded || fontError !== null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ErrorBoundary platform={platform}>
            {canRender && opening.status === 'failed' && (
              <DatabaseErrorScreen
                platform={platform}
                error={opening.error}
                onRetry={opening.retry}
              />
            )}
            {canRender && opening.status === 'open' && (
              <ServicesContext value={opening.services}>
                <ThemedApp />
              </ServicesContext>
            )}
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ThemedApp(): ReactElement | null {
  const platform = usePlatform();
  const { data: appearance } = useQuery(services =>
    services.settings.getAppearance()
  );

  useEffect(() => {
    if (appearance) platform.setSystemColorScheme(appearance);
  }, [platform, appearance]);

  if (!appearance) return null;
  return (
    <ThemeProvider appearance={appearance}>
      <AppNavigation />
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
