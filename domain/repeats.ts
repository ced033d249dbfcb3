import type { CalendarDate, Instant, Task } from '@/types/records';

import { addLocalDays, countDaysBetween, toLocalDate } from './dates';

/** Days from the due date to the first occurrence on or after `date`; 0 when that is the task itself. */
export function countDaysToOccurrence(
  dueAt: Instant,
  repeatEveryDays: number,
  date: CalendarDate
): number {
  const daysLate = Math.max(0, countDaysBetween(toLocalDate(dueAt), date));
  return Math.ceil(daysLate / repeatEveryDays) * repeatEveryDays;
}

export function calculateFirstDueAtFrom(
  dueAt: Instant,
  repeatEveryDays: number,
  date: CalendarDate
): Instant {
  return addLocalDays(
    dueAt,
    countDaysToOccurrence(dueAt, repeatEveryDays, date)
  );
}

/** `null` when `task` does not repeat. */
export function createNextOccurrence(task: Task, id: string): Task | null {
  if (task.repeatEveryDays === null) return null;
  return {
    ...task,
    id,
    dueAt: addLocalDays(task.dueAt, task.repeatEveryDays),
    notificationId: null,
    completedAt: null,
  };
}
