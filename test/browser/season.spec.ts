import { expect, test } from './fixtures';

/** Moves the clock and returns to the app, as opening it on a later day does. */
async function returnOnDate(page, date) {
  await page.clock.setSystemTime(`${date}T08:00Z`);
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange'))
  );
}

test('follows a succession from sowing to the next season', async ({
  app,
  page,
}) => {
  await page.clock.install({ time: '2027-03-09T08:10Z' });
  await app.openApp();

  await test.step('sow a succession', async () => {
    await app.pressButton('Add your first batch');
    await app.fillField('Variety', 'Lettuce');
    await app.fillField('Number of seeds', '10');
    await app.pressButton(/^Use starter offsets/);
    await app.pressButton(/^Quick to sprout/);
    await app.getControl('switch', 'Repeat this sowing').click();
    await app.fillField('In total', '2');
    await app.pressButton('Save batch');
    await expect(app.getText('Sow Lettuce · 23 Mar')).toBeVisible();
  });

  await test.step('count the tray', async () => {
    await app.openTab('Today');
    await returnOnDate(page, '2027-03-13');
    await expect(app.getText('Day 4 · window ends in 2 days')).toBeVisible();
    await app.pressButton('Check trays');
    await app.fillField('Lettuce count', '8');
    await app.pressButton('Save 1 count');
    await expect(app.getText('80%')).toBeVisible();
  });

  await test.step('sow the planned batch', async () => {
    await returnOnDate(page, '2027-03-23');
    await app.getControl('checkbox', 'Sow Lettuce').click();
    await app.pressButton('Sown today');
    await expect(app.getText('Lettuce sown today')).toBeVisible();
  });

  await test.step('finish both batches', async () => {
    await returnOnDate(page, '2027-04-14');
    await app.pressButton('Mark Lettuce done');
    await expect(app.getText('15 days late')).toBeHidden();
    await app.pressButton('Mark Lettuce done');
    await expect(app.getText('Nothing due')).toBeVisible();
  });

  await test.step('archive, and sow from the record a year later', async () => {
    await returnOnDate(page, '2028-03-01');
    await app.openTab('Seasons');
    await app.pressButton('Options for 2027');
    await app.pressButton('Archive');
    await app.pressButton('Archive season');
    await expect(app.getControl('button', /^2028, Active/)).toBeVisible();
    await app.openTab('Today');
    await app.pressButton('Add a batch');
    await app.pressButton('Lettuce');
    await expect(app.getText('2027: 80%, first sprout on day 4')).toBeVisible();
  });
});
