import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';

import { App } from '@/app/App';
import '@/index';

jest.mock('@/app/App', () => ({ App: jest.fn(() => null) }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual(
    '@react-native-async-storage/async-storage/jest/async-storage-mock'
  )
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-image-manipulator', () =>
  jest.requireActual('./mocks/expo-image-manipulator')
);
jest.mock('expo-notifications', () =>
  jest.requireActual('./mocks/expo-notifications')
);
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(),
  hide: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

function renderRoot() {
  const [Root] = jest.mocked(registerRootComponent).mock.lastCall!;
  render(<Root />);
  return jest.mocked(App).mock.lastCall![0].platform;
}

it('passes the version of the app configuration to App', () => {
  expect(renderRoot().appVersion).toBe('1.2.3');
});

it('keeps the splash screen until App hides it', () => {
  const platform = renderRoot();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  platform.hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

it('opens a new connection on each openRepository attempt', async () => {
  jest
    .mocked(openDatabaseAsync)
    .mockRejectedValueOnce(new Error('First attempt'))
    .mockRejectedValueOnce(new Error('Second attempt'));
  const platform = renderRoot();

  await expect(platform.openRepository()).rejects.toThrow('First attempt');
  await expect(platform.openRepository()).rejects.toThrow('Second attempt');
});
