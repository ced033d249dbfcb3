import path from 'node:path';

import { createImportCsv } from '@/dev/benchmark/import';

import { expect, test } from './fixtures';

async function previewFile(app, file) {
  await app.openApp();
  await app.openTab('Batches');
  await app.pressButton('Import a spreadsheet');
  await app.chooseFile('Choose a CSV file', file);
  await app.pressButton('Preview batches');
}

test('imports a spreadsheet, finds a batch in its season and undoes the import', async ({
  app,
}) => {
  await previewFile(
    app,
    path.join(__dirname, '../fixtures/csv/european-with-title.csv')
  );
  await app.pressButton('Import 3 batches');
  await expect(app.getText('3 batches imported')).toBeVisible();

  await app.pressButton(/^2026, 2 batches/);
  await app.pressButton(/^Padrón pepper/);
  await expect(app.getText('12 of 16 sprouted')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Back');

  await app.pressButton('Undo import');
  await app.pressButton('Back');
  await expect(app.getText('Nothing sown this season')).toBeVisible();
});

test('scrolls a preview of 5,000 rows to its end with few rows mounted', async ({
  app,
  page,
}) => {
  await previewFile(app, {
    name: 'sowings.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(createImportCsv(5000)),
  });
  await expect(app.getControl('button', 'Import 5,000 batches')).toBeVisible();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(page.getByText(/Row 5001\b/)).toBeInViewport({ timeout: 500 });
  }).toPass();

  expect(await page.getByText(/Row \d+/).count()).toBeLessThan(100);
});
