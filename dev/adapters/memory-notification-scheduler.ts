import type {
  NotificationPermission,
  NotificationScheduler,
  Reminder,
  ReminderResponse,
  ScheduledReminder,
} from '@/types/notifications';

/** Keeps the pending list and delivers nothing. */
export class MemoryNotificationScheduler implements NotificationScheduler {
  permission: NotificationPermission = 'undetermined';
  /** The user's answer to the system prompt. */
  promptResult: NotificationPermission = 'granted';
  protected readonly remindersById = new Map<string, ScheduledReminder>();

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    this.permission = this.promptResult;
    return this.permission;
  }

  async listScheduled(): Promise<ScheduledReminder[]> {
    return [...this.remindersById.values()];
  }

  async schedule(reminder: Reminder): Promise<string> {
    const notificationId = reminder.taskId;
    this.remindersById.set(notificationId, { ...reminder, notificationId });
    return notificationId;
  }

  async cancel(notificationId: string): Promise<void> {
    this.remindersById.delete(notificationId);
  }

  async dismiss(_taskId: string): Promise<void> {}

  async dismissAll(): Promise<void> {}

  subscribeToResponses(
    _listener: (response: ReminderResponse) => void
  ): () => void {
    return () => undefined;
  }
}
