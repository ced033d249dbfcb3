import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '@/app/App';
import { useViewStore } from '@/hooks/useViewStore';
import { openServices } from '@/services/open-services';

import { createSqlRepository, createTestPlatform } from './test-services';

/** Longer than a screen transition and the tick of a task; shorter than a toast. */
const SETTLE_TIME_MS = 700;
const SETTLE_STEP_COUNT = 4;

let networkSpies;

beforeEach(() => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  useViewStore.setState(useViewStore.getInitialState());
  AppState.addEventListener.mockClear();
  networkSpies = ['fetch', 'XMLHttpRequest', 'WebSocket'].map(
    name => (globalThis[name] = jest.fn())
  );
});

// Every test of the real App also proves that it made no network request.
afterEach(() => {
  jest.clearAllTimers();
  expect(networkSpies.flatMap(spy => spy.mock.calls)).toEqual([]);
});

/** Lets pending promises, renders, transitions and short timers finish. */
export async function settleApp() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await act(() =>
      jest.advanceTimersByTimeAsync(SETTLE_TIME_MS / SETTLE_STEP_COUNT)
    );
  }
}

/** Renders the real App on `platform`, as a launch does. */
export async function launchApp(platform) {
  render(<App platform={platform} />);
  await settleApp();
}

/**
 * Renders the real App on real SQL. Takes the options of `createTestPlatform`,
 * and `arrange(services, platform)`, which prepares records before the launch.
 */
export async function renderApp({ arrange, ...options } = {}) {
  const repository = options.repository ?? (await createSqlRepository());
  const platform = createTestPlatform({ ...options, repository });
  const arranged = await arrange?.(await openServices(platform), platform);
  await launchApp(platform);
  return { platform, repository, arranged };
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settleApp();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function openTab(name) {
  return pressControl('tab', new RegExp(`^${name}`));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settleApp();
}

/** Presses the field `name` and answers the picker with `localTime`, such as `2027-03-01T12:00`. */
export function pickDateTime(platform, name, localTime) {
  platform.datePicker.nextValues.push(localTime);
  return pressButton(name);
}

export async function openBatch(variety) {
  await openTab('Batches');
  await pressButton(new RegExp(`^${variety},`));
}

export async function returnToForeground() {
  const listeners = AppState.addEventListener.mock.calls.filter(
    ([type]) => type === 'change'
  );
  await act(async () =>
    listeners.forEach(([, listener]) => listener('active'))
  );
  await settleApp();
}
