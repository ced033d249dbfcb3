import {
  buildBatchInput,
  buildObservationInput,
  buildTaskInput,
} from '../support/builders';
import { createTestServices } from '../support/test-services';

let services, platform, repository, batch, observation, task, seasonId;

beforeEach(async () => {
  ({ services, platform, repository } = await createTestServices({
    permission: 'granted',
  }));
  batch = await services.batches.createBatch(buildBatchInput());
  observation = await services.observations.createObservation(
    batch.id,
    buildObservationInput()
  );
  task = await services.tasks.createTask(
    buildTaskInput({ batchId: batch.id, reminderOn: true })
  );
  seasonId = batch.seasonId;
});

const findActiveSeason = async () =>
  (await repository.findSeasons()).find(season => season.isActive);

it('gives distinct names when archiving twice in one year', async () => {
  await services.seasons.archiveSeason(seasonId);
  await services.seasons.archiveSeason((await findActiveSeason()).id);

  expect((await repository.findSeasons()).map(season => season.name)).toEqual([
    '2027',
    '2027 (2)',
    '2027 (3)',
  ]);
});

it('activates the newest open season after archiving the active one', async () => {
  await services.seasons.createSeason('Spring');
  await services.seasons.createSeason('Summer');
  await services.seasons.activateSeason(seasonId);

  await services.seasons.archiveSeason(seasonId);

  expect((await findActiveSeason()).name).toBe('Summer');
});

it('rejects a name that differs from another only in case', async () => {
  await services.seasons.createSeason('Spring');

  await expect(
    services.seasons.renameSeason(seasonId, 'SPRING')
  ).rejects.toMatchObject({ fieldName: 'name' });
});

it('keeps the reminders and Today rows of a season left open', async () => {
  await services.seasons.createSeason('Next');

  expect(platform.notifications.pending).toMatchObject([{ taskId: task.id }]);
  expect(await services.today.getOverview()).toMatchObject({
    dueTasks: [{ task: { id: task.id } }],
    windowBatches: [{ batch: { id: batch.id } }],
  });
});

it('reschedules only future reminders when a season is restored', async () => {
  const laterTask = await services.tasks.createTask(
    buildTaskInput({ dueAt: '2027-03-20T09:00:00.000Z', reminderOn: true })
  );
  await services.seasons.archiveSeason(seasonId);
  platform.clock.setTime('2027-03-15T08:00');

  await services.seasons.restoreSeason(seasonId);

  expect(platform.notifications.pending).toMatchObject([
    { taskId: laterTask.id },
  ]);
  expect(await repository.findSeasons()).toMatchObject([
    { isActive: true, archivedAt: null },
    { isActive: false, archivedAt: null },
  ]);
});

it('leaves existing batches alone when a starter offset is edited', async () => {
  const [starterOffset] = await services.settings.listStarterOffsets();

  await services.settings.saveStarterOffset(starterOffset.id, {
    ...starterOffset,
    germEndDays: 30,
  });

  expect((await services.settings.listStarterOffsets())[0].germEndDays).toBe(
    30
  );
  expect(await repository.findBatches()).toEqual([batch]);
});

it.each([
  [
    'updateBatch',
    () => services.batches.updateBatch(batch.id, { notes: 'Edited' }),
  ],
  ['markSownToday', () => services.batches.markSownToday(batch.id)],
  [
    'markDone',
    () => services.batches.markDone(batch.id, { deleteOpenTasks: false }),
  ],
  ['reopenBatch', () => services.batches.reopenBatch(batch.id)],
  ['setArchived', () => services.batches.setArchived(batch.id, true)],
  ['deleteBatch', () => services.batches.deleteBatch(batch.id)],
  [
    'createObservation',
    () =>
      services.observations.createObservation(
        batch.id,
        buildObservationInput()
      ),
  ],
  [
    'createObservations',
    () =>
      services.observations.createObservations([
        { batchId: batch.id, sproutedCount: 1 },
      ]),
  ],
  [
    'updateObservation',
    () => services.observations.updateObservation(observation.id, observation),
  ],
  [
    'deleteObservations',
    () => services.observations.deleteObservations([observation.id]),
  ],
  [
    'createTask',
    () => services.tasks.createTask(buildTaskInput({ batchId: batch.id })),
  ],
  ['updateTask', () => services.tasks.updateTask(task.id, { batchId: null })],
  ['postponeTask', () => services.tasks.postponeTask(task.id, '2027-03-12')],
  ['completeTask', () => services.tasks.completeTask(task.id)],
  ['reopenTask', () => services.tasks.reopenTask(task.id)],
  ['deleteTask', () => services.tasks.deleteTask(task.id)],
  ['activateSeason', () => services.seasons.activateSeason(seasonId)],
])('rejects %s in an archived season', async (_name, runWrite) => {
  await services.seasons.archiveSeason(seasonId);

  await expect(runWrite()).rejects.toThrow('Season is archived');
});

it('reports a variety beside earlier seasons only, ignoring case', async () => {
  const sowNextSeason = async (year, sproutedCount) => {
    platform.clock.setTime(`${year}-03-20T08:00`);
    await services.seasons.createSeason(String(year));
    const newBatch = await services.batches.createBatch(
      buildBatchInput({ variety: 'TOMATO', sowDate: `${year}-03-01` })
    );
    await services.observations.createObservation(
      newBatch.id,
      buildObservationInput({
        sproutedCount,
        observedAt: `${year}-03-10T08:00:00.000Z`,
      })
    );
    return newBatch.seasonId;
  };
  const reportedSeasonId = await sowNextSeason(2028, 16);
  await sowNextSeason(2029, 20);

  expect(
    await services.seasonQueries.listVarietyReports(reportedSeasonId)
  ).toMatchObject([
    {
      variety: 'TOMATO',
      results: [
        {
          season: { name: '2028' },
          seedsSown: 20,
          ratePct: 80,
          firstSproutDay: 9,
        },
        {
          season: { name: '2027' },
          seedsSown: 20,
          ratePct: 40,
          firstSproutDay: 6,
        },
      ],
    },
  ]);
});
