import { addDays, moveToDate } from '@/domain/dates';
import {
  calculateFirstDueAtFrom,
  createNextOccurrence,
} from '@/domain/repeats';
import { taskSchema } from '@/domain/schemas/records';
import type { TaskInput } from '@/domain/schemas/task-form';
import type { ReminderResponse } from '@/types/notifications';
import type { CalendarDate, Task } from '@/types/records';

import {
  getActiveSeason,
  loadWritableBatch,
  loadWritableTask,
} from './record-lookup';
import type { ReminderService } from './reminder.service';
import type { ServiceContext } from './service-context';

export interface TaskCompletion {
  task: Task;
  nextTask: Task | null;
}

export type ReminderOutcome =
  | { action: 'none'; task: Task }
  | { action: 'completed'; task: Task; completion: TaskCompletion }
  | { action: 'postponed'; task: Task };

export class TaskService {
  constructor(
    private readonly context: ServiceContext,
    private readonly reminders: ReminderService
  ) {}

  /** A task without a batch joins the active season. */
  createTask(input: TaskInput): Promise<Task> {
    const { repository, platform } = this.context;
    return this.reminders.runWriteAndReconcile(async () =>
      this.commitTask({
        ...input,
        id: platform.createId(),
        seasonId: getActiveSeason(await repository.findSeasons()).id,
        notificationId: null,
        completedAt: null,
      })
    );
  }

  updateTask(taskId: string, input: Partial<TaskInput>): Promise<Task> {
    return this.changeTask(taskId, () => input);
  }

  postponeTask(taskId: string, date: CalendarDate): Promise<Task> {
    return this.changeTask(taskId, task => ({
      dueAt: moveToDate(task.dueAt, date),
    }));
  }

  /** Moves a repeating task to its first occurrence from today on. */
  skipMissedOccurrences(taskId: string): Promise<Task> {
    return this.changeTask(taskId, ({ dueAt, repeatEveryDays }) =>
      repeatEveryDays === null
        ? {}
        : {
            dueAt: calculateFirstDueAtFrom(
              dueAt,
              repeatEveryDays,
              this.context.getToday()
            ),
          }
    );
  }

  /** The reopened task no longer repeats, because its successor exists. */
  reopenTask(taskId: string): Promise<Task> {
    return this.changeTask(taskId, task =>
      task.completedAt === null
        ? {}
        : { completedAt: null, repeatEveryDays: null }
    );
  }

  /** `null` when the task is already complete, as after a double tap. */
  completeTask(taskId: string): Promise<TaskCompletion | null> {
    const { repository, platform } = this.context;
    return this.reminders.runWriteAndReconcile(async () => {
      const openTask = await loadWritableTask(repository, taskId);
      if (openTask.completedAt !== null) return null;
      const task = { ...openTask, completedAt: this.context.getNow() };
      const nextTask = createNextOccurrence(openTask, platform.createId());
      await repository.commitChanges({
        upserts: { tasks: nextTask ? [task, nextTask] : [task] },
      });
      await this.dismissReminder(task);
      return { task, nextTask };
    });
  }

  /** Reopens the task and deletes the occurrence that completing it created. */
  undoCompletion({ task: { id }, nextTask }: TaskCompletion): Promise<void> {
    const { repository } = this.context;
    return this.reminders.runWriteAndReconcile(async () => {
      const task = await loadWritableTask(repository, id);
      if (task.completedAt === null) return;
      const [successor] = nextTask
        ? await repository.findTasks({ ids: [nextTask.id] })
        : [];
      // A completed successor is history with a successor of its own, so it stays.
      const isSuccessorCompleted = Boolean(successor?.completedAt);
      const repeatEveryDays = isSuccessorCompleted
        ? null
        : task.repeatEveryDays;
      await repository.commitChanges({
        upserts: { tasks: [{ ...task, completedAt: null, repeatEveryDays }] },
        deletes: {
          tasks: successor && !isSuccessorCompleted ? [successor.id] : [],
        },
      });
    });
  }

  deleteTask(taskId: string): Promise<void> {
    const { repository } = this.context;
    return this.reminders.runWriteAndReconcile(async () => {
      const task = await loadWritableTask(repository, taskId);
      await repository.commitChanges({ deletes: { tasks: [taskId] } });
      await this.dismissReminder(task);
    });
  }

  /**
   * Applies a notification button. A replayed or stale response changes
   * nothing. `null` when the task has been deleted.
   */
  async applyReminderResponse(
    response: ReminderResponse
  ): Promise<ReminderOutcome | null> {
    const [task] = await this.context.repository.findTasks({
      ids: [response.taskId],
    });
    if (!task) return null;
    const isCurrent =
      task.completedAt === null && task.dueAt === response.dueAt;
    if (isCurrent && response.action === 'tomorrow') {
      const tomorrow = addDays(this.context.getToday(), 1);
      return {
        action: 'postponed',
        task: await this.postponeTask(task.id, tomorrow),
      };
    }
    const completion =
      isCurrent && response.action === 'done'
        ? await this.completeTask(task.id)
        : null;
    return completion
      ? { action: 'completed', task, completion }
      : { action: 'none', task };
  }

  private changeTask(
    taskId: string,
    getChanges: (task: Task) => Partial<Task>
  ): Promise<Task> {
    return this.reminders.runWriteAndReconcile(async () => {
      const task = await loadWritableTask(this.context.repository, taskId);
      const changedTask = await this.commitTask({
        ...task,
        ...getChanges(task),
      });
      if (changedTask.dueAt !== task.dueAt) await this.dismissReminder(task);
      return changedTask;
    });
  }

  /** Removes a delivered notification whose buttons would no longer act. Never rejects, since the write has committed. */
  private async dismissReminder(task: Task): Promise<void> {
    if (!task.reminderOn) return;
    await this.context.platform.notifications
      .dismiss(task.id)
      .catch(() => undefined);
  }

  /** A task with a batch takes the batch's season. */
  private async commitTask(record: Task): Promise<Task> {
    const { repository } = this.context;
    const { seasonId } =
      record.batchId === null
        ? record
        : await loadWritableBatch(repository, record.batchId);
    const task = taskSchema.parse({ ...record, seasonId });
    await repository.commitChanges({ upserts: { tasks: [task] } });
    return task;
  }
}
