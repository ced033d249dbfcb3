import { Appearance } from 'react-native';

export function setSystemColorScheme(
  colorScheme: 'light' | 'dark' | 'system'
): void {
  Appearance.setColorScheme(
    colorScheme === 'system' ? 'unspecified' : colorScheme
  );
}
