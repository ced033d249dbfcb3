import type JSZip from 'jszip';

import type { OperationMonitor } from '../operation-monitor';

/** jszip processes 16 KiB of input in each `setImmediate` callback. */
const IMMEDIATES_PER_BURST = 8;

/**
 * Runs a jszip stream in short bursts. Left to itself it would block the UI,
 * because React Native runs `setImmediate` callbacks as microtasks.
 */
export class StreamRunner {
  private isEnded = false;
  private error: Error | null = null;

  constructor(
    private readonly stream: JSZip.JSZipStreamHelper<Uint8Array>,
    private readonly monitor: OperationMonitor
  ) {
    stream.on('end', () => (this.isEnded = true));
    stream.on('error', error => (this.error = error));
  }

  /** Leaves the stream paused. Also returns when the stream ends. */
  async runUntil(isComplete: () => boolean = () => false): Promise<void> {
    while (!this.isEnded && !isComplete()) {
      this.stream.resume();
      for (let count = 0; count < IMMEDIATES_PER_BURST; count += 1) {
        await new Promise(resolve => setImmediate(resolve));
        if (isComplete()) break;
      }
      this.stream.pause();
      if (this.error) throw this.error;
      await this.monitor.yieldOrCancel();
    }
  }
}
