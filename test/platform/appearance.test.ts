import { Appearance } from 'react-native';

import { setSystemColorScheme } from '@/platform/appearance';

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('applies %s as %s', (colorScheme, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  setSystemColorScheme(colorScheme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});
