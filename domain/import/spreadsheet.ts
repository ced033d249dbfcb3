import { formatInteger } from '../text';
import { getColumnKind, type CellKind } from './cell-kind';
import { parseCsvRows, type CsvRow } from './csv-rows';
import { createHeadingKey } from './headings';
import { SpreadsheetError } from './spreadsheet-error';
import { detectTableLayout, HEADER_SEARCH_ROW_COUNT } from './table-layout';

const MAX_ROW_COUNT = 20_000;
const MAX_COLUMN_COUNT = 200;
const SAMPLE_CELL_COUNT = 20;
const SEPARATOR_LINE = /^"?sep=([,;\t|])[^\n]*\n/i;
const OBSERVATION_CSV_KEYS = ['observedat', 'heightmm', 'germinationratepct'];

export interface SpreadsheetColumn {
  /** Empty when the column has none. */
  heading: string;
  /** The heading, or "Column C" when that is missing or repeated. */
  label: string;
  kind: CellKind;
  /** The first filled cells. */
  sampleCells: string[];
}

export interface SpreadsheetRow {
  rowNumber: number;
  /** One for each of `Spreadsheet.columns`. */
  cells: string[];
  /** True when the row runs beyond the header, as after an unquoted delimiter. */
  hasExtraCells: boolean;
}

/** Without titles, headers, empty rows and empty columns. */
export interface Spreadsheet {
  columns: SpreadsheetColumn[];
  rows: SpreadsheetRow[];
}

function formatColumnLetters(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26
    ? letter
    : formatColumnLetters(Math.floor(index / 26) - 1) + letter;
}

function createColumnLabel(headings: readonly string[], index: number): string {
  const heading = headings[index]?.replace(/\s+/g, ' ');
  const letters = formatColumnLetters(index);
  if (!heading) return `Column ${letters}`;
  const isRepeated = headings.filter(item => item === heading).length > 1;
  return isRepeated ? `${heading} (column ${letters})` : heading;
}

function collectSampleCells(rows: readonly CsvRow[], index: number): string[] {
  const sampleCells: string[] = [];
  for (const { cells } of rows) {
    const cell = cells[index];
    if (cell) sampleCells.push(cell);
    if (sampleCells.length === SAMPLE_CELL_COUNT) break;
  }
  return sampleCells;
}

function readTable(fileText: string): { headings: string[]; rows: CsvRow[] } {
  const normalizedText = fileText.normalize('NFC').replace(/\r\n?/g, '\n');
  const text = normalizedText.replace(SEPARATOR_LINE, '');
  const { delimiter, startIndex, hasHeader } = detectTableLayout(
    text,
    SEPARATOR_LINE.exec(normalizedText)?.[1]
  );
  const { rows, malformedRowNumber } = parseCsvRows(
    text,
    delimiter,
    HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1
  );
  if (malformedRowNumber !== null) {
    throw new SpreadsheetError(
      `Unbalanced quotation marks: rowNumber=${malformedRowNumber}`,
      `Row ${malformedRowNumber} has a quotation mark (") that is out of place or never closed, so the rows after it can’t be told apart. Fix it, or save the file again from your spreadsheet.`
    );
  }
  return hasHeader
    ? {
        headings: rows[startIndex]?.cells ?? [],
        rows: rows.slice(startIndex + 1),
      }
    : { headings: [], rows: rows.slice(startIndex) };
}

function assertRowLimit(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new SpreadsheetError(
      `rowCount exceeds MAX_ROW_COUNT=${MAX_ROW_COUNT}`,
      `This file has more than ${formatInteger(MAX_ROW_COUNT)} rows. Split it into smaller files and import them one at a time.`
    );
  }
}

function assertHasBatches(headings: readonly string[], rowCount: number): void {
  if (rowCount === 0) {
    throw new SpreadsheetError(
      'No data rows: rowCount=0',
      'This file has no rows to import. It needs a row of headings, then one row for each batch.'
    );
  }
  const keys = headings.filter(Boolean).map(createHeadingKey);
  if (OBSERVATION_CSV_KEYS.every(key => keys.includes(key))) {
    throw new SpreadsheetError(
      'The file is an observation CSV',
      'This is an export of observations, which has several rows for each batch. Choose an export of batches instead.'
    );
  }
}

/** The indexes at which at least one row has a value, in order. */
function listFilledColumnIndexes(rows: readonly CsvRow[]): number[] {
  const indexes = new Set<number>();
  for (const { cells } of rows) {
    cells.forEach((cell, index) => cell && indexes.add(index));
  }
  if (indexes.size > MAX_COLUMN_COUNT) {
    throw new SpreadsheetError(
      `columnCount=${indexes.size} exceeds MAX_COLUMN_COUNT=${MAX_COLUMN_COUNT}`,
      `This file has more than ${MAX_COLUMN_COUNT} columns. Sowbook needs one row for each batch.`
    );
  }
  return [...indexes].sort((first, second) => first - second);
}

/** Throws `SpreadsheetError` when `fileText` holds no table that can be imported. */
export function parseSpreadsheet(
  fileText: string,
  unescapeCell: (cell: string) => string
): Spreadsheet {
  const table = readTable(fileText);
  const { headings } = table;
  // Sheets pasted below one another repeat the header.
  const rows = table.rows.filter(({ cells }) =>
    cells.some((cell, index) => cell !== (headings[index] ?? ''))
  );
  // The limit counts repeated headers too, because the parse stops just beyond it.
  assertRowLimit(table.rows.length);
  assertHasBatches(headings, rows.length);
  const headerLength = headings.length || Infinity;
  // An empty cell beyond the header is harmless only when most rows end in a delimiter.
  const hasTrailingDelimiters =
    rows.filter(({ cells }) => cells.length > headerLength).length * 2 >
    rows.length;
  const indexes = listFilledColumnIndexes(rows).filter(
    index => index < headerLength
  );
  return {
    columns: indexes.map(index => {
      const sampleCells = collectSampleCells(rows, index).map(unescapeCell);
      return {
        heading: headings[index] ?? '',
        label: createColumnLabel(headings, index),
        kind: getColumnKind(sampleCells),
        sampleCells,
      };
    }),
    rows: rows.map(({ rowNumber, cells }) => ({
      rowNumber,
      cells: indexes.map(index => unescapeCell(cells[index] ?? '')),
      hasExtraCells: cells
        .slice(headerLength)
        .some(cell => cell !== '' || !hasTrailingDelimiters),
    })),
  };
}

export function listColumnCells(
  { rows }: Spreadsheet,
  columnIndex: number
): string[] {
  return rows.map(({ cells }) => cells[columnIndex] ?? '');
}
