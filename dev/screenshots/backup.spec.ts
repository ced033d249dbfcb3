import type { Page } from '@playwright/test';
import JSZip from 'jszip';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { BackupData } from '@/domain/backup/format';

import type { PreviewPage } from '../playwright/preview-page';
import { test } from './fixtures';

interface BackupFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

const SMALL_BACKUP_PATH = path.resolve(
  __dirname,
  '../../test/fixtures/v1/backup.zip'
);

function createBackupFile(buffer: Buffer): BackupFile {
  const name = 'sowbook-backup-2027-03-09.zip';
  return { name, mimeType: 'application/zip', buffer };
}

/** The small backup with a missing batch and with fields out of range. */
async function createInvalidBackup(): Promise<BackupFile> {
  const zip = await JSZip.loadAsync(await readFile(SMALL_BACKUP_PATH));
  const json = await zip.file('data.json')?.async('string');
  const data = JSON.parse(json ?? '') as BackupData;
  data.batches = data.batches.slice(1).map(batch => ({
    ...batch,
    seedQuantity: batch.seedQuantity - 10,
  }));
  data.tasks = data.tasks.map(task => ({ ...task, repeatEveryDays: 90 }));
  zip.file('data.json', JSON.stringify(data));
  return createBackupFile(await zip.generateAsync({ type: 'nodebuffer' }));
}

async function openBackupScreen(
  app: PreviewPage,
  dataSetName: string
): Promise<void> {
  await app.openApp(`data=${dataSetName}`);
  await app.pressButton('Settings');
  await app.pressButton(/^Backup & Export/);
}

async function exportBackup(app: PreviewPage): Promise<BackupFile> {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton('Export backup'),
  ]);
  return createBackupFile(await readFile(await download.path()));
}

/** Makes a long operation yield at every step, and stalls it once its bar passes 30%. */
async function stallProgress(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { now: getTime } = Date;
    const startTimer = window.setTimeout.bind(window);
    let offsetMs = 0;
    Date.now = () => getTime() + (offsetMs += 20);
    window.setTimeout = ((callback: () => void, delayMs: number) => {
      const bar = document.querySelector('[role=progressbar]');
      const isStalled =
        delayMs === 0 && Number(bar?.getAttribute('aria-valuenow')) > 30;
      return startTimer(callback, isStalled ? 600_000 : delayMs);
    }) as typeof window.setTimeout;
  });
}

async function waitForStall(app: PreviewPage): Promise<void> {
  await app.getText(/^([3-9]\d|100)%$/).waitFor();
}

test('backup and export', async ({ app, captureScreen, sampleDataSet }) => {
  await openBackupScreen(app, sampleDataSet);
  await captureScreen('backup');
  await app.pressButton(/^Export observations as CSV/);
  await captureScreen('backup-csv-dialog');
  await app.pressButton('Cancel');
  await app.pressButton(/^Delete all data/);
  await captureScreen('backup-delete-dialog');
  await app.pressButton('Cancel');
  await exportBackup(app);
  await captureScreen('backup-exported', 1.3);
  await stallProgress(app.page);
  await app.pressButton('Export backup');
  await waitForStall(app);
  await captureScreen('backup-progress');
});

test('restore', async ({ app, captureScreen, sampleDataSet }) => {
  await openBackupScreen(app, sampleDataSet);
  await app.pressButton(/^Restore a backup/);
  await captureScreen('restore-file');
  await app.chooseFile('Choose a backup file', await createInvalidBackup());
  await captureScreen('restore-invalid');
  await app.chooseFile(
    'Choose another file',
    createBackupFile(await readFile(SMALL_BACKUP_PATH))
  );
  await captureScreen('restore-comparison');
  await app.pressButton('Replace all data');
  await captureScreen('restore-confirmation');
  await app.pressButton('Replace all data');
  await app.getText('Backup restored').waitFor();
  await captureScreen('restore-result');
});

test('restore failure', async ({ app, page, captureScreen }) => {
  await app.openApp();
  await app.pressButton('Restore a backup');
  await app.chooseFile('Choose a backup file', SMALL_BACKUP_PATH);
  await app.getText('Backup from 9 March').waitFor();
  // Staging a photo needs a new id.
  await page.evaluate(() => {
    crypto.randomUUID = () => {
      throw new Error('Simulated: randomUUID');
    };
  });
  await app.pressButton('Replace all data');
  await captureScreen('restore-failure');
});

test('restore progress', async ({ app, captureScreen }) => {
  await openBackupScreen(app, 'sample');
  const file = await exportBackup(app);

  await app.openApp();
  await app.pressButton('Restore a backup');
  await stallProgress(app.page);
  await app.chooseFile('Choose a backup file', file);
  await waitForStall(app);
  await captureScreen('restore-checking');

  await app.openApp();
  await app.pressButton('Restore a backup');
  await app.chooseFile('Choose a backup file', file);
  await captureScreen('restore-fresh-install');
  await stallProgress(app.page);
  await app.pressButton('Replace all data');
  await waitForStall(app);
  await captureScreen('restore-progress');
});

test('backup prompt', async ({ app, page, captureScreen }) => {
  await app.openApp();
  await app.pressButton('Add your first batch');
  await app.fillField('Variety', 'Tomato');
  await app.fillField('Number of seeds', '20');
  await app.pressButton('Save batch');
  await app.getControl('button', 'Add task').waitFor();
  await page.evaluate(() => {
    const { now: getTime } = Date;
    Date.now = () => getTime() + 31 * 86_400_000;
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await app.pressButton('Back');
  await app.getControl('button', 'Export backup').waitFor();
  await captureScreen('backup-prompt');
});

test('export faults', async ({ app, captureScreen, sampleDataSet }) => {
  await openBackupScreen(app, `${sampleDataSet}&fault=disk`);
  await app.pressButton('Export backup');
  await captureScreen('backup-no-space');
  await openBackupScreen(app, `${sampleDataSet}&fault=photos`);
  await app.pressButton('Export backup');
  await app.getControl('button', 'Close').waitFor();
  await captureScreen('backup-missing-photos');
});
