import { test } from './fixtures';

test('batch list', async ({ app, captureScreen, sampleDataSet }) => {
  await app.openApp(`data=${sampleDataSet}`);
  await app.openTab('Batches');
  await captureScreen('batches');
  await app.getControl('switch', 'Include archived').click();
  await app.fillField('Search batches', 'tomatoe');
  await captureScreen('batches-close-matches');
  await app.fillField('Search batches', 'okra');
  await captureScreen('batches-no-match');
  await app.pressButton('Clear search');
  await app.swipeLeft(app.getControl('button', /^Genovese basil/));
  await captureScreen('batches-swipe');
  await app.pressButton(/^Delete Genovese basil/);
  await captureScreen('batch-delete');
});

test('batch detail', async ({ app, captureScreen, sampleDataSet }) => {
  await app.openApp(`data=${sampleDataSet}`);
  await app.openBatch('Sungold tomato');
  await captureScreen('batch-detail');
  await captureScreen('batch-detail-full', 2.4);
  await app.pressButton('Batch options');
  await captureScreen('batch-menu');
  await app.pressButton('Mark done');
  await captureScreen('batch-mark-done');
  await app.pressButton('Cancel');
  await app.pressButton(/^Edit next step/);
  await captureScreen('batch-next-step');
});

test('batch states', async ({ app, captureScreen, sampleDataSet }) => {
  await app.openApp(`data=${sampleDataSet}`);
  await app.openBatch('Flat-leaf parsley');
  await captureScreen('batch-no-sprouts');
  await app.pressButton('Back');
  await app.openBatch('Marketmore cucumber');
  await captureScreen('batch-planned');
  await app.pressButton('Sown today');
  await captureScreen('batch-sown-today');
});

test('batch editor', async ({ app, captureScreen, sampleDataSet }) => {
  await app.openApp(`data=${sampleDataSet}&fault=disk`);
  await app.openTab('Batches');
  await app.pressButton('Add batch');
  await app.pressButton('Save batch');
  await captureScreen('batch-editor-errors');
  await app.fillField('Variety', 'sun');
  await app.pressButton(/^Sungold tomato/);
  await app.pressButton('Use last quantity and offsets');
  await app.getControl('switch', 'Repeat this sowing').click();
  await captureScreen('batch-editor-full', 2.4);
  await app.pressButton(/^Sow date/);
  await captureScreen('date-sheet');
  await app.pressButton('Cancel');
  await app.pressButton(/^Use starter offsets/);
  await captureScreen('batch-editor-offsets');
  await app.pressButton('Cancel');
  await app.pressButton('Save batch');
  await captureScreen('batch-editor-disk-full');
  await app.pressButton('Close');
  await captureScreen('discard-changes');
});

test('charts', async ({ app, captureScreen }) => {
  await app.openApp('data=charts');
  const varieties = [
    'No observations',
    'One observation',
    'Two observations',
    '200 observations',
    'Falling count',
    'Zero before sowing',
    'Sprouts before sowing',
  ];
  for (const [index, variety] of varieties.entries()) {
    await app.openBatch(variety);
    await captureScreen(`chart-${index + 1}`, 1.2);
    await app.pressButton('Back');
  }
  await app.openTab('Seasons');
  await app.pressButton(/^2027/);
  await captureScreen('season-across-new-year');
});
