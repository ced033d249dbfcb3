import { test } from './fixtures';

test('observation editor', async ({ app, captureScreen, sampleDataSet }) => {
  await app.openApp(`data=${sampleDataSet}&fault=camera`);
  await app.openBatch('Sungold tomato');
  await app.pressButton('Add observation');
  await app.pressButton('Sprouted count, one more');
  await captureScreen('observation-editor');
  await app.fillField('Sprouted count', '9');
  await app.fillField('Height', '1.25');
  await app.pressButton('Take photo');
  await app.pressButton('Save observation');
  await captureScreen('observation-editor-notes', 1.4);
});

test('photos', async ({ app, captureScreen, sampleDataSet }) => {
  await app.openApp(`data=${sampleDataSet}`);
  await app.openBatch('Sungold tomato');
  await app.scrollToButton('View photo from 9 March');
  await app.pressButton('View photo from 9 March');
  await captureScreen('photo-viewer');
  await app.pressButton('Close');
  await app.pressButton(/ sprouted, 22 mm/);
  await captureScreen('observation-editor-photo', 1.4);
});

test('check trays', async ({ app, captureScreen, sampleDataSet }) => {
  await app.openApp(`data=${sampleDataSet}`);
  await app.scrollToButton('Check trays');
  await app.pressButton('Check trays');
  await app.pressButton(/^Sungold tomato.* count, one more/);
  await app.pressButton(/^Genovese basil.*, no change/);
  await captureScreen('check-trays');
});
