import { DateTime } from 'luxon';
import Papa from 'papaparse';

import type { Instant } from '@/types/records';

const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

// Leading apostrophes are matched too: otherwise the text `'=1` could not be
// told from an escaped `=1`.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** RFC 4180 in UTF-8. Text that a spreadsheet would run as a formula gets a leading apostrophe. */
export function encodeCsv(
  columnNames: readonly string[],
  rows: readonly (string | number | null)[][]
): Uint8Array {
  const text = Papa.unparse([columnNames, ...rows], {
    newline: LINE_END,
    escapeFormulae: FORMULA_PATTERN,
  });
  // Excel reads a file without the byte-order mark in the system's code page.
  return new TextEncoder().encode(BYTE_ORDER_MARK + text + LINE_END);
}

/** The inverse of the formula escaping in `encodeCsv`. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text)
    ? text.slice(1)
    : text;
}

/** ISO 8601 with the local UTC offset, so that the cell shows the time that the user saw. */
export function formatCsvInstant(instant: Instant): string | null {
  return DateTime.fromMillis(Date.parse(instant)).toISO({
    suppressMilliseconds: true,
  });
}
