import { test } from './fixtures';

test('tasks', async ({ app, captureScreen, sampleDataSet }) => {
  await app.openApp(`data=${sampleDataSet}`);
  await app.openTab('Tasks');
  await captureScreen('tasks-strip');
  await app.pressButton(/show the whole month/);
  await app.pressButton(/^Thursday 11 March/);
  await captureScreen('tasks-month');
  await app.getControl('radio', 'All open').click();
  await captureScreen('tasks-open');
});

test('task editor', async ({ app, captureScreen, sampleDataSet }) => {
  await app.openApp(`data=${sampleDataSet}&fault=notifications`);
  await app.openTab('Tasks');
  await app.pressButton('Add task');
  await app.pressButton(/^Batch:/);
  await captureScreen('task-batch-picker');
  await app.pressButton(/^Genovese basil/);
  await app.pressButton('Water');
  await app.getControl('radio', 'Every N days').click();
  await app.getControl('switch', 'Reminder').click();
  await captureScreen('task-editor', 1.3);
  await app.pressButton('Save task');
  await captureScreen('tasks-reminders-off');
});
