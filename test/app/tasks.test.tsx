import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildBatchInput, buildTaskInput } from '../support/builders';
import {
  fillField,
  openBatch,
  openTab,
  pickDateTime,
  pressButton,
  pressControl,
  renderApp,
  returnToForeground,
  settleApp,
} from '../support/render-app';

/** With `batch`, the task is linked to a new batch with those fields. */
function renderWithTask({
  batch,
  permission = 'granted',
  onCreated,
  ...taskFields
} = {}) {
  return renderApp({
    permission,
    arrange: async (services, platform) => {
      const batchId = batch
        ? (await services.batches.createBatch(buildBatchInput(batch))).id
        : null;
      const task = await services.tasks.createTask(
        buildTaskInput({ batchId, ...taskFields })
      );
      onCreated?.(task, platform);
      return task;
    },
  });
}

describe('Today', () => {
  it('shows due tasks above the empty state, and their count on the tab', async () => {
    await renderWithTask();

    expect(screen.getByRole('checkbox', { name: 'Water' })).toBeOnTheScreen();
    expect(screen.getByText('No batches yet')).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name: 'Today, 1 due' })).toBeOnTheScreen();
  });

  it.each([
    ['the batch', {}, 'Tomato'],
    ['the Task Editor', undefined, 'Edit task'],
  ])(
    'opens %s from a task row',
    async (_description, batch, expectedHeading) => {
      await renderWithTask({ batch });

      await pressButton(/^Water, 09:00/);

      expect(
        screen.getByRole('heading', { name: expectedHeading })
      ).toBeOnTheScreen();
    }
  );

  it('shows the next event when nothing is due', async () => {
    await renderWithTask({
      batch: { sowDate: null },
      dueAt: '2027-03-12T09:00:00.000Z',
    });

    expect(screen.getByText('Nothing due')).toBeOnTheScreen();
    expect(screen.getByText(/Friday,? 12 March: Water/)).toBeOnTheScreen();
  });

  it('marks a missed transplant as late', async () => {
    await renderWithTask({ batch: { transplantDays: 5 } });

    expect(screen.getByText('3 days late')).toBeOnTheScreen();
  });

  it('marks a due transplant done from its row', async () => {
    const { repository } = await renderApp({
      arrange: services =>
        services.batches.createBatch(buildBatchInput({ transplantDays: 8 })),
    });

    await pressButton('Mark Tomato done');

    expect(await repository.findBatches()).toMatchObject([{ status: 'done' }]);
  });

  it('refreshes at midnight', async () => {
    const { platform } = await renderWithTask({
      dueAt: '2027-03-10T09:00:00.000Z',
    });
    expect(screen.queryByRole('checkbox')).not.toBeOnTheScreen();

    platform.clock.setTime('2027-03-10T00:00');
    await act(() => jest.advanceTimersByTimeAsync(16 * 3_600_000));

    expect(
      await screen.findByRole('checkbox', { name: 'Water' })
    ).toBeOnTheScreen();
  });
});

describe('completing', () => {
  it('creates one next occurrence for a double tap', async () => {
    const { repository } = await renderWithTask({ repeatEveryDays: 3 });
    const checkbox = screen.getByRole('checkbox', { name: 'Water' });

    fireEvent.press(checkbox);
    fireEvent.press(checkbox);
    await settleApp();

    expect(await repository.findTasks({ isOpen: true })).toMatchObject([
      { dueAt: '2027-03-12T09:00:00.000Z' },
    ]);
  });

  it('brings the task back on Undo', async () => {
    await renderWithTask();
    await pressControl('checkbox', 'Water');

    await pressButton('Undo');

    expect(screen.getByRole('checkbox', { name: 'Water' })).not.toBeChecked();
  });

  it('offers to skip the missed occurrences of a daily task five days late', async () => {
    const { platform } = await renderWithTask({
      dueAt: '2027-03-04T09:00:00.000Z',
      repeatEveryDays: 1,
      reminderOn: true,
    });
    await pressControl('checkbox', 'Water');
    expect(platform.notifications.scheduledIds).toEqual([]);

    await pressButton('Skip missed');

    expect(platform.notifications.pending).toMatchObject([
      { dueAt: '2027-03-09T09:00:00.000Z' },
    ]);
  });

  it('offers to log the observation of an observation task', async () => {
    await renderWithTask({ batch: {}, type: 'observation' });
    await pressControl('checkbox', 'Water');

    await pressButton('Log observation');

    expect(
      screen.getByRole('heading', { name: 'New observation' })
    ).toBeOnTheScreen();
  });

  it('offers Sown today for the task of a planned batch', async () => {
    const { repository } = await renderWithTask({ batch: { sowDate: null } });
    await pressControl('checkbox', 'Water');

    await pressButton('Sown today');

    expect(await repository.findBatches()).toMatchObject([
      { sowDate: '2027-03-09' },
    ]);
  });

  it('moves the task to the batch’s timeline, from where it reopens', async () => {
    await renderWithTask({ batch: {} });
    await openBatch('Tomato');
    await pressControl('checkbox', 'Water');

    await pressButton('Water, Done at 08:00');
    await pressButton('Reopen');

    expect(screen.getByRole('checkbox', { name: 'Water' })).not.toBeChecked();
  });

  it('postpones to a chosen date, keeping the time', async () => {
    const { platform, repository } = await renderWithTask();

    await pressButton('Postpone Water');
    await pickDateTime(platform, 'Choose a date', '2027-04-02T15:00');

    expect(await repository.findTasks()).toMatchObject([
      { dueAt: '2027-04-02T08:00:00.000Z' },
    ]);
  });
});

describe('Tasks tab', () => {
  it('lists an upcoming repeat on its day of the expanded month', async () => {
    await renderWithTask({ repeatEveryDays: 7 });
    await openTab('Tasks');

    await pressButton(/show the whole month/);
    await pressButton(/ 23 March, Repeat$/);

    expect(screen.getByText('09:00 · Upcoming repeat')).toBeOnTheScreen();
  });

  it('marks the transplant date in the next month', async () => {
    await renderWithTask({ batch: {} });
    await openTab('Tasks');

    await pressButton('Next month');

    expect(
      screen.getByRole('button', { name: / 12 April, Transplant$/ })
    ).toBeOnTheScreen();
  });

  it.each([
    [0, 'S'],
    [1, 'M'],
  ])(
    'starts the week on firstWeekday=%i',
    async (firstWeekday, expectedLetter) => {
      await renderApp({
        arrange: (_services, platform) =>
          void (platform.locale.firstWeekday = firstWeekday),
      });
      await openTab('Tasks');

      await pressButton(/show the whole month/);

      expect(
        screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true })[0]
      ).toHaveTextContent(expectedLetter);
    }
  );

  it('groups all open tasks by due date', async () => {
    await renderApp({
      arrange: async services => {
        for (const day of ['20', '08', '12', '10', '09']) {
          await services.tasks.createTask(
            buildTaskInput({ dueAt: `2027-03-${day}T09:00:00.000Z` })
          );
        }
      },
    });
    await openTab('Tasks');

    await pressControl('radio', 'All open');

    expect(
      screen.getAllByRole('heading').map(heading => heading.props.children)
    ).toEqual(['Tasks', 'Overdue', 'Today', 'Tomorrow', 'This week', 'Later']);
  });
});

describe('Task Editor', () => {
  it('saves a suggestion with a searched batch, at the default time of the selected day', async () => {
    const { repository, arranged: kale } = await renderApp({
      arrange: async services => {
        await services.settings.setReminderDefaultTime('07:30');
        await services.batches.createBatch(buildBatchInput());
        return services.batches.createBatch(
          buildBatchInput({ variety: 'Kale' })
        );
      },
    });
    await openTab('Tasks');
    await pressButton(/ 15 March/);
    await pressButton('Add task');

    await pressButton('Check for sprouts');
    await pressButton('Batch: No batch');
    await fillField('Search batches', 'kal');
    await pressButton(/^Kale/);
    await pressButton('Save task');

    expect(await repository.findTasks()).toMatchObject([
      {
        title: 'Check for sprouts',
        type: 'observation',
        batchId: kale.id,
        dueAt: '2027-03-15T07:30:00.000Z',
      },
    ]);
  });

  it('keeps a postponement made from a notification while it is open', async () => {
    const { platform, repository, arranged: task } = await renderWithTask();
    await pressButton(/^Water, 09:00/);
    await fillField('Title', 'Water well');
    await act(async () =>
      platform.notifications.emitResponse({
        action: 'tomorrow',
        taskId: task.id,
        dueAt: task.dueAt,
      })
    );

    await pressButton('Save task');

    expect(await repository.findTasks()).toMatchObject([
      { title: 'Water well', dueAt: '2027-03-10T09:00:00.000Z' },
    ]);
  });

  it('deletes a task after a confirmation', async () => {
    const { repository } = await renderWithTask();
    await pressButton(/^Water, 09:00/);

    await pressButton('Delete task');
    await pressButton('Delete');

    expect(await repository.findTasks()).toEqual([]);
  });
});

describe('reminders', () => {
  it('are scheduled on return after permission is granted in the phone’s settings', async () => {
    const { platform } = await renderWithTask({
      permission: 'denied',
      reminderOn: true,
    });
    await openTab('Tasks');
    await pressButton('Open settings');
    expect(platform.openSystemSettings).toHaveBeenCalled();

    platform.notifications.permission = 'granted';
    await returnToForeground();

    expect(platform.notifications.pending).toHaveLength(1);
    expect(
      screen.queryByText('Reminders are off in system settings')
    ).not.toBeOnTheScreen();
  });

  it('keep the task and tell the user after a scheduler error', async () => {
    const { platform, repository } = await renderWithTask();
    platform.notifications.scheduleError = new Error('Too many alarms');
    await pressButton(/^Water, 09:00/);

    await pressControl('switch', 'Reminder');
    await pressButton('Save task');

    expect(
      screen.getByText('Task saved. Some reminders couldn’t be set')
    ).toBeOnTheScreen();
    expect(await repository.findTasks()).toMatchObject([{ reminderOn: true }]);
  });

  it.each([
    ['the batch', {}, 'Tomato'],
    ['the task', undefined, 'Edit task'],
  ])(
    'open %s from a cold start',
    async (_description, batch, expectedHeading) => {
      await renderWithTask({
        batch,
        onCreated: ({ id, dueAt }, platform) => {
          platform.notifications.launchResponse = {
            action: 'open',
            taskId: id,
            dueAt,
          };
        },
      });

      expect(
        await screen.findByRole('heading', { name: expectedHeading })
      ).toBeOnTheScreen();
    }
  );

  it.each([
    ['done', '2027-03-12T09:00:00.000Z'],
    ['tomorrow', '2027-03-10T09:00:00.000Z'],
  ])('apply a replayed "%s" button once', async (action, expectedDueAt) => {
    const {
      platform,
      repository,
      arranged: task,
    } = await renderWithTask({ repeatEveryDays: 3 });
    const response = { action, taskId: task.id, dueAt: task.dueAt };

    await act(async () =>
      [response, response].forEach(item =>
        platform.notifications.emitResponse(item)
      )
    );
    await settleApp();

    expect(await repository.findTasks({ isOpen: true })).toMatchObject([
      { dueAt: expectedDueAt },
    ]);
  });
});
