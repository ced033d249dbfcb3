import { createUiYielder } from '@/services/yield-to-ui';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function isSettledWithoutTimers(promise) {
  let isSettled = false;
  void promise.then(() => (isSettled = true));
  for (let count = 0; count < 10; count += 1) await Promise.resolve();
  return isSettled;
}

it('continues at once within the time slice', async () => {
  const yieldToUi = createUiYielder();
  jest.setSystemTime(Date.now() + 15);

  expect(await isSettledWithoutTimers(yieldToUi())).toBe(true);
});

it('waits for a timer after each time slice', async () => {
  const yieldToUi = createUiYielder();

  for (let slice = 0; slice < 2; slice += 1) {
    jest.setSystemTime(Date.now() + 16);
    const promise = yieldToUi();
    expect(await isSettledWithoutTimers(promise)).toBe(false);
    jest.runOnlyPendingTimers();
    expect(await isSettledWithoutTimers(promise)).toBe(true);
  }
});
