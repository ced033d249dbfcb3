import type { CalendarDate } from '@/types/records';

import { getYear } from '../dates';
import { parseDateCell, type DateOrder, type DateReadings } from './date-text';

/** Beyond this distance from today, `26-03-01` is no longer taken for 2001 without asking. */
const PLAUSIBLE_YEAR_DISTANCE = 5;

export interface DateOrderChoice {
  order: DateOrder;
  /** The example in this order; `null` when that is not a real date. */
  date: CalendarDate | null;
}

export type DateOrderResult =
  | { isSettled: true; order: DateOrder }
  | { isSettled: false; example: string; choices: DateOrderChoice[] };

interface ParsedCell {
  text: string;
  readings: DateReadings;
}

function dependsOnOrder({
  dayFirst,
  monthFirst,
  yearFirst,
}: DateReadings): boolean {
  return dayFirst !== monthFirst || dayFirst !== yearFirst;
}

function calculateYearDistance(
  cells: readonly ParsedCell[],
  order: DateOrder,
  today: CalendarDate
): number {
  const currentYear = Number(getYear(today));
  return cells.reduce((maximum, { readings }) => {
    const date = readings[order];
    return date === null
      ? maximum
      : Math.max(maximum, Math.abs(Number(getYear(date)) - currentYear));
  }, 0);
}

/**
 * Almost any `24/01/26` is also a real date with the year first, so that order
 * counts only when the others put the dates implausibly far from today.
 */
function isYearFirstPlausible(
  cells: readonly ParsedCell[],
  today: CalendarDate
): boolean {
  if (cells.some(({ readings }) => readings.yearFirst === null)) return false;
  const yearLastDistance = calculateYearDistance(cells, 'dayFirst', today);
  return (
    yearLastDistance > PLAUSIBLE_YEAR_DISTANCE &&
    calculateYearDistance(cells, 'yearFirst', today) < yearLastDistance
  );
}

function countDistinctDates(
  { readings }: ParsedCell,
  orders: readonly DateOrder[]
): number {
  return new Set(orders.flatMap(order => readings[order] ?? [])).size;
}

/**
 * The order is settled when one order reads every date of the column, or when
 * all the orders that do so agree.
 */
export function settleDateOrder(
  columnCells: readonly string[],
  today: CalendarDate
): DateOrderResult {
  const parsedCells = [...new Set(columnCells)].flatMap(text => {
    const readings = parseDateCell(text);
    return readings && dependsOnOrder(readings) ? { text, readings } : [];
  });
  const orders: DateOrder[] = ['dayFirst', 'monthFirst'];
  if (isYearFirstPlausible(parsedCells, today)) orders.push('yearFirst');
  // A cell that no order can read is a row error, and says nothing about the order.
  const cells = parsedCells.filter(
    cell => countDistinctDates(cell, orders) > 0
  );
  const [firstCell] = cells;
  if (!firstCell) return { isSettled: true, order: 'dayFirst' };

  const fittingOrders = orders.filter(order =>
    cells.every(({ readings }) => readings[order] !== null)
  );
  const [fittingOrder] = fittingOrders;
  const candidateOrders = fittingOrder ? fittingOrders : orders;
  const ambiguousCell = cells.find(
    cell => countDistinctDates(cell, candidateOrders) > 1
  );
  if (fittingOrder && !ambiguousCell) {
    return { isSettled: true, order: fittingOrder };
  }
  const { text, readings } = ambiguousCell ?? firstCell;
  return {
    isSettled: false,
    example: text,
    choices: candidateOrders.map(order => ({ order, date: readings[order] })),
  };
}
