import { OperationCancelledError } from '@/services/backup/operation-monitor';
import { StorageFullError } from '@/types/errors';

import { PHOTO_BYTES } from '../../fakes/fake-pickers';
import { buildBatchInput, buildSeason } from '../../support/builders';
import {
  createSqlRepository,
  createTestServices,
} from '../../support/test-services';
import {
  buildBackupData,
  buildBackupZip,
  buildRecords,
  listBackupEntries,
  loadContent,
  restoreBytes,
  storeRecords,
  validateBytes,
} from './backup-support';
import { buildZip } from './zip-builder';

/** Holds a Basil batch with a photo and a pending reminder. */
async function createStoredServices() {
  const { services, platform, repository } = await createTestServices({
    repository: await createSqlRepository(),
    permission: 'granted',
  });
  await storeRecords(platform, buildRecords({ variety: 'Basil' }));
  await services.reminders.reconcileReminders();
  return { services, platform, repository };
}

it('validates without changing anything', async () => {
  const { services, platform } = await createStoredServices();
  const expectedContent = await loadContent(platform);

  const backup = await validateBytes(services, buildBackupZip());

  expect(backup).toMatchObject({
    status: 'valid',
    data: { exportedAt: '2027-03-09T08:00:00.000Z' },
    counts: { seasons: 1, batches: 1, observations: 1, tasks: 1, photos: 1 },
  });
  expect(await loadContent(platform)).toEqual(expectedContent);
  expect(await platform.files.listFiles('photos')).toHaveLength(1);
});

it('deletes the old photos and never uses an entry name as a path', async () => {
  const { services, platform, repository } = await createStoredServices();
  const [oldPath] = await repository.findPhotoPaths();
  const data = buildBackupData();
  data.observations[0].photoPath = oldPath;

  await restoreBytes(services, buildBackupZip(data));

  const paths = await platform.files.listFiles('photos');
  expect(paths).toEqual(await repository.findPhotoPaths());
  expect(paths).not.toContain(oldPath);
});

it('writes two files for two observations that share an entry', async () => {
  const { services, platform } = await createStoredServices();
  const data = buildBackupData({ photoCount: 2 });
  data.observations[1].photoPath = data.observations[0].photoPath;

  await restoreBytes(services, buildZip(listBackupEntries(data).slice(0, 2)));

  expect(await platform.files.listFiles('photos')).toHaveLength(2);
  expect((await loadContent(platform)).observations).toMatchObject([
    { photo: PHOTO_BYTES },
    { photo: PHOTO_BYTES },
  ]);
});

it('replaces the old reminders with those of the backup', async () => {
  const { services, platform } = await createStoredServices();

  await restoreBytes(services, buildBackupZip());

  expect(platform.notifications.pending).toMatchObject([{ body: 'Tomato' }]);
});

it('discards notificationId', async () => {
  const { services, repository } = await createStoredServices();
  const data = buildBackupData();
  Object.assign(data.tasks[0], { reminderOn: false, notificationId: 'old' });

  await restoreBytes(services, buildBackupZip(data));

  expect(await repository.findTasks()).toMatchObject([
    { notificationId: null },
  ]);
});

it.each([
  ['planned', 'germinating'],
  ['ready', 'germinating'],
  ['done', 'done'],
])('restores the status %s as %s', async (status, expectedStatus) => {
  const { services, repository } = await createStoredServices();
  const data = buildBackupData();
  data.batches[0].status = status;

  await restoreBytes(services, buildBackupZip(data));

  expect((await repository.findBatches())[0].status).toBe(expectedStatus);
});

it('gives a linked task the season of its batch', async () => {
  const { services, repository } = await createStoredServices();
  const data = buildBackupData();
  data.seasons.push(buildSeason({ name: '2026', isActive: false }));
  data.tasks[0].seasonId = data.seasons[1].id;

  await restoreBytes(services, buildBackupZip(data));

  expect((await repository.findTasks())[0].seasonId).toBe(data.seasons[0].id);
});

it('leaves no unexported changes', async () => {
  const { services } = await createStoredServices();
  await services.batches.createBatch(buildBatchInput());

  await restoreBytes(services, buildBackupZip());

  expect((await services.backups.getStatus()).hasUnexportedChanges).toBe(false);
});

it('refuses before writing a photo when there is too little space', async () => {
  const { services, platform } = await createStoredServices();
  const backup = await validateBytes(services, buildBackupZip());
  platform.files.availableBytes = 1000;
  const writeFile = jest.spyOn(platform.files, 'writeFile');

  await expect(services.restore.restoreBackup(backup)).rejects.toThrow(
    StorageFullError
  );

  expect(writeFile).not.toHaveBeenCalled();
});

it('keeps the old data and deletes the staged photos when cancelled', async () => {
  const { services, platform } = await createStoredServices();
  const expectedContent = await loadContent(platform);
  const backup = await validateBytes(services, buildBackupZip());
  const controller = new AbortController();

  await expect(
    services.restore.restoreBackup(backup, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    })
  ).rejects.toThrow(OperationCancelledError);

  expect(await loadContent(platform)).toEqual(expectedContent);
  expect(await platform.files.listFiles('photos')).toHaveLength(1);
});

it('keeps the staged photos when the launch cleanup starts midway', async () => {
  const { services, platform } = await createStoredServices();
  const backup = await validateBytes(
    services,
    buildBackupZip(buildBackupData({ photoCount: 30 }))
  );
  let launch;

  await services.restore.restoreBackup(backup, {
    onProgress: () => (launch ??= services.startup.finishLaunch()),
  });
  await launch;

  expect(await platform.files.listFiles('photos')).toHaveLength(30);
});

it('deletes the copy of an invalid file', async () => {
  const { services, platform } = await createStoredServices();

  await validateBytes(services, buildZip([]));

  expect(await platform.files.listFiles('imports')).toEqual([]);
});
