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

/**
 * Rewrites two typed forms that papaparse misreads: spaces around a quoted
 * cell, and an unquoted cell that opens with a quoted word, such as
 * `"Sungold" tomato`.
 */
function normalizeQuotedCells(text: string, delimiter: string): string {
  const boundary = `${delimiter}\\n`;
  // The bound keeps the regular expression's stack small; no valid cell reaches it.
  const quotedCell = '"[^"]*(?:""[^"]*){0,5000}"';
  const quotedWordCell = `"[^"${boundary}]+"[^"${boundary}][^${boundary}]*`;
  return text.replace(
    new RegExp(
      `(^|[${boundary}])[ \\u00a0]*(?:(${quotedCell})[ \\u00a0]*(?=[${boundary}]|$)|(${quotedWordCell}))`,
      'g'
    ),
    (_match, start: string, quotedText: string | undefined, rawText: string) =>
      start + (quotedText ?? `"${rawText.replaceAll('"', '""')}"`)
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
  Papa.parse<string[]>(normalizeQuotedCells(text, delimiter), {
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
