import { StatusBar } from 'expo-status-bar';
import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  StyleSheet,
  useColorScheme as useSystemColorScheme,
} from 'react-native';

import type { Appearance } from '@/services/device-state';
import { COLORS, type Colors, type ColorScheme } from '@/theme/colors';

const ColorSchemeContext = createContext<ColorScheme>('light');

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({
  appearance,
  children,
}: ThemeProviderProps): ReactElement {
  const systemColorScheme =
    useSystemColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}

export function useColorScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function useColors(): Colors {
  return COLORS[useColorScheme()];
}

/** Builds a style sheet for each colour scheme, and returns the hook that selects one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(createStyles(COLORS.light)),
    dark: StyleSheet.create(createStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[useColorScheme()];
  };
}
