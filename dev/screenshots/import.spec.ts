import path from 'node:path';

import type { PreviewPage } from '../playwright/preview-page';
import { test } from './fixtures';

const FIXTURE_DIRECTORY = path.resolve(__dirname, '../../test/fixtures/csv');

async function openImport(app: PreviewPage): Promise<void> {
  await app.pressButton('Settings');
  await app.pressButton(/^Backup & Export/);
  await app.pressButton(/^Import batches from CSV/);
}

function chooseFixture(app: PreviewPage, name: string): Promise<void> {
  return app.chooseFile(/^Choose .* file$/, path.join(FIXTURE_DIRECTORY, name));
}

test('import', async ({ app, captureScreen }) => {
  await app.openApp();
  await openImport(app);
  await captureScreen('import-file');
  await chooseFixture(app, 'several-years.csv');
  await captureScreen('import-columns');
  await app.pressButton(/^Soil/);
  await captureScreen('import-field-sheet');
  await app.getControl('radio', /^Notes/).click();
  await app.pressButton('Preview batches');
  await app.getControl('switch', /^Mark 2 old batches/).click();
  await captureScreen('import-preview', 2);
  await app.pressButton('Import 6 batches');
  await captureScreen('import-result');

  await app.pressButton('Done');
  await app.pressButton(/^Import batches from CSV/);
  await chooseFixture(app, 'several-years.csv');
  await app.pressButton('Preview batches');
  await captureScreen('import-duplicates', 2);
});

test('import questions', async ({ app, captureScreen }) => {
  await app.openApp();
  await openImport(app);
  await app.chooseFile('Choose a CSV file', {
    name: 'sowings.xlsx',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from([0x50, 0x4b, 3, 4, 0, 0]),
  });
  await captureScreen('import-unreadable');
  await chooseFixture(app, 'unsettled-dates.csv');
  await captureScreen('import-date-question');
  await app.pressButton(/Change the file$/);
  await chooseFixture(app, 'unknown-headings.csv');
  await app.fillField('Seeds in each batch', '0');
  await captureScreen('import-column-questions', 2);
});
