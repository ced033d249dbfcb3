import { test } from './fixtures';

test('empty app', async ({ app, captureScreen }) => {
  await app.openApp();
  await captureScreen('today-empty');
  await app.openTab('Batches');
  await captureScreen('batches-empty');
  await app.openTab('Tasks');
  await captureScreen('tasks-calendar-empty');
  await app.getControl('radio', 'All open').click();
  await captureScreen('tasks-open-empty');
  await app.openTab('Seasons');
  await app.pressButton(/^2027/);
  await captureScreen('season-empty');
});

test('today', async ({ app, captureScreen, sampleDataSet }) => {
  await app.openApp(`data=${sampleDataSet}`);
  await captureScreen('today');
  await captureScreen('today-full', 2);
  await app.pressButton(/^Postpone Pot up peppers/);
  await captureScreen('task-postpone');
  await app.pressButton('Cancel');
  await app.getControl('checkbox', /^Water the trays/).click();
  await app.getControl('button', 'Undo').waitFor();
  await captureScreen('task-completed');
});

test('due batches', async ({ app, captureScreen }) => {
  await app.openApp('data=due-batches');
  await captureScreen('today-due-batches');
});

test('nothing due', async ({ app, captureScreen }) => {
  await app.openApp('data=nothing-due');
  await captureScreen('today-nothing-due');
});

test('errors', async ({ app, captureScreen }) => {
  await app.openApp('fault=database');
  await captureScreen('database-error');
  await app.openApp('fault=read');
  await captureScreen('load-error');
});
