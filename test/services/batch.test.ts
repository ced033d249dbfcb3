import { StorageFullError } from '@/types/errors';

import { PHOTO_BYTES } from '../fakes/fake-pickers';
import {
  buildBatchInput,
  buildObservationInput,
  buildTaskInput,
} from '../support/builders';
import { createTestServices } from '../support/test-services';

let services, platform, repository, batch;

beforeEach(async () => {
  ({ services, platform, repository } = await createTestServices({
    permission: 'granted',
  }));
  batch = await services.batches.createBatch(buildBatchInput());
});

const addObservation = overrides =>
  services.observations.createObservation(
    batch.id,
    buildObservationInput(overrides)
  );
const addTask = () =>
  services.tasks.createTask(
    buildTaskInput({ batchId: batch.id, reminderOn: true })
  );
const pickPhoto = async () => (await platform.photoPicker.pickPhoto()).path;
const loadSummary = async () =>
  (await services.batchQueries.getBatchDetail(batch.id)).summary;

describe('batches', () => {
  it('rejects seedQuantity below the maximum sproutedCount, not only the latest', async () => {
    await addObservation({ sproutedCount: 15 });
    await addObservation({
      sproutedCount: 9,
      observedAt: '2027-03-08T08:00:00.000Z',
    });

    await expect(
      services.batches.updateBatch(batch.id, { seedQuantity: 10 })
    ).rejects.toMatchObject({
      fieldName: 'seedQuantity',
      userMessage: expect.stringContaining('15'),
    });
  });

  it('serialises a quantity change and a concurrent observation', async () => {
    const results = await Promise.allSettled([
      services.batches.updateBatch(batch.id, { seedQuantity: 10 }),
      addObservation({ sproutedCount: 15 }),
    ]);

    expect(results.map(result => result.status)).toEqual([
      'fulfilled',
      'rejected',
    ]);
  });

  it('keeps the done status through an edit', async () => {
    await services.batches.markDone(batch.id, { deleteOpenTasks: false });

    await services.batches.updateBatch(
      batch.id,
      buildBatchInput({ notes: 'Edited' })
    );

    expect((await loadSummary()).status).toBe('done');
  });

  it('derives the status again on reopening', async () => {
    await addObservation();
    await services.batches.markDone(batch.id, { deleteOpenTasks: false });

    await services.batches.reopenBatch(batch.id);

    expect((await loadSummary()).status).toBe('germinating');
  });

  it('deletes only the open tasks when marking done with deleteOpenTasks', async () => {
    const completedTask = await addTask();
    await services.tasks.completeTask(completedTask.id);
    await addTask();

    await services.batches.markDone(batch.id, { deleteOpenTasks: true });

    expect(await repository.findTasks()).toMatchObject([
      { id: completedTask.id },
    ]);
  });

  it('deletes the observations, photo files and tasks with the batch', async () => {
    await addObservation({ photoPath: await pickPhoto() });
    await addTask();

    await services.batches.deleteBatch(batch.id);

    expect(await repository.countRecords()).toEqual({
      seasons: 1,
      batches: 0,
      observations: 0,
      tasks: 0,
      photos: 0,
    });
    expect(await platform.files.listFiles('photos')).toEqual([]);
  });

  it('keeps the photo files when the deletion fails', async () => {
    await addObservation({ photoPath: await pickPhoto() });
    repository.writeError = new Error('I/O error');

    await expect(services.batches.deleteBatch(batch.id)).rejects.toThrow(
      'I/O error'
    );

    expect(await platform.files.listFiles('photos')).toHaveLength(1);
  });

  it('hides an archived batch and its tasks from Today', async () => {
    await addTask();

    await services.batches.setArchived(batch.id, true);

    expect(await services.today.getOverview()).toMatchObject({
      dueTasks: [],
      windowBatches: [],
    });
  });

  it('creates a duplicate of an archived season’s batch in the active season', async () => {
    await services.seasons.archiveSeason(batch.seasonId);

    const duplicate = await services.batches.createBatch(
      await services.batches.duplicateBatch(batch.id)
    );

    const activeSeason = (await repository.findSeasons()).find(
      season => season.isActive
    );
    expect(duplicate).toMatchObject({
      variety: 'Tomato',
      sowDate: '2027-03-09',
      seasonId: activeSeason.id,
    });
    expect(await repository.findBatches()).toHaveLength(2);
  });
});

describe('succession', () => {
  const succession = { intervalDays: 14, count: 3 };

  it('sows the first batch and plans the future ones with a Sow task', async () => {
    const batches = await services.batches.createSuccession(
      buildBatchInput({ sowDate: '2027-03-09' }),
      succession
    );

    expect(batches.map(item => [item.status, item.sowDate])).toEqual([
      ['sown', '2027-03-09'],
      ['planned', null],
      ['planned', null],
    ]);
    expect(await repository.findTasks()).toMatchObject([
      {
        title: 'Sow Tomato',
        batchId: batches[1].id,
        dueAt: '2027-03-23T09:00:00.000Z',
      },
      {
        title: 'Sow Tomato',
        batchId: batches[2].id,
        dueAt: '2027-04-06T08:00:00.000Z',
      },
    ]);
  });

  it.each([null, '2027-03-10'])(
    'plans every batch when sowDate=%s',
    async sowDate => {
      const batches = await services.batches.createSuccession(
        buildBatchInput({ sowDate }),
        succession
      );

      expect(batches.map(item => item.status)).toEqual([
        'planned',
        'planned',
        'planned',
      ]);
    }
  );
});

describe('observations', () => {
  it('corrects the rate when an observation is re-dated', async () => {
    await addObservation({ sproutedCount: 8 });
    const latest = await addObservation({
      sproutedCount: 15,
      observedAt: '2027-03-08T08:00:00.000Z',
    });

    await services.observations.updateObservation(latest.id, {
      ...latest,
      observedAt: '2027-03-06T08:00:00.000Z',
    });

    expect((await loadSummary()).germinationRatePct).toBe(40);
  });

  it('corrects the rate and the status when an observation is deleted', async () => {
    const observation = await addObservation();

    await services.observations.deleteObservations([observation.id]);

    expect(await loadSummary()).toMatchObject({
      germinationRatePct: null,
      status: 'sown',
    });
  });

  it('moves a picked photo into the photo directory', async () => {
    const { photoPath } = await addObservation({
      photoPath: await pickPhoto(),
    });

    expect(photoPath).toMatch(/^photos\/[\w-]+\.jpg$/);
    expect(await platform.files.readFile(photoPath)).toEqual(PHOTO_BYTES);
    expect(await platform.files.listFiles('imports')).toEqual([]);
  });

  it('deletes a replaced photo', async () => {
    const observation = await addObservation({ photoPath: await pickPhoto() });

    const { photoPath } = await services.observations.updateObservation(
      observation.id,
      { ...observation, photoPath: await pickPhoto() }
    );

    expect(await platform.files.listFiles('photos')).toEqual([photoPath]);
  });

  it('deletes a removed photo', async () => {
    const observation = await addObservation({ photoPath: await pickPhoto() });

    await services.observations.updateObservation(observation.id, {
      ...observation,
      photoPath: null,
    });

    expect(await platform.files.listFiles('photos')).toEqual([]);
  });

  it('keeps the old and the picked photo when the commit fails', async () => {
    const observation = await addObservation({ photoPath: await pickPhoto() });
    const pickedPath = await pickPhoto();
    repository.writeError = new StorageFullError();

    const update = services.observations.updateObservation(observation.id, {
      ...observation,
      photoPath: pickedPath,
    });

    await expect(update).rejects.toThrow(StorageFullError);
    expect(await platform.files.listFiles('photos')).toEqual([
      observation.photoPath,
    ]);
    expect(await platform.files.listFiles('imports')).toEqual([pickedPath]);
  });

  it('writes no row when the photo does not fit', async () => {
    const photoPath = await pickPhoto();
    platform.files.availableBytes = 0;

    await expect(addObservation({ photoPath })).rejects.toThrow(
      StorageFullError
    );

    expect(await repository.findObservations()).toEqual([]);
    expect(await platform.files.listFiles('photos')).toEqual([]);
  });

  it('writes none of several counts when one is invalid', async () => {
    const otherBatch = await services.batches.createBatch(buildBatchInput());
    const counts = [
      { batchId: batch.id, sproutedCount: 3 },
      { batchId: otherBatch.id, sproutedCount: 21 },
    ];

    await expect(
      services.observations.createObservations(counts)
    ).rejects.toThrow('sproutedCount=21');

    expect(await repository.findObservations()).toEqual([]);
  });
});
