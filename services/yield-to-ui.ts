const TIME_SLICE_MS = 16;

/**
 * Returns a function to await in each iteration of a long loop. Once per time
 * slice it waits for a timer, because awaiting a promise alone never lets the
 * UI draw or handle a tap.
 */
export function createUiYielder(): () => Promise<void> {
  let sliceStartMs = Date.now();
  return async () => {
    if (Date.now() - sliceStartMs < TIME_SLICE_MS) return;
    await new Promise(resolve => setTimeout(resolve, 0));
    sliceStartMs = Date.now();
  };
}
