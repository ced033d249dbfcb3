import {
  buildBatchInput,
  buildObservationInput,
  buildTaskInput,
} from '../../support/builders';
import {
  createSqlRepository,
  createTestServices,
} from '../../support/test-services';
import { importContent, readCsvFixture } from './import-helpers';

let services, repository, receipt, importedBatch, importedSeason;

beforeEach(async () => {
  ({ services, repository } = await createTestServices({
    repository: await createSqlRepository(),
  }));
  receipt = await importContent(services, readCsvFixture('plain.csv'));
  [importedBatch] = await repository.findBatches();
  [importedSeason] = receipt.records.seasons;
});

async function listVarieties() {
  return (await repository.findBatches()).map(batch => batch.variety);
}

describe('undoImport', () => {
  it('deletes the imported batches, observations and seasons', async () => {
    expect(await services.imports.undoImport(receipt)).toEqual({
      deletedBatchCount: 3,
      keptBatchCount: 0,
    });
    expect(await repository.countRecords()).toEqual({
      seasons: 1,
      batches: 0,
      observations: 0,
      tasks: 0,
      photos: 0,
    });
  });

  it('leaves a batch that was not imported', async () => {
    await services.batches.createBatch(buildBatchInput());
    await services.imports.undoImport(receipt);
    expect(await listVarieties()).toEqual(['Tomato']);
  });

  it.each([
    [
      'was edited',
      () =>
        services.batches.updateBatch(importedBatch.id, { notes: 'Potted up' }),
    ],
    [
      'has a new observation',
      () =>
        services.observations.createObservation(
          importedBatch.id,
          buildObservationInput()
        ),
    ],
    [
      'has an edited observation',
      async () => {
        const [observation] = await repository.findObservations({
          batchIds: [importedBatch.id],
        });
        await services.observations.updateObservation(
          observation.id,
          buildObservationInput()
        );
      },
    ],
    [
      'has a task',
      () =>
        services.tasks.createTask(
          buildTaskInput({ batchId: importedBatch.id })
        ),
    ],
  ])(
    'keeps a batch that %s, with its season',
    async (_description, changeBatch) => {
      await changeBatch();
      expect(await services.imports.undoImport(receipt)).toEqual({
        deletedBatchCount: 2,
        keptBatchCount: 1,
      });
      expect(await listVarieties()).toEqual(['Black Krim tomato']);
      expect(await repository.findSeasons()).toHaveLength(2);
    }
  );

  it('keeps a season that became active', async () => {
    await services.seasons.activateSeason(importedSeason.id);
    await services.imports.undoImport(receipt);
    expect(await repository.findSeasons()).toMatchObject([
      { name: '2027' },
      { name: '2026', isActive: true },
    ]);
  });

  it.each([
    ['batch', () => services.batches.createBatch(buildBatchInput())],
    ['task', () => services.tasks.createTask(buildTaskInput())],
  ])(
    'keeps an inactive season that received a %s',
    async (_description, addRecord) => {
      const [firstSeason] = await repository.findSeasons();
      await services.seasons.activateSeason(importedSeason.id);
      await addRecord();
      await services.seasons.activateSeason(firstSeason.id);
      await services.imports.undoImport(receipt);
      expect(await repository.findSeasons()).toHaveLength(2);
    }
  );

  it('leaves an archived season and its batches unchanged', async () => {
    await services.seasons.archiveSeason(importedSeason.id);
    await services.imports.undoImport(receipt);
    expect(await listVarieties()).toEqual([
      'Black Krim tomato',
      'Padrón pepper',
    ]);
  });

  it('ignores an imported batch that was deleted', async () => {
    await services.batches.deleteBatch(importedBatch.id);
    expect(await services.imports.undoImport(receipt)).toEqual({
      deletedBatchCount: 2,
      keptBatchCount: 0,
    });
  });
});
