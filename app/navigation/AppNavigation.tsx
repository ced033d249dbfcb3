import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { OverlayProvider } from '@/contexts/OverlayContext';
import { useColorScheme } from '@/contexts/ThemeContext';
import { ToastProvider } from '@/contexts/ToastContext';
import { useLaunch } from '@/hooks/useLaunch';
import { usePeriodicRefresh } from '@/hooks/usePeriodicRefresh';
import { useReminderResponses } from '@/hooks/useReminderResponses';
import { COLORS, type Colors, type ColorScheme } from '@/theme/colors';

import { StackNavigator } from './StackNavigator';

function createNavigationTheme(
  baseTheme: Theme,
  { background }: Colors
): Theme {
  return { ...baseTheme, colors: { ...baseTheme.colors, background } };
}

const NAVIGATION_THEMES: Record<ColorScheme, Theme> = {
  light: createNavigationTheme(DefaultTheme, COLORS.light),
  dark: createNavigationTheme(DarkTheme, COLORS.dark),
};

export function AppNavigation(): ReactElement {
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={NAVIGATION_THEMES[useColorScheme()]}
      onReady={() => setIsReady(true)}
    >
      <ToastProvider>
        <OverlayProvider>
          <StackNavigator />
          {isReady && <AppEffects />}
        </OverlayProvider>
      </ToastProvider>
    </NavigationContainer>
  );
}

/** App-wide effects that may navigate, and so wait for the navigator. */
function AppEffects(): null {
  useLaunch();
  usePeriodicRefresh();
  useReminderResponses();
  return null;
}
