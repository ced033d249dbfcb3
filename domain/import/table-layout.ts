import { getCellKind } from './cell-kind';
import { parseCsvRows, type CsvRow } from './csv-rows';
import { findHeadingRule } from './headings';

const DELIMITERS = [',', ';', '\t', '|'];

/** The header is looked for in this many non-empty rows, within this many characters. */
export const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 50_000;

export interface TableLayout {
  delimiter: string;
  /** The index of the table's first row among the non-empty rows. Earlier rows are titles. */
  startIndex: number;
  hasHeader: boolean;
}

interface RatedLayout extends TableLayout {
  headerScore: number;
  /** Filled cells in the rows that are as long as the table's first row. */
  alignedCellCount: number;
}

function listFilledCells({ cells }: CsvRow): string[] {
  return cells.filter(Boolean);
}

function hasOnlyText(row: CsvRow): boolean {
  return listFilledCells(row).every(cell => getCellKind(cell) === 'text');
}

/** Higher for a row that is more like a header; 0 for one that is not. */
function scoreHeader(row: CsvRow): number {
  const fields = new Set(
    listFilledCells(row).flatMap(cell => findHeadingRule(cell)?.field ?? [])
  );
  const hasName = fields.has('variety') || fields.has('crop');
  // One match can be an ordinary value, such as the location "Shelf".
  if (fields.size < 2 && !hasName) return 0;
  // A title such as "Name:, Jo, Year:, 2026" has matches too, but also a value.
  return hasOnlyText(row) ? fields.size : fields.size - 1;
}

/** Titles fill fewer cells than the rows of the table. */
function findFirstWideRowIndex(rows: readonly CsvRow[]): number {
  const widths = rows.map(row => listFilledCells(row).length);
  const minimumWidth = Math.min(2, Math.max(...widths));
  return widths.findIndex(width => width >= minimumWidth);
}

function rateLayout(text: string, delimiter: string): RatedLayout {
  const { rows } = parseCsvRows(text, delimiter, HEADER_SEARCH_ROW_COUNT);
  const scores = rows.map(scoreHeader);
  const headerScore = Math.max(0, ...scores);
  const startIndex =
    headerScore > 0
      ? scores.indexOf(headerScore)
      : Math.max(0, findFirstWideRowIndex(rows));
  const firstRow = rows[startIndex];
  return {
    delimiter,
    startIndex,
    hasHeader:
      headerScore > 0 || (firstRow !== undefined && hasOnlyText(firstRow)),
    headerScore,
    alignedCellCount: rows
      .filter(row => row.cells.length === firstRow?.cells.length)
      .flatMap(listFilledCells).length,
  };
}

/**
 * Chooses the delimiter by the headings that it reveals. papaparse's own guess
 * counts cells per row, which title rows and decimal commas mislead.
 */
export function detectTableLayout(
  text: string,
  declaredDelimiter: string | undefined
): TableLayout {
  const opening = text.slice(0, HEADER_SEARCH_LENGTH);
  return (declaredDelimiter ? [declaredDelimiter] : DELIMITERS)
    .map(delimiter => rateLayout(opening, delimiter))
    .reduce((best, layout) =>
      (layout.headerScore - best.headerScore ||
        layout.alignedCellCount - best.alignedCellCount) > 0
        ? layout
        : best
    );
}
