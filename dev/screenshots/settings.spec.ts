import { test } from './fixtures';

test('settings', async ({ app, captureScreen, sampleDataSet }) => {
  await app.openApp(`data=${sampleDataSet}`);
  await app.pressButton('Settings');
  await captureScreen('settings');
  await app.pressButton('Help');
  await captureScreen('help', 1.5);
  await app.pressButton('Back');
  await app.pressButton('Legal');
  await captureScreen('legal', 1.5);
  await app.pressButton('Back');
  await app.pressButton(/^Starter offsets/);
  await captureScreen('starter-offsets');
  await app.pressButton(/^Typical indoor start/);
  await captureScreen('starter-offset-editor');
});
