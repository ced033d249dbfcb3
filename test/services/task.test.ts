import { addLocalDays } from '@/domain/dates';
import { openServices } from '@/services/open-services';

import { buildBatchInput, buildTaskInput } from '../support/builders';
import { createTestServices } from '../support/test-services';

const DUE_AT = '2027-03-09T09:00:00.000Z';
let services, platform, repository, notifications;

beforeEach(async () => {
  ({ services, platform, repository } = await createTestServices({
    permission: 'granted',
  }));
  notifications = platform.notifications;
});

const addTask = overrides =>
  services.tasks.createTask(buildTaskInput({ reminderOn: true, ...overrides }));
const listPendingTimes = () =>
  notifications.pending.map(reminder => reminder.dueAt);
const listOpenTimes = async () =>
  (await repository.findTasks({ isOpen: true })).map(task => task.dueAt);

describe('completing', () => {
  it('creates one next occurrence for a double tap', async () => {
    const task = await addTask({ repeatEveryDays: 3 });

    await Promise.all([
      services.tasks.completeTask(task.id),
      services.tasks.completeTask(task.id),
    ]);

    expect(await listOpenTimes()).toEqual(['2027-03-12T09:00:00.000Z']);
  });

  it.each([
    ['done', '2027-03-12T09:00:00.000Z'],
    ['tomorrow', '2027-03-10T09:00:00.000Z'],
  ])('applies a replayed "%s" action once', async (action, expectedDueAt) => {
    const task = await addTask({ repeatEveryDays: 3 });
    const response = { action, taskId: task.id, dueAt: DUE_AT };

    await services.tasks.applyReminderResponse(response);
    platform.clock.setTime('2027-03-11T08:00');
    await services.tasks.applyReminderResponse(response);

    expect(await listOpenTimes()).toEqual([expectedDueAt]);
  });

  it('counts from dueAt when late, and schedules nothing in the past', async () => {
    const task = await addTask({
      dueAt: '2027-03-04T09:00:00.000Z',
      repeatEveryDays: 1,
    });

    await services.tasks.completeTask(task.id);

    expect(await listOpenTimes()).toEqual(['2027-03-05T09:00:00.000Z']);
    expect(await services.reminders.getStatus()).toBe('granted');
    expect(notifications.pending).toEqual([]);
  });

  it('restores the repeating task and deletes its occurrence on Undo', async () => {
    const task = await addTask({ repeatEveryDays: 3 });

    await services.tasks.undoCompletion(
      await services.tasks.completeTask(task.id)
    );

    expect(await repository.findTasks()).toMatchObject([
      { id: task.id, completedAt: null, repeatEveryDays: 3 },
    ]);
  });

  it('stops repeating when reopened later', async () => {
    const task = await addTask({ repeatEveryDays: 3 });
    await services.tasks.completeTask(task.id);

    await services.tasks.reopenTask(task.id);

    expect(
      (await repository.findTasks({ isOpen: true })).map(
        item => item.repeatEveryDays
      )
    ).toEqual([null, 3]);
  });
});

it('gives a linked task the season of its batch', async () => {
  const batch = await services.batches.createBatch(buildBatchInput());
  await services.seasons.createSeason('Next');

  expect((await addTask({ batchId: batch.id })).seasonId).toBe(batch.seasonId);
});

describe('reminders', () => {
  it('stores the notification id', async () => {
    await addTask();

    expect(await repository.findTasks()).toMatchObject([
      { notificationId: notifications.scheduledIds[0] },
    ]);
  });

  it('leaves one pending after the due time is edited', async () => {
    const task = await addTask();

    await services.tasks.updateTask(task.id, {
      dueAt: '2027-03-09T18:00:00.000Z',
    });

    expect(listPendingTimes()).toEqual(['2027-03-09T18:00:00.000Z']);
  });

  it('leaves one pending after postponing', async () => {
    const task = await addTask();

    await services.tasks.postponeTask(task.id, '2027-03-12');

    expect(listPendingTimes()).toEqual(['2027-03-12T09:00:00.000Z']);
  });

  it('leaves one pending after Undo', async () => {
    const task = await addTask({ repeatEveryDays: 3 });

    await services.tasks.undoCompletion(
      await services.tasks.completeTask(task.id)
    );

    expect(listPendingTimes()).toEqual([DUE_AT]);
  });

  it('leaves none after the task is deleted', async () => {
    await services.tasks.deleteTask((await addTask()).id);

    expect(notifications.pending).toEqual([]);
  });

  it.each([
    ['completing', taskId => services.tasks.completeTask(taskId)],
    ['postponing', taskId => services.tasks.postponeTask(taskId, '2027-03-12')],
    ['deleting', taskId => services.tasks.deleteTask(taskId)],
  ])(
    'dismisses the delivered notification after %s',
    async (_description, changeTask) => {
      const task = await addTask();

      await changeTask(task.id);

      expect(notifications.dismissedTaskIds).toEqual([task.id]);
    }
  );

  it('schedules everything again at launch', async () => {
    const task = await addTask();

    await (await openServices(platform)).startup.finishLaunch();

    expect(notifications.scheduledIds).toEqual([task.id, task.id]);
  });

  it('cancels no valid reminder at launch', async () => {
    await addTask();

    await (await openServices(platform)).startup.finishLaunch();

    expect(notifications.cancelledIds).toEqual([]);
  });

  it('keeps the task and reports a scheduler error', async () => {
    notifications.scheduleError = new Error('Too many alarms');

    await addTask();

    expect(await listOpenTimes()).toEqual([DUE_AT]);
    expect(await services.reminders.getStatus()).toBe('failed');
  });

  describe('of a batch', () => {
    let batch;

    beforeEach(async () => {
      batch = await services.batches.createBatch(
        buildBatchInput({ location: 'Heat mat' })
      );
      await addTask({ batchId: batch.id });
    });

    it('leaves none after the batch is deleted', async () => {
      await services.batches.deleteBatch(batch.id);

      expect(notifications.pending).toEqual([]);
    });

    it('pauses while the batch is archived', async () => {
      await services.batches.setArchived(batch.id, true);
      const timesWhileArchived = listPendingTimes();
      await services.batches.setArchived(batch.id, false);

      expect([timesWhileArchived, listPendingTimes()]).toEqual([[], [DUE_AT]]);
    });

    it('follows a renamed batch', async () => {
      await services.batches.updateBatch(batch.id, { variety: 'Sungold' });

      expect(notifications.pending).toMatchObject([
        { title: 'Water', body: 'Sungold · Heat mat' },
      ]);
    });
  });

  describe('with 100 reminders', () => {
    let taskIds;

    beforeEach(async () => {
      taskIds = [];
      for (let day = 99; day >= 0; day -= 1)
        taskIds.unshift(
          (await addTask({ dueAt: addLocalDays(DUE_AT, day) })).id
        );
    });

    it('keeps the soonest 60 pending', () => {
      expect(notifications.pending.map(reminder => reminder.taskId)).toEqual(
        taskIds.slice(0, 60)
      );
    });

    it('adds the next when one is completed', async () => {
      await services.tasks.completeTask(taskIds[0]);

      expect(notifications.pending.map(reminder => reminder.taskId)).toEqual(
        taskIds.slice(1, 61)
      );
    });
  });
});
