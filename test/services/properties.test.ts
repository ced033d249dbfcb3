import * as fc from 'fast-check';

import { addDays } from '@/domain/dates';
import { RuleError } from '@/services/errors';

import { buildBatchInput, buildTaskInput } from '../support/builders';
import {
  createSqlRepository,
  createTestServices,
} from '../support/test-services';

const HOUR_MS = 3_600_000;

/** Each takes the test environment and a random number. */
const SEASON_OPERATIONS = [
  ({ services }, value) => services.seasons.createSeason(`Season ${value % 8}`),
  ({ services, season }) => services.seasons.activateSeason(season.id),
  ({ services, season }) => services.seasons.archiveSeason(season.id),
  ({ services, season }) => services.seasons.restoreSeason(season.id),
];

function createTask({ services, batch, now }, value) {
  return services.tasks.createTask(
    buildTaskInput({
      batchId: value % 2 ? (batch?.id ?? null) : null,
      dueAt: new Date(now + ((value % 200) - 20) * HOUR_MS).toISOString(),
      repeatEveryDays: value % 3 || null,
      reminderOn: value % 5 > 0,
    })
  );
}

const TASK_OPERATIONS = [
  createTask,
  createTask,
  createTask,
  ({ services }) => services.batches.createBatch(buildBatchInput()),
  ({ services, batch }) =>
    batch && services.batches.setArchived(batch.id, !batch.archived),
  ({ services, batch }) => batch && services.batches.deleteBatch(batch.id),
  ({ services, batch }) =>
    batch && services.batches.markDone(batch.id, { deleteOpenTasks: true }),
  ({ services, task }) => task && services.tasks.completeTask(task.id),
  ({ services, task }) =>
    task &&
    services.tasks
      .completeTask(task.id)
      .then(result => result && services.tasks.undoCompletion(result)),
  ({ services, task }) => task && services.tasks.reopenTask(task.id),
  ({ services, task }) => task && services.tasks.deleteTask(task.id),
  ({ services, task }) => task && services.tasks.skipMissedOccurrences(task.id),
  ({ services, task }) =>
    task &&
    services.tasks.updateTask(task.id, { reminderOn: !task.reminderOn }),
  ({ services, task }, value) =>
    task &&
    services.tasks.postponeTask(
      task.id,
      addDays(services.context.getToday(), value % 5)
    ),
  ({ services, platform, now }, value) => {
    platform.clock.setTime(now + (value % 48) * HOUR_MS);
    return services.reminders.reconcileReminders();
  },
  ...SEASON_OPERATIONS,
];

/** Runs seeded random sequences of `operations` on real SQL, with `checkInvariant` after each step. */
function checkSequences(operations, checkInvariant) {
  const steps = fc.array(fc.tuple(fc.nat(operations.length - 1), fc.nat()), {
    maxLength: 50,
    size: 'max',
  });
  const property = fc.asyncProperty(steps, async sequence => {
    const environment = await createTestServices({
      permission: 'granted',
      repository: await createSqlRepository(),
    });
    const { repository, platform } = environment;
    for (const [operationIndex, value] of sequence) {
      const pickRecord = records => records[value % records.length];
      const operands = {
        season: pickRecord(await repository.findSeasons()),
        batch: pickRecord(await repository.findBatches()),
        task: pickRecord(await repository.findTasks()),
        now: platform.clock.getCurrentTime().getTime(),
      };
      try {
        await operations[operationIndex](
          { ...environment, ...operands },
          value
        );
      } catch (error) {
        if (!(error instanceof RuleError)) throw error;
      }
      await checkInvariant(environment);
    }
  });
  return fc.assert(property, { seed: 20270309, numRuns: 60 });
}

it('keeps exactly one season active, and it is open', () =>
  checkSequences(SEASON_OPERATIONS, async ({ repository }) => {
    const activeSeasons = (await repository.findSeasons()).filter(
      season => season.isActive
    );

    expect(activeSeasons).toMatchObject([{ archivedAt: null }]);
  }));

it('keeps the pending notifications equal to what the database implies', () =>
  checkSequences(TASK_OPERATIONS, async ({ repository, platform }) => {
    const pausedIds = [
      ...(await repository.findSeasons()).filter(season => season.archivedAt),
      ...(await repository.findBatches()).filter(batch => batch.archived),
    ].map(record => record.id);
    const tasks = await repository.findTasks();
    const expectedTasks = tasks.filter(
      task =>
        task.reminderOn &&
        !task.completedAt &&
        new Date(task.dueAt) > platform.clock.getCurrentTime() &&
        !pausedIds.includes(task.seasonId) &&
        !pausedIds.includes(task.batchId)
    );

    expect(
      platform.notifications.pending
        .map(item => `${item.taskId} ${item.dueAt}`)
        .sort()
    ).toEqual(expectedTasks.map(task => `${task.id} ${task.dueAt}`).sort());
    expect(tasks.filter(task => task.notificationId)).toEqual(expectedTasks);
  }));
