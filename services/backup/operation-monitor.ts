import { createUiYielder } from '../yield-to-ui';

export interface OperationOptions {
  /** Aborting it rejects the operation with `OperationCancelledError`. */
  signal?: AbortSignal;
  /** Called with a whole number from 0 to 100, when it changes. */
  onProgress?: (percent: number) => void;
}

export class OperationCancelledError extends Error {
  override readonly name = 'OperationCancelledError';
}

/** Progress, cancellation and time slicing for one long operation. */
export class OperationMonitor {
  private readonly yieldToUi = createUiYielder();
  private percent = 0;

  constructor(private readonly options: OperationOptions) {}

  /** Awaited between the steps of a loop. */
  async yieldOrCancel(): Promise<void> {
    await this.yieldToUi();
    if (this.options.signal?.aborted) {
      throw new OperationCancelledError('The signal was aborted');
    }
  }

  reportProgress(completedCount: number, totalCount: number): void {
    const percent = Math.floor((completedCount * 100) / totalCount);
    if (percent === this.percent) return;
    this.percent = percent;
    this.options.onProgress?.(percent);
  }
}
