import { indexById } from '@/domain/collections';
import { SerialQueue } from '@/domain/serial-queue';
import { attachBatches } from '@/domain/task-list';
import { joinDetails } from '@/domain/text';
import type { NotificationPermission, Reminder } from '@/types/notifications';

import { findVisibleTasks } from './open-season-reads';
import { listOpenSeasons } from './record-lookup';
import type { ServiceContext } from './service-context';

/** iOS keeps only 64 pending notifications. */
const MAX_PENDING_REMINDERS = 60;

/** `failed` means that the last reconciliation could not schedule everything. */
export type ReminderStatus = NotificationPermission | 'failed';

function isSameReminder(first: Reminder, second: Reminder): boolean {
  return (
    first.dueAt === second.dueAt &&
    first.title === second.title &&
    first.body === second.body
  );
}

export class ReminderService {
  private readonly queue = new SerialQueue();
  private status: ReminderStatus | null = null;
  // The library's list can outlive Android's alarms, so the first
  // reconciliation after launch schedules everything again. It replaces rather
  // than cancels, so that ending the app meanwhile loses no reminder.
  private isScheduledListReliable = false;

  constructor(private readonly context: ServiceContext) {}

  async getStatus(): Promise<ReminderStatus> {
    return this.status ?? this.context.platform.notifications.getPermission();
  }

  /** Shows the system prompt if it can still be shown. */
  async requestPermission(): Promise<ReminderStatus> {
    const { notifications } = this.context.platform;
    if ((await notifications.getPermission()) === 'undetermined') {
      await notifications.requestPermission();
    }
    return this.reconcileReminders();
  }

  /** Opens the phone's settings when the prompt can no longer be shown. */
  async enableReminders(): Promise<void> {
    const { platform } = this.context;
    if ((await platform.notifications.getPermission()) === 'denied')
      await platform.openSystemSettings();
    else await this.requestPermission();
  }

  /**
   * Makes the pending notifications match the database. Never rejects. Call it
   * after `runWrite`, not inside it.
   */
  reconcileReminders(): Promise<ReminderStatus> {
    return this.queue.enqueue(async () => {
      const previousStatus = this.status;
      this.status = await this.applyExpectedReminders().catch(
        () => 'failed' as const
      );
      if (this.status !== previousStatus) this.context.notifyChange();
      return this.status;
    });
  }

  /** `runWrite`, then `reconcileReminders`. */
  async runWriteAndReconcile<Result>(
    operation: () => Promise<Result>
  ): Promise<Result> {
    const result = await this.context.runWrite(operation);
    await this.reconcileReminders();
    return result;
  }

  private async applyExpectedReminders(): Promise<ReminderStatus> {
    const { notifications } = this.context.platform;
    const permission = await notifications.getPermission();
    const reminders =
      permission === 'granted' ? await this.loadExpectedReminders() : [];
    const remindersByTaskId = new Map(
      reminders.map(item => [item.taskId, item])
    );
    const notificationIdsByTaskId = new Map<string, string>();

    for (const scheduled of await notifications.listScheduled()) {
      const expected = remindersByTaskId.get(scheduled.taskId);
      if (!expected || !isSameReminder(expected, scheduled)) {
        await notifications.cancel(scheduled.notificationId);
      } else if (this.isScheduledListReliable) {
        notificationIdsByTaskId.set(scheduled.taskId, scheduled.notificationId);
      }
    }

    let hasFailure = false;
    for (const reminder of reminders) {
      if (notificationIdsByTaskId.has(reminder.taskId)) continue;
      try {
        notificationIdsByTaskId.set(
          reminder.taskId,
          await notifications.schedule(reminder)
        );
      } catch {
        hasFailure = true;
      }
    }
    this.isScheduledListReliable ||= !hasFailure;
    await this.storeNotificationIds(notificationIdsByTaskId);
    return hasFailure ? 'failed' : permission;
  }

  private async loadExpectedReminders(): Promise<Reminder[]> {
    const { repository, platform } = this.context;
    const seasons = listOpenSeasons(await repository.findSeasons());
    const tasks = await findVisibleTasks(repository, seasons, {
      isOpen: true,
      hasReminder: true,
      dueFrom: new Date(
        platform.clock.getCurrentTime().getTime() + 1
      ).toISOString(),
      limit: MAX_PENDING_REMINDERS,
    });
    const batches = await repository.findBatches({
      ids: tasks.flatMap(task => task.batchId ?? []),
    });
    return attachBatches(tasks, batches).map(({ task, batch }) => ({
      taskId: task.id,
      dueAt: task.dueAt,
      title: task.title,
      body: batch ? joinDetails(batch.variety, batch.location) : 'Due now',
    }));
  }

  private storeNotificationIds(
    notificationIdsByTaskId: Map<string, string>
  ): Promise<void> {
    const { repository } = this.context;
    return this.context.runExclusive(async () => {
      const tasksWithId = indexById(
        await repository.findTasks({ hasNotificationId: true })
      );
      const tasksWithoutId = await repository.findTasks({
        ids: [...notificationIdsByTaskId.keys()].filter(
          taskId => !tasksWithId.has(taskId)
        ),
      });
      const tasks = [...tasksWithId.values(), ...tasksWithoutId].flatMap(
        task => {
          const notificationId = notificationIdsByTaskId.get(task.id) ?? null;
          return notificationId === task.notificationId
            ? []
            : { ...task, notificationId };
        }
      );
      if (tasks.length > 0)
        await repository.commitChanges({ upserts: { tasks } });
    });
  }
}
