import { toObservationFormValues } from '@/domain/schemas/observation-form';
import { openServices } from '@/services/open-services';

import { PHOTO_BYTES } from '../fakes/fake-pickers';
import { buildBatchInput, buildObservationInput } from '../support/builders';
import { createTestServices } from '../support/test-services';

let services, platform, repository;

beforeEach(async () => {
  ({ services, platform, repository } = await createTestServices());
});

it('creates six starter offsets in a new database, the first 5–10 and 42', async () => {
  const starterOffsets = await repository.findStarterOffsets();

  expect(starterOffsets).toHaveLength(6);
  expect(starterOffsets[0]).toMatchObject({
    germStartDays: 5,
    germEndDays: 10,
    transplantDays: 42,
  });
});

it('does not create the initial records again when the device state is lost', async () => {
  for (const { id } of await repository.findStarterOffsets())
    await services.settings.deleteStarterOffset(id);
  platform.keyValueStore.items.clear();

  await openServices(platform);

  expect(await repository.findSeasons()).toHaveLength(1);
  expect(await repository.findStarterOffsets()).toEqual([]);
});

it('deletes orphaned and temporary files, and keeps referenced photos', async () => {
  const batch = await services.batches.createBatch(buildBatchInput());
  const { path } = await platform.photoPicker.pickPhoto();
  const { photoPath } = await services.observations.createObservation(
    batch.id,
    buildObservationInput({ photoPath: path })
  );
  for (const orphanPath of ['photos/a.jpg', 'imports/b.jpg', 'exports/c.zip']) {
    await platform.files.writeFile(orphanPath, PHOTO_BYTES);
  }

  await services.startup.finishLaunch();

  const pathLists = await Promise.all(
    ['photos', 'imports', 'exports'].map(name => platform.files.listFiles(name))
  );
  expect(pathLists.flat()).toEqual([photoPath]);
});

it('uses the default appearance when the stored value is unreadable', async () => {
  platform.keyValueStore.items.set('appearance', '{not json');

  expect(await services.settings.getAppearance()).toBe('system');
});

describe('observation draft', () => {
  const draft = {
    batchId: 'batch',
    observationId: null,
    values: toObservationFormValues(buildObservationInput()),
  };

  it('is not restored after the picker has returned', async () => {
    await services.observationDrafts.pickPhoto('camera', draft);

    expect(await services.observationDrafts.takeInterruptedDraft()).toBeNull();
  });

  it('keeps its pending photo through the launch cleanup', async () => {
    await services.context.deviceState.setValue('observationDraft', draft);
    platform.photoPicker.pendingPhotoPath = (
      await platform.photoPicker.pickPhoto()
    ).path;
    const onInterruptedDraft = jest.fn();

    await services.startup.finishLaunch(onInterruptedDraft);

    expect(await platform.files.listFiles('imports')).toEqual([
      onInterruptedDraft.mock.calls[0][0].values.photoPath,
    ]);
  });
});
