// Each reader turns the text of one cell into a value, or into the cause of a row error.
import type { z } from 'zod';

import type { CalendarDate } from '@/types/records';

import { seasonNameSchema } from '../schemas/fields';
import { isBlankCell, isMissingValue } from './cell-kind';
import {
  isDateSerialNumber,
  isDateWithoutYear,
  parseDateCell,
  type DateOrder,
} from './date-text';
import {
  hasAmbiguousSeparator,
  isPlainInteger,
  parseIntegerCell,
} from './number-text';

export type CellResult<Value> = { value: Value } | { cause: string };
export type CellReader<Value> = (cell: string) => CellResult<Value>;

const YES_TEXT = /^(?:yes|y|true|1|x|✓|✔)$/i;
const NO_TEXT = /^(?:no|n|false|0)$/i;
const DONE_TEXT =
  /^(?:done|finished|completed?|closed|harvested|transplanted|planted out)$/i;

const ORDER_TEXTS: Record<DateOrder, string> = {
  dayFirst: 'day',
  monthFirst: 'month',
  yearFirst: 'year',
};

export function validateValue<Value>(
  schema: z.ZodType<Value>,
  input: unknown
): CellResult<Value> {
  const { data, error } = schema.safeParse(input);
  return error
    ? { cause: error.issues.map(issue => issue.message).join(' ') }
    : { value: data };
}

export function createLineReader(schema: z.ZodString): CellReader<string> {
  return cell => validateValue(schema, cell.replace(/ ?\n\s*/g, ' '));
}

export function readSeasonName(cell: string): CellResult<string | null> {
  if (isBlankCell(cell) || /^#?n\/a$/i.test(cell)) return { value: null };
  // A column of years that is formatted with decimals holds `2026.0`.
  return createLineReader(seasonNameSchema)(
    cell.replace(/^(\d{4})[.,]0+$/, '$1')
  );
}

/** `columnCells` tells whether `1,200` groups thousands: a column formatted with decimals has no plain integers. */
export function createIntegerReader(
  schema: z.ZodNumber,
  columnCells: readonly string[]
): CellReader<number> {
  const hasPlainIntegers = columnCells.some(isPlainInteger);
  return cell =>
    hasAmbiguousSeparator(cell) && !hasPlainIntegers
      ? {
          cause:
            'That could be thousands or decimals. Write the number with digits only.',
        }
      : validateValue(schema, parseIntegerCell(cell));
}

export function allowMissingValue<Value>(
  readCell: CellReader<Value>
): CellReader<Value | null> {
  return cell => (isMissingValue(cell) ? { value: null } : readCell(cell));
}

function describeUnreadableDate(cell: string): string {
  if (isDateWithoutYear(cell)) {
    return 'That isn’t a whole date. Write the day, the month and the year, like 2026-03-01.';
  }
  if (isDateSerialNumber(cell)) {
    return 'That is a spreadsheet’s day number. Format the column as dates and save the file again.';
  }
  return 'Write the date like 2026-03-01 or 1 Mar 2026.';
}

export function createDateReader(order: DateOrder): CellReader<CalendarDate> {
  return cell => {
    const readings = parseDateCell(cell);
    if (!readings) return { cause: describeUnreadableDate(cell) };
    const date = readings[order];
    if (date !== null) return { value: date };
    return {
      cause:
        (readings.dayFirst ?? readings.monthFirst)
          ? `That isn’t a real date with the ${ORDER_TEXTS[order]} first.`
          : 'That isn’t a real date.',
    };
  };
}

export function readYesOrNo(cell: string): CellResult<boolean> {
  if (YES_TEXT.test(cell)) return { value: true };
  return NO_TEXT.test(cell) || isMissingValue(cell)
    ? { value: false }
    : { cause: 'Enter yes or no.' };
}

/** Every status but `done` is derived, so any other text means "not done". */
export function readIsDone(cell: string): CellResult<boolean> {
  return { value: DONE_TEXT.test(cell) || YES_TEXT.test(cell) };
}
