import { screen } from '@testing-library/react-native';

import { NewerDatabaseError } from '@/types/errors';

import { PHOTO_BYTES } from '../fakes/fake-pickers';
import {
  launchApp,
  openTab,
  pressButton,
  renderApp,
} from '../support/render-app';
import { createTestPlatform } from '../support/test-services';

describe('a database that fails to open', () => {
  async function launchWithOpenError(error) {
    const platform = createTestPlatform();
    await platform.files.writeFile('photos/a.jpg', PHOTO_BYTES);
    jest.spyOn(platform, 'openRepository').mockRejectedValueOnce(error);
    await launchApp(platform);
    return platform;
  }

  it('shows an error screen and deletes no photo', async () => {
    const platform = await launchWithOpenError(new Error('disk I/O error'));

    expect(screen.getByText('Can’t open your records')).toBeOnTheScreen();
    expect(await platform.files.listFiles('photos')).toEqual(['photos/a.jpg']);
  });

  it('opens on Retry', async () => {
    await launchWithOpenError(new Error('database is locked'));

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  });

  it('asks for an update when it is from a newer release', async () => {
    await launchWithOpenError(new NewerDatabaseError());

    expect(screen.getByText(/Update Sowbook/)).toBeOnTheScreen();
  });
});

it('shows a failed load, and loads on Try again', async () => {
  const { repository } = await renderApp();
  jest
    .spyOn(repository, 'findBatches')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await openTab('Batches');
  expect(screen.getByText('Couldn’t load this')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByText('Nothing sown this season')).toBeOnTheScreen();
});

it('recovers from a render error through the error boundary', async () => {
  const { platform } = await renderApp();
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => undefined);
  const { languageTag } = platform.locale;
  platform.locale.languageTag = 'not a locale';
  await openTab('Seasons');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  consoleError.mockRestore();

  platform.locale.languageTag = languageTag;
  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});
