import { DateFormatter } from '@/domain/date-formatter';
import { toLocalDate } from '@/domain/dates';
import { SerialQueue } from '@/domain/serial-queue';
import type { Platform } from '@/types/platform';
import type { CalendarDate, Instant } from '@/types/records';
import type { Repository } from '@/types/repository';

import { DeviceState } from './device-state';

/** What the services share: storage, the clock, the write queue and the change signal. */
export class ServiceContext {
  readonly formatter: DateFormatter;
  readonly deviceState: DeviceState;
  private readonly writeQueue = new SerialQueue();
  private readonly changeListeners = new Set<() => void>();

  constructor(
    readonly platform: Platform,
    readonly repository: Repository
  ) {
    this.formatter = new DateFormatter(platform.locale, platform.clock);
    this.deviceState = new DeviceState(platform.keyValueStore);
  }

  getNow(): Instant {
    return this.platform.clock.getCurrentTime().toISOString();
  }

  getToday(): CalendarDate {
    return toLocalDate(this.platform.clock.getCurrentTime());
  }

  /**
   * Runs `operation` while no other write runs, so that its reads still hold
   * when it commits. Not re-entrant.
   */
  runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.writeQueue.enqueue(operation);
  }

  /** `runExclusive` for a change to the user's records: screens reload after it. */
  runWrite<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.runExclusive(async () => {
      const result = await operation();
      await this.recordUnexportedChange();
      this.notifyChange();
      return result;
    });
  }

  /** Returns the function that unsubscribes. */
  subscribeToChanges(listener: () => void): () => void {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  }

  notifyChange(): void {
    for (const listener of this.changeListeners) listener();
  }

  private async recordUnexportedChange(): Promise<void> {
    try {
      if (await this.deviceState.getValue('firstUnexportedChangeAt')) return;
      await this.deviceState.setValue('firstUnexportedChangeAt', this.getNow());
    } catch {
      // The write has committed, so it must not be reported as failed. The
      // next write sets the value.
    }
  }
}
