import { screen } from '@testing-library/react-native';

import {
  fillField,
  launchApp,
  pickDateTime,
  pressButton,
  pressControl,
  renderApp,
} from '../support/render-app';

let platform, repository;

beforeEach(async () => {
  ({ platform, repository } = await renderApp({ permission: 'denied' }));
  await pressButton('Settings');
});

it('changes the reminder default time', async () => {
  await pickDateTime(platform, /^Default time/, '2027-03-09T07:30');

  expect(screen.getByText('New tasks are due at 07:30')).toBeOnTheScreen();
});

it('links a denied notification permission to the phone’s settings', async () => {
  await pressButton('Notifications, Off in your phone’s settings');

  expect(platform.openSystemSettings).toHaveBeenCalled();
});

it('keeps the dark appearance across a launch', async () => {
  await pressControl('radio', 'Dark');
  screen.unmount();

  await launchApp(platform);

  expect(screen.getByRole('heading', { name: 'Today' })).toHaveStyle({
    color: '#F1F5F9',
  });
  expect(platform.setSystemColorScheme).toHaveBeenLastCalledWith('dark');
});

it('shows the app version', () => {
  expect(screen.getByText(/^Sowbook \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

describe('starter offsets', () => {
  beforeEach(() => pressButton(/^Starter offsets/));

  async function deleteFirstExample() {
    await pressButton(/^Typical indoor start/);
    await pressButton('Delete starter offset');
    await pressButton('Delete');
  }

  it('adds one', async () => {
    await pressButton('Add starter offset');
    await fillField('Name', 'Chillies');
    await fillField('Sprouts from', '12');
    await fillField('Sprouts until', '30');
    await pressButton('Save starter offset');

    expect(
      screen.getByText('Sprouts on day 12–30 · no transplant')
    ).toBeOnTheScreen();
  });

  it('edits one', async () => {
    await pressButton(/^Typical indoor start/);
    await fillField('Transplant after', '50');
    await pressButton('Save starter offset');

    expect(
      screen.getByText('Sprouts on day 5–10 · transplant on day 50')
    ).toBeOnTheScreen();
  });

  it('deletes one', async () => {
    await deleteFirstExample();

    expect(await repository.findStarterOffsets()).toHaveLength(5);
  });

  it('resets to the examples', async () => {
    await deleteFirstExample();

    await pressButton('Reset to the examples');
    await pressButton('Reset');

    expect(await repository.findStarterOffsets()).toHaveLength(6);
  });
});
