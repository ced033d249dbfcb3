import type { Batch, CalendarDate, Task } from '@/types/records';

import { calculateDayNumber, hasWindow } from './batch-dates';
import { addDays, countDaysBetween, toLocalDate } from './dates';

export interface UpcomingEvent {
  description: string;
  date: CalendarDate;
}

/** The first task, sowing, window start or transplant after `today`. */
export function findUpcomingEvent(
  nextTask: Task | undefined,
  batches: readonly Batch[],
  today: CalendarDate
): UpcomingEvent | null {
  const candidates: { description: string; daysAhead: number }[] = [];
  if (nextTask) {
    const daysAhead = countDaysBetween(today, toLocalDate(nextTask.dueAt));
    candidates.push({ description: nextTask.title, daysAhead });
  }
  for (const batch of batches) {
    const dayNumber = calculateDayNumber(batch, today);
    if (dayNumber === null) continue;
    const addCandidate = (
      description: string,
      eventDay: number | null
    ): void => {
      if (eventDay === null || eventDay <= dayNumber) return;
      candidates.push({ description, daysAhead: eventDay - dayNumber });
    };
    addCandidate(`Sow ${batch.variety}`, 0);
    addCandidate(
      `Look for ${batch.variety} sprouts`,
      hasWindow(batch) ? batch.germStartDays : null
    );
    addCandidate(`Transplant ${batch.variety}`, batch.transplantDays);
  }
  const [soonest] = candidates.sort(
    (first, second) => first.daysAhead - second.daysAhead
  );
  return soonest
    ? {
        description: soonest.description,
        date: addDays(today, soonest.daysAhead),
      }
    : null;
}
