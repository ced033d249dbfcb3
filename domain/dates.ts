import { DateTime } from 'luxon';

import type { CalendarDate, Instant, TimeOfDay } from '@/types/records';

const MILLISECONDS_PER_DAY = 86_400_000;

/** Calendar dates are handled in UTC, where every day has 24 hours. */
export function parseCalendarDate(date: CalendarDate): DateTime<true> {
  return requireValid(DateTime.fromMillis(Date.parse(date), { zone: 'utc' }));
}

function parseLocalTime(instant: Instant): DateTime<true> {
  return requireValid(DateTime.fromMillis(Date.parse(instant)));
}

function requireValid(dateTime: DateTime): DateTime<true> {
  if (!dateTime.isValid) {
    throw new RangeError(`Invalid date: reason=${dateTime.invalidReason}`);
  }
  return dateTime as DateTime<true>;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return parseCalendarDate(date).plus({ days }).toISODate();
}

export function addMonths(date: CalendarDate, months: number): CalendarDate {
  return parseCalendarDate(date).plus({ months }).toISODate();
}

export function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`;
}

export function getYear(date: CalendarDate): string {
  return date.slice(0, 4);
}

/** 0 is Sunday and 6 is Saturday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

export function listMonthDates(monthStart: CalendarDate): CalendarDate[] {
  return Array.from(
    { length: parseCalendarDate(monthStart).daysInMonth },
    (_, index) => `${monthStart.slice(0, 8)}${padTwoDigits(index + 1)}`
  );
}

// The next three functions run once per record on long lists, where a luxon
// call (30–200 µs without a JIT) would dominate.

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(
  startDate: CalendarDate,
  endDate: CalendarDate
): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

export function toLocalDate(instant: Instant | Date): CalendarDate {
  const time = new Date(instant);
  const year = String(time.getFullYear()).padStart(4, '0');
  return `${year}-${padTwoDigits(time.getMonth() + 1)}-${padTwoDigits(time.getDate())}`;
}

export function toLocalTime(instant: Instant | Date): TimeOfDay {
  const time = new Date(instant);
  return `${padTwoDigits(time.getHours())}:${padTwoDigits(time.getMinutes())}`;
}

/** The instant at which the local wall clock shows `date` and `time`. */
export function toInstant(date: CalendarDate, time: TimeOfDay): Instant {
  return requireValid(DateTime.fromISO(`${date}T${time}`))
    .toUTC()
    .toISO();
}

export function getDayStart(date: CalendarDate): Instant {
  return toInstant(date, '00:00');
}

/** Keeps the local time of day across daylight saving changes. */
export function addLocalDays(instant: Instant, days: number): Instant {
  return parseLocalTime(instant).plus({ days }).toUTC().toISO();
}

/** Keeps the local time of day. */
export function moveToDate(instant: Instant, date: CalendarDate): Instant {
  return toInstant(date, toLocalTime(instant));
}
