import Papa from 'papaparse';

export interface CsvRow {
  /** As a spreadsheet numbers it: empty rows count, and a line break in a cell does not. */
  rowNumber: number;
  /** Trimmed. */
  cells: string[];
}

export interface CsvRows {
  rows: CsvRow[];
  /** The row at which unbalanced quotation marks ended the parse. */
  malformedRowNumber: number | null;
}

/** papaparse reads a quotation mark that follows a space as ordinary text. */
function trimAroundQuotedCells(text: string, delimiter: string): string {
  const boundary = `[${delimiter}\\n]`;
  return text.replace(
    new RegExp(
      `(^|${boundary})[ \\u00a0]*("[^"]*(?:""[^"]*)*")[ \\u00a0]*(?=${boundary}|$)`,
      'g'
    ),
    '$1$2'
  );
}

/** Returns the first `rowLimit` rows that are not empty. Lines of `text` end in `\n`. */
export function parseCsvRows(
  text: string,
  delimiter: string,
  rowLimit: number
): CsvRows {
  const result: CsvRows = { rows: [], malformedRowNumber: null };
  let rowNumber = 0;
  Papa.parse<string[]>(trimAroundQuotedCells(text, delimiter), {
    delimiter,
    newline: '\n',
    step: ({ data, errors }, parser) => {
      rowNumber += 1;
      const cells = data.map(cell => cell.trim());
      if (errors.length > 0) result.malformedRowNumber = rowNumber;
      else if (cells.some(Boolean)) result.rows.push({ rowNumber, cells });
      if (errors.length > 0 || result.rows.length === rowLimit) parser.abort();
    },
  });
  return result;
}
