import { openSqlRepository } from '@/database/open-repository';
import { SqlJsConnection } from '@/dev/adapters/sql-js-connection';
import { generateSeasons } from '@/dev/sample-data/generated-seasons';

import {
  buildBatchInput,
  buildObservationInput,
  buildTaskInput,
} from '../support/builders';
import { createTestServices } from '../support/test-services';

describe('Today', () => {
  let services, platform;
  const addBatch = overrides =>
    services.batches.createBatch(buildBatchInput(overrides));

  beforeEach(async () => {
    ({ services, platform } = await createTestServices());
  });

  it('lists missed transplant targets and those within 7 days, soonest first', async () => {
    for (const transplantDays of [16, 15, 2])
      await addBatch({ transplantDays });

    const { transplantBatches } = await services.today.getOverview();

    expect(transplantBatches.map(({ batch }) => batch.transplantDays)).toEqual([
      2, 15,
    ]);
  });

  it('leaves out done batches', async () => {
    await services.batches.markDone(
      (await addBatch({ transplantDays: 8 })).id,
      { deleteOpenTasks: false }
    );

    expect(await services.today.getOverview()).toMatchObject({
      windowBatches: [],
      transplantBatches: [],
      hasCountableBatch: false,
    });
  });

  it('counts tasks due before local midnight', async () => {
    for (const dueAt of [
      '2027-03-01T09:00:00.000Z',
      '2027-03-09T23:59:00.000Z',
      '2027-03-10T00:00:00.000Z',
    ]) {
      await services.tasks.createTask(buildTaskInput({ dueAt }));
    }

    expect(await services.today.countDueTasks()).toBe(2);
  });

  it('names the next event when nothing is due', async () => {
    await addBatch({ sowDate: '2027-03-08' });
    await services.tasks.createTask(
      buildTaskInput({ dueAt: '2027-03-20T09:00:00.000Z' })
    );

    expect((await services.today.getOverview()).upcomingEvent).toEqual({
      description: 'Look for Tomato sprouts',
      date: '2027-03-13',
    });
  });

  it('lists a sowing planned on an earlier day on its date', async () => {
    await addBatch({ variety: 'Planned', sowDate: '2027-03-10' });
    platform.clock.setTime('2027-03-10T08:00');
    await addBatch({ variety: 'Just added', sowDate: '2027-03-10' });

    expect((await services.today.getOverview()).sowingBatches).toMatchObject([
      { batch: { variety: 'Planned' } },
    ]);
  });

  it('leaves a future-dated count out of the countable batches', async () => {
    const { id } = await addBatch();
    await services.observations.createObservation(
      id,
      buildObservationInput({ sproutedCount: 8 })
    );
    await services.observations.createObservation(
      id,
      buildObservationInput({
        sproutedCount: 15,
        observedAt: '2027-03-14T08:00:00.000Z',
      })
    );

    expect(await services.batchQueries.listCountableBatches()).toMatchObject([
      { summaries: [{ latestObservation: { sproutedCount: 8 } }] },
    ]);
  });

  it('lists as countable only the batches sown on or before today', async () => {
    for (const sowDate of [null, '2027-03-09', '2027-03-10'])
      await addBatch({ sowDate });

    expect(await services.batchQueries.listCountableBatches()).toMatchObject([
      { summaries: [{ batch: { sowDate: '2027-03-09' } }] },
    ]);
  });
});

it('gives a batch card the latest photo, even when a later observation has none', async () => {
  const { services, platform } = await createTestServices();
  const { id } = await services.batches.createBatch(buildBatchInput());
  const observations = [];
  for (const photoPath of [
    (await platform.photoPicker.pickPhoto()).path,
    (await platform.photoPicker.pickPhoto()).path,
    null,
  ]) {
    observations.push(
      await services.observations.createObservation(
        id,
        buildObservationInput({ photoPath })
      )
    );
  }

  const { items } = await services.batchQueries.getBatchList(false);

  expect(items).toMatchObject([{ latestPhotoPath: observations[1].photoPath }]);
});

describe('query counts on SQL', () => {
  const DAILY_READS = [
    ['Today', services => services.today.getOverview()],
    ['Batches', services => services.batchQueries.getBatchList(false)],
    [
      'the calendar',
      services => services.taskQueries.getCalendarMonth('2027-03-01'),
    ],
    ['open tasks', services => services.taskQueries.listOpenTasks()],
    [
      'countable batches',
      services => services.batchQueries.listCountableBatches(),
    ],
    [
      'the season timeline',
      (services, seasonId) => services.seasonQueries.getTimeline(seasonId),
    ],
  ];
  const HISTORY_READS = [
    ['Seasons', services => services.seasonQueries.listSeasonReports()],
    [
      'varieties',
      (services, seasonId) =>
        services.seasonQueries.listVarietyReports(seasonId),
    ],
    [
      'Batches with archived ones',
      services => services.batchQueries.getBatchList(true),
    ],
  ];

  /** Returns the function that runs a read and gives the row count of each query. */
  async function createRowCounter(options) {
    const connection = await SqlJsConnection.open();
    const repository = await openSqlRepository(connection);
    const records = generateSeasons('2027-03-09', options);
    await repository.replaceAllRecords(records);
    const { services } = await createTestServices({ repository });
    const selectRows = jest.spyOn(connection, 'selectRows');
    return async runRead => {
      selectRows.mockClear();
      await runRead(services, records.seasons[0].id);
      return Promise.all(
        selectRows.mock.results.map(async result => (await result.value).length)
      );
    };
  }

  let countSmall, countLarge, countWithHistory;

  beforeAll(async () => {
    countSmall = await createRowCounter({ batchCount: 20 });
    countLarge = await createRowCounter({ batchCount: 60 });
    countWithHistory = await createRowCounter({
      batchCount: 20,
      archivedSeasonCount: 1,
    });
  });

  it.each([...DAILY_READS, ...HISTORY_READS])(
    'runs no query per row for %s',
    async (_name, runRead) => {
      expect(await countLarge(runRead)).toHaveLength(
        (await countSmall(runRead)).length
      );
    }
  );

  it.each(DAILY_READS)(
    'reads nothing of an archived season but its row for %s',
    async (_name, runRead) => {
      const sumRows = rowCounts =>
        rowCounts.reduce((total, count) => total + count);

      expect(
        sumRows(await countWithHistory(runRead)) -
          sumRows(await countSmall(runRead))
      ).toBeLessThanOrEqual(1);
    }
  );
});
