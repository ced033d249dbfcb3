import type { Batch, CalendarDate, Task } from '@/types/records';

import { groupBy, indexById } from './collections';
import { countDaysBetween, getWeekday, toLocalDate } from './dates';

export interface TaskListItem {
  task: Task;
  batch: Batch | null;
}

export function attachBatches(
  tasks: readonly Task[],
  batches: readonly Batch[]
): TaskListItem[] {
  const batchesById = indexById(batches);
  return tasks.map(task => ({
    task,
    batch: batchesById.get(task.batchId ?? '') ?? null,
  }));
}

export type DueGroup = 'overdue' | 'today' | 'tomorrow' | 'thisWeek' | 'later';

/** The week ends on the day before `firstWeekday`. Keeps the order of `items`. */
export function groupByDueDate(
  items: readonly TaskListItem[],
  today: CalendarDate,
  firstWeekday: number
): Map<DueGroup, TaskListItem[]> {
  const daysLeftInWeek = 6 - ((getWeekday(today) - firstWeekday + 7) % 7);
  return groupBy(items, ({ task }): DueGroup => {
    const days = countDaysBetween(today, toLocalDate(task.dueAt));
    if (days < 0) return 'overdue';
    if (days === 0) return 'today';
    if (days === 1) return 'tomorrow';
    return days <= daysLeftInWeek ? 'thisWeek' : 'later';
  });
}

export function describeRepeat(repeatEveryDays: number | null): string | null {
  if (repeatEveryDays === null) return null;
  return repeatEveryDays === 1 ? 'Daily' : `Every ${repeatEveryDays} days`;
}

export function isOverdue(task: Task, today: CalendarDate): boolean {
  return task.completedAt === null && toLocalDate(task.dueAt) < today;
}
