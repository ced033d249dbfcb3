import { StorageFullError } from '@/types/errors';

import { PHOTO_BYTES } from '../../fakes/fake-pickers';
import { buildBatchInput } from '../../support/builders';
import { createTestServices } from '../../support/test-services';
import { buildRecords, loadContent, storeRecords } from './backup-support';

async function createUsedServices() {
  const { services, platform, repository } = await createTestServices({
    permission: 'granted',
  });
  await storeRecords(platform, buildRecords());
  await services.reminders.reconcileReminders();
  await services.backups.exportBackup();
  await services.batches.createBatch(buildBatchInput());
  await services.settings.setAppearance('dark');
  await services.settings.setReminderDefaultTime('18:00');
  await platform.keyValueStore.setItem('observationDraft', '{}');
  await platform.files.writeFile('imports/photo.jpg', PHOTO_BYTES);
  return { services, platform, repository };
}

it('leaves the records of a fresh install', async () => {
  const { services, platform } = await createUsedServices();

  await services.reset.deleteAllData();

  const content = await loadContent(platform);
  expect(content).toMatchObject({
    seasons: [{ name: '2027', startedAt: '2027-03-09', isActive: true }],
    batches: [],
    observations: [],
    tasks: [],
    settings: { reminderDefaultTime: '09:00' },
  });
  expect(content.starterOffsets).toHaveLength(6);
});

it.each(['photos', 'imports', 'exports'])('empties %s', async directory => {
  const { services, platform } = await createUsedServices();
  expect(await platform.files.listFiles(directory)).toHaveLength(1);

  await services.reset.deleteAllData();

  expect(await platform.files.listFiles(directory)).toEqual([]);
});

it('removes the draft and all other device state', async () => {
  const { services, platform } = await createUsedServices();

  await services.reset.deleteAllData();

  expect([...platform.keyValueStore.items.keys()]).toEqual([]);
});

it('removes pending and delivered reminders', async () => {
  const { services, platform } = await createUsedServices();
  const dismissAll = jest.spyOn(platform.notifications, 'dismissAll');
  expect(platform.notifications.pending).toHaveLength(1);

  await services.reset.deleteAllData();

  expect(platform.notifications.pending).toEqual([]);
  expect(dismissAll).toHaveBeenCalled();
});

it('changes nothing when the transaction fails', async () => {
  const { services, platform, repository } = await createUsedServices();
  const expectedContent = await loadContent(platform);
  repository.writeError = new StorageFullError('Transaction failed');

  await expect(services.reset.deleteAllData()).rejects.toThrow(
    StorageFullError
  );

  expect(await loadContent(platform)).toEqual(expectedContent);
});
