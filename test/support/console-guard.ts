const LIBRARY_WARNINGS = [
  // @react-navigation/stack imports it.
  "InteractionManager has been deprecated and will be removed in a future release. Please refactor long tasks into smaller ones, and  use 'requestIdleCallback' instead.",
  // Jest loads the compiled ReanimatedSwipeable, whose callbacks the worklets plugin misses. Metro loads its source.
  "[react-native-gesture-handler] Some of the callbacks in the gesture are worklets and some are not. Either make sure that all calbacks are marked as 'worklet' if you wish to run them on the UI thread or use '.runOnJS(true)' modifier on the gesture explicitly to run all callbacks on the JS thread.",
];

/** Fails each test that logs a warning or an error, other than `LIBRARY_WARNINGS`. */
export function installConsoleGuard() {
  const calls = [];
  for (const method of ['warn', 'error']) {
    console[method] = (...parameters) => {
      if (!LIBRARY_WARNINGS.includes(parameters[0])) calls.push(parameters);
    };
  }
  afterEach(() => expect(calls.splice(0)).toEqual([]));
}
