import type { Batch, CalendarDate } from '@/types/records';

import { getLastDay } from './batch-dates';
import { addDays, addMonths, countDaysBetween, getMonthStart } from './dates';

const MAX_TICK_COUNT = 6;

export interface MonthAxis {
  startDate: CalendarDate;
  /** The whole months that the axis covers, in days. */
  dayCount: number;
  /** The first days of the labelled months, with their distance from `startDate`. */
  ticks: { date: CalendarDate; dayIndex: number }[];
}

/** Covers each batch from sowing to its last date, and `today` when given. `null` when nothing is sown. */
export function calculateMonthAxis(
  batches: readonly Batch[],
  today: CalendarDate | null
): MonthAxis | null {
  const [firstSowDate] = batches.flatMap(batch => batch.sowDate ?? []).sort();
  if (!firstSowDate) return null;
  const startDate = getMonthStart(
    today && today < firstSowDate ? today : firstSowDate
  );

  let lastDayIndex = today ? countDaysBetween(startDate, today) : 0;
  for (const batch of batches) {
    if (batch.sowDate === null) continue;
    const endIndex =
      countDaysBetween(startDate, batch.sowDate) + getLastDay(batch);
    lastDayIndex = Math.max(lastDayIndex, endIndex);
  }

  const endDate = addMonths(getMonthStart(addDays(startDate, lastDayIndex)), 1);
  const dayCount = countDaysBetween(startDate, endDate);
  const monthCount = Math.round(dayCount / (365.25 / 12));
  const monthsPerTick = Math.ceil(monthCount / MAX_TICK_COUNT);
  const ticks = Array.from(
    { length: Math.ceil(monthCount / monthsPerTick) },
    (_, index) => {
      const date = addMonths(startDate, index * monthsPerTick);
      return { date, dayIndex: countDaysBetween(startDate, date) };
    }
  );
  return { startDate, dayCount, ticks };
}
