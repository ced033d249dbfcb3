import { findExceededLimit } from '@/services/backup/export-plan';
import { OperationCancelledError } from '@/services/backup/operation-monitor';
import { StorageFullError } from '@/types/errors';

import { PHOTO_BYTES } from '../../fakes/fake-pickers';
import { buildBatchInput } from '../../support/builders';
import { createTestServices } from '../../support/test-services';
import {
  buildRecords,
  openSharedZip,
  storeRecords,
  validateBytes,
} from './backup-support';

async function createStoredServices(options = {}) {
  const { services, platform } = await createTestServices();
  const records = buildRecords(options);
  await storeRecords(platform, records);
  return { services, platform, records };
}

describe('exportBackup', () => {
  it('shares a dated zip', async () => {
    const { services, platform } = await createStoredServices();

    await services.backups.exportBackup();

    expect(platform.shareSheet.sharedFiles).toMatchObject([
      { name: 'sowbook-backup-2027-03-09.zip', fileType: 'zip' },
    ]);
  });

  it('writes every record to data.json', async () => {
    const { services, platform, records } = await createStoredServices();

    await services.backups.exportBackup();

    expect((await openSharedZip(platform)).data).toEqual({
      schemaVersion: 1,
      exportedAt: '2027-03-09T08:00:00.000Z',
      ...records,
    });
  });

  it('writes each photo under its photoPath', async () => {
    const { services, platform, records } = await createStoredServices();

    await services.backups.exportBackup();

    const { zip } = await openSharedZip(platform);
    const photo = zip.file(records.observations[0].photoPath);
    expect(await photo.async('uint8array')).toEqual(PHOTO_BYTES);
  });

  it('derives each status for the day of the export', async () => {
    const { services, platform } = await createStoredServices();
    platform.clock.setTime('2027-04-12T08:00');

    await services.backups.exportBackup();

    expect((await openSharedZip(platform)).data.batches[0].status).toBe(
      'ready'
    );
  });

  it('does not overwrite an earlier export of the same day', async () => {
    const { services, platform } = await createStoredServices();

    await services.backups.exportBackup();
    await services.backups.exportBackup();

    expect(await platform.files.listFiles('exports')).toEqual([
      'exports/sowbook-backup-2027-03-09.zip',
      'exports/sowbook-backup-2027-03-09-2.zip',
    ]);
  });

  it('reports a missing photo and still writes a valid backup', async () => {
    const { services, platform, records } = await createStoredServices({
      photoCount: 2,
    });
    await platform.files.deleteFile(records.observations[0].photoPath);

    const result = await services.backups.exportBackup();

    expect(result.missingPhotoCount).toBe(1);
    expect(
      await validateBytes(services, platform.shareSheet.sharedFiles[0].bytes)
    ).toMatchObject({
      status: 'valid',
      counts: { observations: 2, photos: 1 },
    });
  });

  it('writes a valid backup without photos on request', async () => {
    const { services, platform } = await createStoredServices();

    await services.backups.exportBackup({ includePhotos: false });

    const [{ name, bytes }] = platform.shareSheet.sharedFiles;
    expect(name).toBe('sowbook-backup-no-photos-2027-03-09.zip');
    expect(await validateBytes(services, bytes)).toMatchObject({
      status: 'valid',
      counts: { observations: 1, photos: 0 },
    });
  });

  it('reports increasing progress that ends at 100', async () => {
    const { services } = await createStoredServices({ photoCount: 3 });
    const percents = [];

    await services.backups.exportBackup({
      onProgress: percent => percents.push(percent),
    });

    expect(percents).toHaveLength(4);
    expect(percents).toEqual([...percents].sort((a, b) => a - b));
    expect(percents.at(-1)).toBe(100);
  });

  it('leaves no file and shares nothing when cancelled', async () => {
    const { services, platform } = await createStoredServices({
      photoCount: 3,
    });
    const controller = new AbortController();

    await expect(
      services.backups.exportBackup({
        signal: controller.signal,
        onProgress: () => controller.abort(),
      })
    ).rejects.toThrow(OperationCancelledError);

    expect(await platform.files.listFiles('exports')).toEqual([]);
    expect(platform.shareSheet.sharedFiles).toEqual([]);
  });

  it('leaves no file when the disk fills up midway', async () => {
    const { services, platform } = await createStoredServices({
      photoCount: 3,
    });

    await expect(
      services.backups.exportBackup({
        onProgress: () => (platform.files.availableBytes = 0),
      })
    ).rejects.toThrow(StorageFullError);

    expect(await platform.files.listFiles('exports')).toEqual([]);
  });

  it('shares nothing when the storage silently drops a write', async () => {
    const { services, platform } = await createStoredServices();
    const openWriter = platform.files.openWriter.bind(platform.files);
    platform.files.openWriter = async path => ({
      ...(await openWriter(path)),
      append: async () => undefined,
    });

    await expect(services.backups.exportBackup()).rejects.toThrow(
      'Incomplete backup'
    );

    expect(platform.shareSheet.sharedFiles).toEqual([]);
  });

  it('keeps a photo whose observation is deleted during the export', async () => {
    const { services, platform, records } = await createStoredServices({
      photoCount: 5,
    });
    let deletion;

    await services.backups.exportBackup({
      onProgress: () => {
        deletion ??= services.observations.deleteObservations([
          records.observations[4].id,
        ]);
      },
    });
    await deletion;

    expect(
      await validateBytes(services, platform.shareSheet.sharedFiles[0].bytes)
    ).toMatchObject({ status: 'valid', counts: { photos: 5 } });
  });

  it('refuses before writing when the backup exceeds the free space', async () => {
    const { services, platform } = await createStoredServices();
    platform.files.availableBytes = 100;

    expect(await services.backups.exportBackup()).toMatchObject({
      status: 'refused',
      limit: 'freeSpace',
      canOmitPhotos: true,
    });
    expect(await platform.files.listFiles('exports')).toEqual([]);
  });
});

describe('findExceededLimit', () => {
  const plan = { dataSource: { size: 1 }, photoSources: [], archiveSize: 1 };
  const listPhotos = count => Array(count).fill({ size: 1 });

  it.each([
    [null, { dataSource: { size: 100_000_000 } }],
    ['dataSize', { dataSource: { size: 100_000_001 } }],
    [null, { photoSources: [{ size: 25_000_000 }] }],
    ['photoSize', { photoSources: [{ size: 25_000_001 }] }],
    [null, { photoSources: listPhotos(64_999) }],
    ['entryCount', { photoSources: listPhotos(65_000) }],
    [null, { archiveSize: 4_294_967_295 }],
    ['archiveSize', { archiveSize: 4_294_967_296 }],
  ])('returns %s for boundary case %#', (expectedLimit, overrides) => {
    expect(findExceededLimit({ ...plan, ...overrides }, Infinity)).toBe(
      expectedLimit
    );
  });
});

describe('export status', () => {
  async function createChangedServices() {
    const { services, platform } = await createStoredServices();
    await services.batches.createBatch(buildBatchInput());
    return { services, platform };
  }

  it('records the time of a full export', async () => {
    const { services } = await createChangedServices();

    await services.backups.exportBackup();

    expect(await services.backups.getStatus()).toMatchObject({
      lastExportAt: '2027-03-09T08:00:00.000Z',
      hasUnexportedChanges: false,
    });
  });

  it('is unchanged by a backup without photos', async () => {
    const { services } = await createChangedServices();

    await services.backups.exportBackup({ includePhotos: false });

    expect(await services.backups.getStatus()).toMatchObject({
      lastExportAt: null,
      hasUnexportedChanges: true,
    });
  });

  it('is unchanged when the share sheet fails to open', async () => {
    const { services, platform } = await createChangedServices();
    platform.shareSheet.shareFile = () => Promise.reject(new Error('No sheet'));

    await expect(services.backups.exportBackup()).rejects.toThrow('No sheet');

    expect(await services.backups.getStatus()).toMatchObject({
      lastExportAt: null,
      hasUnexportedChanges: true,
    });
  });

  it('counts a change made while the zip is written as unexported', async () => {
    const { services } = await createChangedServices();
    let change;

    await services.backups.exportBackup({
      onProgress: () => {
        change ??= services.batches.createBatch(buildBatchInput());
      },
    });
    await change;

    expect((await services.backups.getStatus()).hasUnexportedChanges).toBe(
      true
    );
  });

  it('counts a change made while the share sheet is open as unexported', async () => {
    const { services, platform } = await createChangedServices();
    platform.shareSheet.shareFile = () =>
      services.batches.createBatch(buildBatchInput());

    await services.backups.exportBackup();

    expect((await services.backups.getStatus()).hasUnexportedChanges).toBe(
      true
    );
  });

  it.each([
    ['2027-04-07T23:59', false],
    ['2027-04-08T00:00', true],
  ])('on %s, a prompt for 9 March is due: %s', async (now, isDue) => {
    const { services, platform } = await createChangedServices();
    platform.clock.setTime(now);

    expect(await services.backups.isPromptDue()).toBe(isDue);
  });

  it('never prompts when nothing changed after the export', async () => {
    const { services, platform } = await createChangedServices();
    await services.backups.exportBackup();
    platform.clock.setTime('2028-03-09T08:00');

    expect(await services.backups.isPromptDue()).toBe(false);
  });

  it.each([
    ['2027-05-30T08:00', false],
    ['2027-05-31T08:00', true],
  ])('on %s, a prompt dismissed on 1 May is due: %s', async (now, isDue) => {
    const { services, platform } = await createChangedServices();
    platform.clock.setTime('2027-05-01T08:00');
    await services.backups.dismissPrompt();
    platform.clock.setTime(now);

    expect(await services.backups.isPromptDue()).toBe(isDue);
  });
});
