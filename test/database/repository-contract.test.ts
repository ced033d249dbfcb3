import { listIds } from '@/domain/collections';

import { InMemoryRepository } from '../fakes/in-memory-repository';
import {
  buildBatch,
  buildObservation,
  buildRecordSet,
  buildSeason,
  buildTask,
  createTestId,
} from '../support/builders';
import { createSqlRepository } from '../support/test-services';

describe.each([
  ['InMemoryRepository', async () => new InMemoryRepository()],
  ['SqlRepository', createSqlRepository],
])('%s', (_name, createRepository) => {
  const season = buildSeason();
  const otherSeason = buildSeason({ name: '2026', isActive: false });
  const batch = buildBatch({ seasonId: season.id });
  const archivedBatch = buildBatch({
    seasonId: otherSeason.id,
    archived: true,
  });
  const createObservation = overrides =>
    buildObservation({ batchId: batch.id, ...overrides });
  const createTask = overrides =>
    buildTask({ seasonId: season.id, ...overrides });
  let repository;
  const insertRecords = upserts => repository.commitChanges({ upserts });

  beforeEach(async () => {
    repository = await createRepository();
    await insertRecords({
      seasons: [season, otherSeason],
      batches: [batch, archivedBatch],
    });
  });

  it('returns every record type as it was written', async () => {
    const records = buildRecordSet({
      seasons: [season],
      batches: [{ ...batch, notes: `Jalapeño 🌶 '); DROP TABLE batches; --` }],
      observations: [
        createObservation({ heightMm: 12.5, photoPath: 'photos/a.jpg' }),
      ],
      tasks: [createTask({ reminderOn: true, repeatEveryDays: 3 })],
      starterOffsets: [
        {
          id: createTestId(),
          label: '007',
          germStartDays: 1,
          germEndDays: 2,
          transplantDays: null,
        },
      ],
    });

    await repository.replaceAllRecords(records);

    expect({
      seasons: await repository.findSeasons(),
      batches: await repository.findBatches(),
      observations: await repository.findObservations(),
      tasks: await repository.findTasks(),
      starterOffsets: await repository.findStarterOffsets(),
      settings: await repository.findSettings(),
    }).toEqual(records);
  });

  it('returns null settings before they are written', async () => {
    expect(await repository.findSettings()).toBeNull();
  });

  it('keeps the position and the children of an upserted record', async () => {
    await insertRecords({ seasons: [{ ...season, name: 'Renamed' }] });

    expect((await repository.findSeasons()).map(item => item.name)).toEqual([
      'Renamed',
      '2026',
    ]);
    expect(await repository.findBatches({ seasonIds: [season.id] })).toEqual([
      batch,
    ]);
  });

  it('matches nothing for an empty id list', async () => {
    expect(await repository.findBatches({ ids: [] })).toEqual([]);
  });

  it('accepts more ids than SQLite has parameters', async () => {
    const ids = [...Array.from({ length: 40_000 }, createTestId), batch.id];

    expect(await repository.findBatches({ ids })).toEqual([batch]);
  });

  it('orders observations by observedAt, then createdAt', async () => {
    const third = createObservation({ observedAt: '2027-03-08T08:00:00.000Z' });
    const second = createObservation({ createdAt: '2027-03-09T08:00:00.000Z' });
    const first = createObservation();
    await insertRecords({ observations: [third, second, first] });

    expect(await repository.findObservations()).toEqual([first, second, third]);
  });

  describe('findObservationPerBatch', () => {
    const withPhoto = createObservation({
      sproutedCount: 0,
      photoPath: 'photos/a.jpg',
    });
    const withSprouts = createObservation({ sproutedCount: 3 });
    const latest = createObservation({ createdAt: '2027-03-08T08:00:00.000Z' });
    const ofOtherBatch = createObservation({
      batchId: archivedBatch.id,
      sproutedCount: 0,
    });

    it.each([
      ['last', {}, [ofOtherBatch, latest]],
      ['first', { hasSprouts: true }, [withSprouts]],
      ['last', { hasPhoto: true }, [withPhoto]],
      ['last', { observedUntil: '2027-03-07T07:59:59.999Z' }, []],
    ])('returns the %s match of %j', async (position, filter, expected) => {
      await insertRecords({
        observations: [latest, withPhoto, withSprouts, ofOtherBatch],
      });
      const batchIds = [batch.id, archivedBatch.id];

      expect(
        await repository.findObservationPerBatch(position, {
          ...filter,
          batchIds,
        })
      ).toEqual(expected);
    });
  });

  describe('findTasks', () => {
    const tasks = [
      createTask({
        title: 'completed',
        dueAt: '2027-03-01T09:00:00.000Z',
        completedAt: '2027-03-01T10:00:00.000Z',
      }),
      createTask({
        title: 'reminder',
        dueAt: '2027-03-02T09:00:00.000Z',
        reminderOn: true,
        notificationId: 'n1',
        batchId: batch.id,
      }),
      createTask({
        title: 'archived',
        dueAt: '2027-03-03T09:00:00.000Z',
        seasonId: otherSeason.id,
        batchId: archivedBatch.id,
      }),
    ];

    it.each([
      [{ isOpen: true }, ['reminder', 'archived']],

      [{ hasReminder: true }, ['reminder']],
      [{ hasNotificationId: true }, ['reminder']],
      [{ excludeArchivedBatches: true }, ['completed', 'reminder']],
      [{ seasonIds: [otherSeason.id] }, ['archived']],
      [{ batchIds: [batch.id] }, ['reminder']],
      [{ dueFrom: tasks[1].dueAt, dueBefore: tasks[2].dueAt }, ['reminder']],
      [{ isOpen: true, limit: 1 }, ['reminder']],
    ])('filters by %j', async (filter, expectedTitles) => {
      await insertRecords({ tasks: [...tasks].reverse() });

      expect(
        (await repository.findTasks(filter)).map(task => task.title)
      ).toEqual(expectedTitles);
    });
  });

  it('counts records and lists photo paths', async () => {
    await insertRecords({
      observations: [
        createObservation(),
        createObservation({ photoPath: 'photos/a.jpg' }),
      ],
    });

    expect(await repository.countRecords()).toEqual({
      seasons: 2,
      batches: 2,
      observations: 2,
      tasks: 0,
      photos: 1,
    });
    expect(await repository.findPhotoPaths()).toEqual(['photos/a.jpg']);
  });

  it('deletes parents and children in one change set', async () => {
    const observations = [createObservation()];
    await insertRecords({ observations });

    await repository.commitChanges({
      deletes: {
        batches: [batch.id, archivedBatch.id],
        observations: listIds(observations),
      },
    });

    expect(await repository.hasBatches()).toBe(false);
  });

  it('applies nothing from a change set that fails', async () => {
    const commit = repository.commitChanges({
      deletes: { batches: [archivedBatch.id] },
      upserts: {
        batches: [{ ...batch, variety: 'Changed' }],
        tasks: [createTask({ id: null })],
      },
    });

    await expect(commit).rejects.toThrow();
    expect(await repository.findBatches()).toEqual([batch, archivedBatch]);
  });

  it('keeps the old records when replaceAllRecords fails', async () => {
    const records = buildRecordSet({ tasks: [createTask({ id: null })] });

    await expect(repository.replaceAllRecords(records)).rejects.toThrow();
    expect(await repository.findSeasons()).toEqual([season, otherSeason]);
  });

  it('never shows a read half of a transaction', async () => {
    const replacement = repository.replaceAllRecords(buildRecordSet());
    const seasons = await repository.findSeasons();
    await replacement;

    expect(seasons).toHaveLength(1);
  });
});
