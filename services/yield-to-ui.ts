const TIME_SLICE_MS = 16;

function startTimer(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/**
 * Returns a function to await in each iteration of a long loop. Once per time
 * slice it waits for a timer, because awaiting a promise alone never lets the
 * UI draw or handle a tap.
 */
export function createUiYielder(): () => Promise<void> {
  let sliceStartMs = Date.now();
  // Started with the slice, so that the timer's minimum delay is not idle time.
  let timer = startTimer();
  return async () => {
    if (Date.now() - sliceStartMs < TIME_SLICE_MS) return;
    await timer;
    sliceStartMs = Date.now();
    timer = startTimer();
  };
}
