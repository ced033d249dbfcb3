import JSZip from 'jszip';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { loadRecordSet } from '@/services/backup/export-plan';

import { PHOTO_BYTES } from '../../fakes/fake-pickers';
import {
  buildBatch,
  buildObservation,
  buildRecordSet,
  buildSeason,
  buildTask,
  createTestId,
} from '../../support/builders';
import { buildZip } from './zip-builder';

export function readFixture(path) {
  return Uint8Array.from(readFileSync(join(__dirname, '../../fixtures', path)));
}

/** One record of each type, with `photoCount` observations on 9 March that have a photo. */
export function buildRecords({ variety = 'Tomato', photoCount = 1 } = {}) {
  const season = buildSeason();
  const batch = buildBatch({
    seasonId: season.id,
    variety,
    status: 'germinating',
  });
  return buildRecordSet({
    seasons: [season],
    batches: [batch],
    observations: Array.from({ length: photoCount }, () =>
      buildObservation({
        batchId: batch.id,
        observedAt: '2027-03-09T07:00:00.000Z',
        photoPath: `photos/${createTestId()}.jpg`,
      })
    ),
    tasks: [
      buildTask({ seasonId: season.id, batchId: batch.id, reminderOn: true }),
    ],
    starterOffsets: [
      {
        id: createTestId(),
        label: 'Quick',
        germStartDays: 2,
        germEndDays: 6,
        transplantDays: null,
      },
    ],
  });
}

export function buildBackupData(options = {}) {
  return {
    schemaVersion: 1,
    exportedAt: '2027-03-09T08:00:00.000Z',
    ...buildRecords(options),
  };
}

/** `data.json`, then an entry for each photo that `data` refers to. */
export function listBackupEntries(data) {
  return [
    { name: 'data.json', content: JSON.stringify(data) },
    ...data.observations
      .filter(item => item.photoPath)
      .map(item => ({ name: item.photoPath, content: PHOTO_BYTES })),
  ];
}

export function buildBackupZip(data = buildBackupData()) {
  return buildZip(listBackupEntries(data));
}

/** Stores `records`, and a file for each of their photos. */
export async function storeRecords({ repository, files }, records) {
  await repository.replaceAllRecords(records);
  for (const { photoPath } of records.observations) {
    if (photoPath) await files.writeFile(photoPath, PHOTO_BYTES);
  }
}

/** Every record, with each photo's bytes instead of its path, which a restore changes. */
export async function loadContent({ repository, files }) {
  const records = await loadRecordSet(repository);
  return {
    ...records,
    observations: await Promise.all(
      records.observations.map(async ({ photoPath, ...observation }) => ({
        ...observation,
        photo: photoPath && (await files.readFile(photoPath)),
      }))
    ),
  };
}

export async function validateBytes(services, bytes, options = {}) {
  const document = { name: 'backup.zip', path: 'imports/backup' };
  await services.context.platform.files.writeFile(document.path, bytes);
  return services.restore.validateBackup(document, options);
}

export async function restoreBytes(services, bytes) {
  const backup = await validateBytes(services, bytes);
  expect(backup.errors?.messages).toBeUndefined();
  await services.restore.restoreBackup(backup);
}

/** Opens the last shared file with jszip, independently of the app's reader. */
export async function openSharedZip({ shareSheet }) {
  const zip = await JSZip.loadAsync(shareSheet.sharedFiles.at(-1).bytes, {
    checkCRC32: true,
  });
  return { zip, data: JSON.parse(await zip.file('data.json').async('string')) };
}
