// React Native runs setImmediate callbacks as microtasks, so only a timer lets the UI draw.
import { randomBytes } from 'node:crypto';

import { buildObservation } from '../../support/builders';
import { createTestServices } from '../../support/test-services';
import {
  buildBackupData,
  buildBackupZip,
  buildRecords,
  listBackupEntries,
  openSharedZip,
  storeRecords,
  validateBytes,
} from './backup-support';
import { buildZip } from './zip-builder';

const LARGE_PHOTO = Uint8Array.from(randomBytes(3_000_000));

beforeEach(() => {
  jest.spyOn(globalThis, 'setImmediate').mockImplementation(queueMicrotask);
  // Each reading of the clock ends a time slice, whatever the machine's speed.
  let timeMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (timeMs += 16));
});

afterEach(() => jest.restoreAllMocks());

/** How often a chain of timers runs during `operation`. */
async function countTimerRuns(operation) {
  let runCount = 0;
  let timeout;
  function scheduleRun() {
    timeout = setTimeout(() => {
      runCount += 1;
      scheduleRun();
    }, 0);
  }
  scheduleRun();
  await operation();
  clearTimeout(timeout);
  return runCount;
}

it('yields within one large photo of an export, and writes it intact', async () => {
  const { services, platform } = await createTestServices();
  const records = buildRecords();
  const [{ photoPath }] = records.observations;
  await storeRecords(platform, records);
  await platform.files.writeFile(photoPath, LARGE_PHOTO);

  const runCount = await countTimerRuns(() => services.backups.exportBackup());

  expect(runCount).toBeGreaterThan(10);
  const { zip } = await openSharedZip(platform);
  const photo = await zip.file(photoPath).async('uint8array');
  expect(Buffer.compare(photo, LARGE_PHOTO)).toBe(0);
});

it('yields while it inflates and checks one large photo', async () => {
  const { services } = await createTestServices();
  const [dataEntry, { name }] = listBackupEntries(buildBackupData());
  const bytes = buildZip([
    dataEntry,
    { name, content: LARGE_PHOTO, isDeflated: true },
  ]);

  const runCount = await countTimerRuns(() => validateBytes(services, bytes));

  expect(runCount).toBeGreaterThan(24);
});

it('yields while it validates many records', async () => {
  const { services } = await createTestServices();
  const data = buildBackupData();
  data.observations = Array.from({ length: 200 }, () =>
    buildObservation({ batchId: data.batches[0].id })
  );

  const runCount = await countTimerRuns(() =>
    validateBytes(services, buildBackupZip(data))
  );

  expect(runCount).toBeGreaterThan(100);
});
