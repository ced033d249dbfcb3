import {
  isDateSerialNumber,
  isDateWithoutYear,
  parseDateCell,
} from './date-text';

export type CellKind = 'date' | 'number' | 'text';

const PLACEHOLDER =
  /^(?:\?+|#?n\/?a|null|nan|tb[acd]|unknown|not (?:yet|sown(?: yet)?))$/i;

/** True for an empty cell and for dashes, which people type in any kind of column. */
export function isBlankCell(cell: string): boolean {
  return /^[-‐-―]*$/.test(cell);
}

/** True for a blank cell, and for what people write in place of a missing number or date. */
export function isMissingValue(cell: string): boolean {
  return isBlankCell(cell) || PLACEHOLDER.test(cell);
}

export function getCellKind(cell: string): CellKind {
  if (
    parseDateCell(cell) ||
    isDateWithoutYear(cell) ||
    isDateSerialNumber(cell)
  ) {
    return 'date';
  }
  return /^[-+]?\d[\d\s.,'’]*%?$/.test(cell) ? 'number' : 'text';
}

/** The kind of more than half of the values in `cells`, otherwise `text`. */
export function getColumnKind(cells: readonly string[]): CellKind {
  const kinds = cells.filter(cell => !isMissingValue(cell)).map(getCellKind);
  const isMajority = (kind: CellKind): boolean =>
    kinds.filter(item => item === kind).length * 2 > kinds.length;
  return (['date', 'number'] as const).find(isMajority) ?? 'text';
}
