import type { CalendarDate } from '@/types/records';

import { calendarDateSchema } from '../schemas/fields';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

/** What a cell means in each order; `null` where that is not a real date. */
export type DateReadings = Record<DateOrder, CalendarDate | null>;

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const MAX_DATE_LENGTH = 60;
const FIRST_TWO_DIGIT_YEAR = 1970;

const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/;
const TIME_SUFFIX =
  /(?:t|,?\s+)\d{1,2}:\d\d(?::\d\d(?:[.,]\d+)?)?\s*(?:[ap]\.?m\.?)?\s*(?:z|utc|[+-]\d\d(?::?\d\d)?)?$/;
const ORDINAL_SUFFIX = /(\d)(?:st|nd|rd|th)\b(?: of)?/;
const COMPACT_DATE = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
const DATE_CHARACTERS = /^[\da-z\s./,'’‐-―-]+$/;

function splitDateText(cell: string): string[] {
  if (cell.length > MAX_DATE_LENGTH) return [];
  const text = cell
    .toLowerCase()
    .replace(WEEKDAY_PREFIX, '')
    .replace(TIME_SUFFIX, '')
    .replace(ORDINAL_SUFFIX, '$1')
    .replace(COMPACT_DATE, '$1-$2-$3');
  return (DATE_CHARACTERS.test(text) && text.match(/\d+|[a-z]+/g)) || [];
}

function isMonthName(part: string): boolean {
  return findMonthNumber(part) > 0;
}

/** 0 unless `part` is a month's name or its first three or more letters. */
function findMonthNumber(part: string): number {
  if (part.length < 3) return 0;
  return MONTH_NAMES.findIndex(name => name.startsWith(part)) + 1;
}

function expandYear(year: string): string {
  if (year.length !== 2) return year;
  return (Number(`19${year}`) >= FIRST_TWO_DIGIT_YEAR ? '19' : '20') + year;
}

function buildDate(
  year: string,
  month: string,
  day: string
): CalendarDate | null {
  const monthText = String(findMonthNumber(month) || month);
  const date = `${expandYear(year)}-${monthText.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return calendarDateSchema.safeParse(date).data ?? null;
}

function createFixedReadings(date: CalendarDate | null): DateReadings {
  return { dayFirst: date, monthFirst: date, yearFirst: date };
}

/** `null` when `cell` is not made of a day, a month and a year. A time of day is ignored. */
export function parseDateCell(cell: string): DateReadings | null {
  const [first, second, third, ...extraParts] = splitDateText(cell);
  if (!first || !second || !third || extraParts.length > 0) return null;
  const parts = [first, second, third];
  if (!parts.every(part => /\d/.test(part) || isMonthName(part))) return null;
  if (isMonthName(first)) {
    return createFixedReadings(buildDate(third, first, second));
  }
  if (first.length === 4) {
    return createFixedReadings(buildDate(first, second, third));
  }
  if (isMonthName(second)) {
    return createFixedReadings(buildDate(third, second, first));
  }
  return {
    dayFirst: buildDate(third, second, first),
    monthFirst: buildDate(third, first, second),
    yearFirst: third.length === 2 ? buildDate(first, second, third) : null,
  };
}

/** `1-Mar` or `3/1`, which is how a spreadsheet saves a date that it shows without the year. */
export function isDateWithoutYear(cell: string): boolean {
  const parts = splitDateText(cell);
  return (
    parts.length === 2 &&
    parts.every(part => /^\d\d?$/.test(part) || isMonthName(part)) &&
    (parts.some(isMonthName) || cell.includes('/'))
  );
}

/** A spreadsheet's day number. Its epoch, 1900 or 1904, is not in the file. */
export function isDateSerialNumber(cell: string): boolean {
  return /^[2-6]\d{4}(?:[.,]\d+)?$/.test(cell);
}
