import { MemoryNotificationScheduler } from '@/dev/adapters/memory-notification-scheduler';

/** Records scheduled and cancelled ids, and delivers responses on demand. */
export class FakeNotificationScheduler extends MemoryNotificationScheduler {
  scheduledIds = [];
  cancelledIds = [];
  dismissedTaskIds = [];
  promptCount = 0;
  /** When set, `schedule` rejects with this error. */
  scheduleError = null;
  /** Delivered to the first subscriber, as on a cold start. */
  launchResponse = null;
  private listeners = new Set();

  constructor(private readonly clock) {
    super();
  }

  /** The pending reminders, soonest first. */
  get pending() {
    return [...this.remindersById.values()].sort((first, second) =>
      first.dueAt.localeCompare(second.dueAt)
    );
  }

  async requestPermission() {
    this.promptCount += 1;
    return super.requestPermission();
  }

  async schedule(reminder) {
    if (this.scheduleError) throw this.scheduleError;
    if (new Date(reminder.dueAt) <= this.clock.getCurrentTime()) {
      throw new Error(`dueAt=${reminder.dueAt} is not in the future`);
    }
    const notificationId = await super.schedule(reminder);
    this.scheduledIds.push(notificationId);
    return notificationId;
  }

  async cancel(notificationId) {
    this.cancelledIds.push(notificationId);
    await super.cancel(notificationId);
  }

  async dismiss(taskId) {
    this.dismissedTaskIds.push(taskId);
  }

  subscribeToResponses(listener) {
    this.listeners.add(listener);
    if (this.launchResponse) listener(this.launchResponse);
    this.launchResponse = null;
    return () => this.listeners.delete(listener);
  }

  emitResponse(response) {
    for (const listener of this.listeners) listener(response);
  }
}
