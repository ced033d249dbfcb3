import { screen } from '@testing-library/react-native';

import {
  buildBatchInput,
  buildObservationInput,
  buildTaskInput,
} from '../support/builders';
import {
  fillField,
  openBatch,
  openTab,
  pickDateTime,
  pressButton,
  pressControl,
  renderApp,
} from '../support/render-app';
import { setTimeZone } from '../support/time-zone';

it('check 1: a fresh install shows the empty state and has one active season', async () => {
  const { repository } = await renderApp();

  expect(screen.getByText('No batches yet')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Add your first batch' })
  ).toBeOnTheScreen();
  expect(await repository.findSeasons()).toMatchObject([
    { name: '2027', isActive: true },
  ]);
});

it.each(['America/Los_Angeles', 'UTC', 'Pacific/Kiritimati'])(
  'check 2: a batch with a starter offset shows its dates in %s',
  async timeZone => {
    setTimeZone(timeZone);
    const { platform } = await renderApp({ now: '2027-03-02T23:30' });

    await pressButton('Add your first batch');
    await fillField('Variety', 'Tomato');
    await fillField('Number of seeds', '20');
    await pickDateTime(platform, /^Sow date/, '2027-03-01T00:00');
    await pressButton(/^Use starter offsets/);
    await pressButton(/Sprouts on day 5–10 · transplant on day 42/);
    await pressButton('Save batch');

    expect(screen.getByLabelText('Window, 6–11 Mar')).toBeOnTheScreen();
    expect(screen.getByLabelText('Transplant, 12 Apr')).toBeOnTheScreen();
    expect(screen.getByLabelText('Status: Sown')).toBeOnTheScreen();
  }
);

it('check 3: observations of 8 and 15 give 75% and the germinating status', async () => {
  const { platform } = await renderApp({
    arrange: services => services.batches.createBatch(buildBatchInput()),
  });
  await openBatch('Tomato');

  for (const [date, count] of [
    ['2027-03-07', '8'],
    ['2027-03-09', '15'],
  ]) {
    await pressButton('Add observation');
    await pickDateTime(platform, /^Date/, `${date}T12:00`);
    await fillField('Sprouted count', count);
    await pressButton('Save observation');
  }

  expect(screen.getByText('75%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Status: Germinating')).toBeOnTheScreen();
});

it('check 4: a quantity below the highest count is refused with that count', async () => {
  const { repository } = await renderApp({
    arrange: async services => {
      const batch = await services.batches.createBatch(buildBatchInput());
      await services.observations.createObservation(
        batch.id,
        buildObservationInput({ sproutedCount: 15 })
      );
    },
  });
  await openBatch('Tomato');
  await pressButton('Batch options');
  await pressButton('Edit');

  await fillField('Number of seeds', '10');
  await pressButton('Save batch');

  expect(
    screen.getByText(
      'You’ve already counted 15 sprouts, so enter 15 seeds or more.'
    )
  ).toBeOnTheScreen();
  expect(await repository.findBatches()).toMatchObject([{ seedQuantity: 20 }]);
});

it('check 5: a denied permission saves the task, warns and schedules nothing', async () => {
  const { platform, repository } = await renderApp();
  platform.notifications.promptResult = 'denied';
  await openTab('Tasks');

  await pressButton('Add task');
  await fillField('Title', 'Water');
  await pressControl('switch', 'Reminder');
  await pressButton('Save task');

  expect(platform.notifications.promptCount).toBe(1);
  expect(await repository.findTasks()).toMatchObject([
    { title: 'Water', reminderOn: true, notificationId: null },
  ]);
  expect(
    screen.getByText('Reminders are off in system settings')
  ).toBeOnTheScreen();
  expect(platform.notifications.pending).toEqual([]);
});

it('check 6: completing a 3-day task opens the next and cancels the old notification', async () => {
  const { platform, repository } = await renderApp({ permission: 'granted' });
  await openTab('Tasks');
  await pressButton('Add task');
  await fillField('Title', 'Water');
  await pressControl('radio', 'Every N days');
  await fillField('Repeat every', '3');
  await pressControl('switch', 'Reminder');
  await pressButton('Save task');
  const [{ notificationId }] = await repository.findTasks();

  await pressControl('checkbox', 'Water');

  expect(await repository.findTasks({ isOpen: true })).toMatchObject([
    { dueAt: '2027-03-12T09:00:00.000Z' },
  ]);
  expect(platform.notifications.cancelledIds).toEqual([notificationId]);
  expect(platform.notifications.pending).toMatchObject([
    { dueAt: '2027-03-12T09:00:00.000Z' },
  ]);
});

it('check 7: searching "tom" lists only Tomato', async () => {
  await renderApp({
    arrange: async services => {
      await services.batches.createBatch(buildBatchInput({ variety: 'Basil' }));
      await services.batches.createBatch(
        buildBatchInput({ variety: 'Tomato' })
      );
    },
  });
  await openTab('Batches');

  await fillField('Search batches', 'tom');

  expect(screen.getByText('Tomato')).toBeOnTheScreen();
  expect(screen.queryByText('Basil')).not.toBeOnTheScreen();
});

it('check 8: archiving starts a new season, cancels reminders and opens read-only', async () => {
  const { platform, repository } = await renderApp({
    permission: 'granted',
    arrange: async services => {
      const batch = await services.batches.createBatch(buildBatchInput());
      await services.observations.createObservation(
        batch.id,
        buildObservationInput()
      );
      await services.tasks.createTask(
        buildTaskInput({ batchId: batch.id, reminderOn: true })
      );
    },
  });
  expect(platform.notifications.pending).toHaveLength(1);
  await openTab('Seasons');

  await pressButton('Options for 2027');
  await pressButton('Archive');
  await pressButton('Archive season');
  await pressButton(/^2027, Archived/);

  expect(await repository.findSeasons()).toMatchObject([
    { name: '2027', isActive: false, archivedAt: '2027-03-09' },
    { name: '2027 (2)', isActive: true },
  ]);
  expect(platform.notifications.pending).toEqual([]);
  expect(screen.getByText('Archived 9 March · read-only')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Timeline' })).toBeChecked();
  expect(screen.getByText('20 seeds sown')).toBeOnTheScreen();
  expect(screen.getByText('8 sprouted')).toBeOnTheScreen();
  expect(screen.getByText('Water')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();
});

it.each([
  [
    'Help',
    /no plant database and no weather forecasts/,
    /depends on your phone’s notification settings/,
  ],
  ['Legal', /makes no network request/, /OTHER DEALINGS IN THE FONT SOFTWARE/],
])(
  'check 11: %s renders without a network',
  async (pageName, firstText, laterText) => {
    await renderApp();

    await pressButton('Settings');
    await pressButton(pageName);

    expect(screen.getByText(firstText)).toBeOnTheScreen();
    expect(screen.getByText(laterText)).toBeOnTheScreen();
  }
);
