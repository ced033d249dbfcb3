import type { Batch, CalendarDate, DayOffsets } from '@/types/records';

import { addDays, countDaysBetween, toLocalDate } from './dates';

export type BatchSchedule = DayOffsets & Pick<Batch, 'sowDate'>;

export interface BatchDates {
  /** Both ends are part of the window. */
  window: { startDate: CalendarDate; endDate: CalendarDate } | null;
  transplantDate: CalendarDate | null;
}

export function hasWindow(offsets: DayOffsets): boolean {
  return offsets.germEndDays > 0;
}

export function calculateBatchDates(schedule: BatchSchedule): BatchDates {
  const { sowDate, germStartDays, germEndDays, transplantDays } = schedule;
  if (sowDate === null) return { window: null, transplantDate: null };
  return {
    window: hasWindow(schedule)
      ? {
          startDate: addDays(sowDate, germStartDays),
          endDate: addDays(sowDate, germEndDays),
        }
      : null,
    transplantDate:
      transplantDays === null ? null : addDays(sowDate, transplantDays),
  };
}

/** The sow date is day 0. `null` without a sow date. */
export function calculateDayNumber(
  { sowDate }: Pick<Batch, 'sowDate'>,
  date: CalendarDate
): number | null {
  return sowDate === null ? null : countDaysBetween(sowDate, date);
}

export function isSownBy(
  { sowDate }: Pick<Batch, 'sowDate'>,
  date: CalendarDate
): boolean {
  return sowDate !== null && sowDate <= date;
}

/** The sow date, or else the date on which the batch was added. */
export function getStartDate(batch: Batch): CalendarDate {
  return batch.sowDate ?? toLocalDate(batch.createdAt);
}

/** The day of the window's end or of the transplant, whichever is later. */
export function getLastDay({
  germEndDays,
  transplantDays,
}: DayOffsets): number {
  return Math.max(germEndDays, transplantDays ?? 0);
}

export function isInWindow(
  offsets: DayOffsets,
  dayNumber: number | null
): boolean {
  return (
    dayNumber !== null &&
    hasWindow(offsets) &&
    dayNumber >= offsets.germStartDays &&
    dayNumber <= offsets.germEndDays
  );
}

export function isPastWindow(
  offsets: DayOffsets,
  dayNumber: number | null
): boolean {
  return (
    dayNumber !== null && hasWindow(offsets) && dayNumber > offsets.germEndDays
  );
}

/** Negative once the target has passed. `null` without a transplant date. */
export function countDaysToTransplant(
  { transplantDays }: DayOffsets,
  dayNumber: number | null
): number | null {
  return dayNumber === null || transplantDays === null
    ? null
    : transplantDays - dayNumber;
}

export function calculateSowDate(
  transplantDate: CalendarDate,
  transplantDays: number
): CalendarDate {
  return addDays(transplantDate, -transplantDays);
}

export interface Succession {
  intervalDays: number;
  /** Includes the first sowing. */
  count: number;
}

export function listSuccessionDates(
  firstDate: CalendarDate,
  { intervalDays, count }: Succession
): CalendarDate[] {
  return Array.from({ length: count }, (_, index) =>
    addDays(firstDate, index * intervalDays)
  );
}
