import { execFileSync } from 'node:child_process';

import { expect, test } from './fixtures';

async function openBackupScreen(app) {
  await app.pressButton('Settings');
  await app.pressButton(/^Backup & Export/);
}

async function exportSampleBackup(app, outputPath) {
  await app.openApp('data=sample');
  await openBackupScreen(app);
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressButton('Export backup'),
  ]);
  expect(download.suggestedFilename()).toBe('sowbook-backup-2027-03-09.zip');
  await download.saveAs(outputPath);
  const toastText = await app.getText(/^Backup made with/).textContent();
  return { countsText: toastText.replace('Backup made with ', '') };
}

async function restoreFromToday(app, backupPath, countsText) {
  await app.pressButton('Restore a backup');
  await app.chooseFile('Choose a backup file', backupPath);
  await app.pressButton('Replace all data');
  await expect(app.getText(`This phone now has ${countsText}`)).toBeVisible();
  await app.pressButton('Go to Today');
}

async function expectSamplePhoto(app) {
  await app.openBatch('Sungold tomato');
  const thumbnail = app
    .getControl('button', 'View photo from 9 March')
    .locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalWidth', 1000);
}

test('exports, deletes everything, restores and shows the photo', async ({
  app,
}, testInfo) => {
  const backupPath = testInfo.outputPath('backup.zip');
  const { countsText } = await exportSampleBackup(app, backupPath);

  await app.pressButton(/^Delete all data/);
  await app.getControl('checkbox', /^I understand/).click();
  await app.pressButton('Delete everything');
  await expect(app.getText('No batches yet')).toBeVisible();
  await restoreFromToday(app, backupPath, countsText);

  await expectSamplePhoto(app);
});

test('an export passes unzip -t, and restores after zip has packed it again', async ({
  app,
}, testInfo) => {
  const { countsText } = await exportSampleBackup(
    app,
    testInfo.outputPath('backup.zip')
  );
  const runTool = (command, ...parameters) =>
    execFileSync(command, parameters, {
      cwd: testInfo.outputDir,
      encoding: 'utf8',
    });

  expect(runTool('unzip', '-t', 'backup.zip')).toContain('No errors detected');
  runTool('unzip', 'backup.zip', '-d', 'Spring backup');
  runTool('zip', '-r', 'rezipped.zip', 'Spring backup');
  await app.openApp();
  await restoreFromToday(app, testInfo.outputPath('rezipped.zip'), countsText);

  await expectSamplePhoto(app);
});
