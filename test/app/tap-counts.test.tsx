// Each test starts on Today and lists every tap of the job. Typing is not a tap.
import {
  buildBatchInput,
  buildObservationInput,
  buildTaskInput,
} from '../support/builders';
import { fillField, pressControl, renderApp } from '../support/render-app';

let tapCount;

beforeEach(() => {
  tapCount = 0;
});

function tapControl(role, name) {
  tapCount += 1;
  return pressControl(role, name);
}

const createTask = services => services.tasks.createTask(buildTaskInput());

it('completes a task in 1 tap', async () => {
  const { repository } = await renderApp({ arrange: createTask });

  await tapControl('checkbox', 'Water');

  expect(await repository.findTasks()).toMatchObject([
    { completedAt: expect.any(String) },
  ]);
  expect(tapCount).toBe(1);
});

it('postpones a task in 2 taps', async () => {
  const { repository } = await renderApp({ arrange: createTask });

  await tapControl('button', 'Postpone Water');
  await tapControl('button', /^In 3 days/);

  expect(await repository.findTasks()).toMatchObject([
    { dueAt: '2027-03-12T09:00:00.000Z' },
  ]);
  expect(tapCount).toBe(2);
});

it('records one more sprout in 3 taps', async () => {
  const { repository } = await renderApp({
    arrange: async services => {
      const { id } = await services.batches.createBatch(buildBatchInput());
      await services.observations.createObservation(
        id,
        buildObservationInput({ sproutedCount: 8 })
      );
    },
  });

  await tapControl('button', 'Count Tomato');
  await tapControl('button', 'Sprouted count, one more');
  await tapControl('button', 'Save observation');

  expect(await repository.findObservations()).toMatchObject([
    { sproutedCount: 8 },
    { sproutedCount: 9 },
  ]);
  expect(tapCount).toBe(3);
});

it('records one more sprout in each of ten trays in 12 taps', async () => {
  const varieties = Array.from({ length: 10 }, (_, index) => `Tray ${index}`);
  const { repository } = await renderApp({
    arrange: async services => {
      for (const variety of varieties)
        await services.batches.createBatch(buildBatchInput({ variety }));
    },
  });

  await tapControl('button', 'Check trays');
  for (const variety of varieties)
    await tapControl('button', `${variety} count, one more`);
  await tapControl('button', 'Save 10 counts');

  expect(
    (await repository.findObservations()).map(item => item.sproutedCount)
  ).toEqual(Array(10).fill(1));
  expect(tapCount).toBe(12);
});

it('sows a known variety with its last offsets in 5 taps', async () => {
  const { repository } = await renderApp({
    arrange: services => services.batches.createBatch(buildBatchInput()),
  });

  await tapControl('tab', 'Batches');
  await tapControl('button', 'Add batch');
  await fillField('Variety', 'to');
  await tapControl('button', 'Tomato');
  await tapControl('button', 'Use last quantity and offsets');
  await tapControl('button', 'Save batch');

  expect((await repository.findBatches())[1]).toMatchObject({
    variety: 'Tomato',
    seedQuantity: 20,
    sowDate: '2027-03-09',
    germStartDays: 5,
    germEndDays: 10,
    transplantDays: 42,
  });
  expect(tapCount).toBe(5);
});
