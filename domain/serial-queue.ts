/** Runs asynchronous operations one at a time, in call order. Not re-entrant. */
export class SerialQueue {
  private tail: Promise<unknown> = Promise.resolve();

  enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.tail.then(operation);
    // The caller receives the rejection; the queue only waits for it.
    this.tail = result.catch(() => undefined);
    return result;
  }
}
