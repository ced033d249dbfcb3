import { test } from './fixtures';

test('seasons', async ({ app, captureScreen, sampleDataSet }) => {
  await app.openApp(`data=${sampleDataSet}`);
  await app.openTab('Seasons');
  await captureScreen('seasons');
  await app.pressButton('New season');
  await captureScreen('season-new');
  await app.pressButton('Cancel');
  await app.pressButton(/^2027/);
  await captureScreen('season-overview');
  await app.getControl('radio', 'Varieties').click();
  await captureScreen('season-varieties');
  await app.pressButton('Season options');
  await app.pressButton('Archive');
  await captureScreen('season-archive');
});

test('archived season', async ({ app, captureScreen, sampleDataSet }) => {
  await app.openApp(`data=${sampleDataSet}`);
  await app.openTab('Seasons');
  await app.pressButton(/^2026/);
  await captureScreen('season-archived-timeline');
  await app.getControl('radio', 'Overview').click();
  await captureScreen('season-archived-overview');
  await app.pressButton(/^Spring onion/);
  await captureScreen('batch-read-only');
});
