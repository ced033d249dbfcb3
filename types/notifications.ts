import type { Instant } from './records';

/** `undetermined` means that the system prompt can still be shown. */
export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Reminder {
  taskId: string;
  dueAt: Instant;
  title: string;
  body: string;
}

export interface ScheduledReminder extends Reminder {
  notificationId: string;
}

/** A tap on a notification (`open`), or on its Done or Tomorrow button. */
export interface ReminderResponse {
  action: 'open' | 'done' | 'tomorrow';
  taskId: string;
  /** The task's `dueAt` when it was scheduled; identifies a stale response. */
  dueAt: Instant;
}

export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listScheduled(): Promise<ScheduledReminder[]>;
  /**
   * Replaces the task's pending notification, if any, and returns the id.
   * `reminder.dueAt` must be in the future.
   */
  schedule(reminder: Reminder): Promise<string>;
  cancel(notificationId: string): Promise<void>;
  /** Removes the task's delivered notification, if any, from the notification centre. */
  dismiss(taskId: string): Promise<void>;
  dismissAll(): Promise<void>;
  /**
   * Also delivers the response that launched the app. A response can arrive
   * more than once. Returns the function that unsubscribes.
   */
  subscribeToResponses(
    listener: (response: ReminderResponse) => void
  ): () => void;
}
