import type { Batch, CalendarDate } from '@/types/records';

import { calculateDayNumber, hasWindow } from './batch-dates';
import { countDaysBetween, listMonthDates, toLocalDate } from './dates';
import { countDaysToOccurrence } from './repeats';
import type { TaskListItem } from './task-list';

export type CalendarEntry =
  | ({ kind: 'task' } & TaskListItem)
  /** An occurrence that will exist once the open task is completed. */
  | ({ kind: 'repeat' } & TaskListItem)
  | { kind: 'window'; batch: Batch; phase: 'start' | 'middle' | 'end' }
  | { kind: 'sowing' | 'transplant'; batch: Batch };

export interface CalendarDay {
  date: CalendarDate;
  entries: CalendarEntry[];
}

// `days[index]` is undefined outside the month, which drops the entry.

function addRepeats(
  days: CalendarDay[],
  item: TaskListItem,
  monthStart: CalendarDate,
  today: CalendarDate
): void {
  const { dueAt, repeatEveryDays, completedAt } = item.task;
  if (repeatEveryDays === null || completedAt !== null) return;
  const firstDate = today > monthStart ? today : monthStart;
  const firstOffset =
    countDaysToOccurrence(dueAt, repeatEveryDays, firstDate) || repeatEveryDays;
  const firstIndex =
    countDaysBetween(monthStart, toLocalDate(dueAt)) + firstOffset;
  for (let index = firstIndex; index < days.length; index += repeatEveryDays) {
    days[index]?.entries.push({ kind: 'repeat', ...item });
  }
}

function addBatchDates(
  days: CalendarDay[],
  batch: Batch,
  monthStart: CalendarDate
): void {
  const firstDayNumber = calculateDayNumber(batch, monthStart);
  if (firstDayNumber === null) return;
  days[-firstDayNumber]?.entries.push({ kind: 'sowing', batch });
  if (batch.transplantDays !== null) {
    days[batch.transplantDays - firstDayNumber]?.entries.push({
      kind: 'transplant',
      batch,
    });
  }
  if (!hasWindow(batch)) return;
  const startIndex = batch.germStartDays - firstDayNumber;
  const endIndex = batch.germEndDays - firstDayNumber;
  for (
    let index = Math.max(0, startIndex);
    index <= Math.min(endIndex, days.length - 1);
    index += 1
  ) {
    const phase =
      index === startIndex ? 'start' : index === endIndex ? 'end' : 'middle';
    days[index]?.entries.push({ kind: 'window', batch, phase });
  }
}

/** Each day lists its tasks, then upcoming repeats, then batch dates. */
export function buildCalendarMonth(
  monthStart: CalendarDate,
  today: CalendarDate,
  taskItems: readonly TaskListItem[],
  batches: readonly Batch[]
): CalendarDay[] {
  const days = listMonthDates(monthStart).map((date): CalendarDay => ({
    date,
    entries: [],
  }));
  for (const item of taskItems) {
    const index = countDaysBetween(monthStart, toLocalDate(item.task.dueAt));
    days[index]?.entries.push({ kind: 'task', ...item });
  }
  for (const item of taskItems) addRepeats(days, item, monthStart, today);
  for (const batch of batches) addBatchDates(days, batch, monthStart);
  return days;
}
