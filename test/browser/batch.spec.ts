import { expect, test } from './fixtures';

test('adds a batch and two observations with a photo, and shows 75%', async ({
  app,
  page,
}) => {
  await app.openApp();
  const photo = {
    name: 'tray.png',
    mimeType: 'image/png',
    buffer: await page.screenshot(),
  };

  await app.pressButton('Add your first batch');
  await app.fillField('Variety', 'Tomato');
  await app.fillField('Number of seeds', '20');
  await app.pickDate(/^Sow date/, '2027-03-01');
  await app.pressButton(/^Use starter offsets/);
  await app.pressButton(/^Typical indoor start/);
  await app.pressButton('Save batch');

  await app.pressButton('Add observation');
  await app.pickDate(/^Date/, '2027-03-07');
  await app.fillField('Sprouted count', '8');
  await app.pressButton('Save observation');

  await app.pressButton('Add observation');
  await app.fillField('Sprouted count', '15');
  await app.chooseFile('Choose photo', photo);
  await expect(app.getControl('button', 'Remove photo')).toBeVisible();
  await app.pressButton('Save observation');

  await expect(app.getText('15 of 20 sprouted')).toBeVisible();
  await expect(app.getText('75%')).toBeVisible();
  const thumbnail = app
    .getControl('button', 'View photo from 9 March')
    .locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 390);
});

test('a swipe reveals Archive and never deletes', async ({ app, page }) => {
  await app.openApp('data=sample');
  await app.openTab('Batches');
  const card = app.getControl('button', /^Genovese basil/);

  await app.swipeLeft(card);
  await app.pressButton('Archive Genovese basil');

  await expect(card).toBeHidden();
  await page.getByRole('switch', { name: 'Include archived' }).click();
  await app.fillField('Search batches', 'basil');
  await expect(
    app.getControl('button', /^Genovese basil, Archived/)
  ).toBeVisible();
});

test('shows the first overdue task without scrolling at 360 × 640', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });

  await app.openApp('data=sample');

  await expect(
    app.getControl('button', /^Pot up peppers, overdue/)
  ).toBeInViewport({ ratio: 1 });
});

test('swipes to the next photo in the viewer', async ({ app }) => {
  await app.openApp('data=sample');
  await app.pressButton(/^Sungold tomato/);
  await app.pressButton('View photo from 9 March');
  await app.pressButton('Previous photo');
  await expect(app.getText('Day 5 · 3 of 20 sprouted')).toBeVisible();

  await app.swipeLeft(app.page.locator('body'));

  await expect(app.getText('Day 8 · 15 of 20 sprouted')).toBeVisible();
});
