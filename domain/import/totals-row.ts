import { sumBy } from '../collections';
import { getCellKind } from './cell-kind';
import type { ColumnFields, ImportField } from './fields';
import { parseIntegerCell } from './number-text';
import type { Spreadsheet, SpreadsheetRow } from './spreadsheet';

// The whole cell must match: "Total Eclipse" is a squash.
const TOTALS_LABEL =
  /^(?:(?:grand |sub[ -]?)?totals?|sum|summe|gesamt|average|avg|mean)(?: (?:seeds?|sown|batches|rows|for|all|\d+))*\s*(?:\(.*\)|:.*)?$|^.+ (?:sub)?totals?:?$/i;

function getCell(
  row: SpreadsheetRow,
  columnFields: ColumnFields,
  field: ImportField
): string {
  return row.cells[columnFields.indexOf(field)] ?? '';
}

function hasWords(cell: string): boolean {
  return /[^\d\s-]/.test(cell);
}

/** An unlabelled last row whose quantity is the sum of the rows above. */
function isSumOfOtherRows(
  row: SpreadsheetRow,
  { rows }: Spreadsheet,
  columnFields: ColumnFields
): boolean {
  if (row !== rows.at(-1) || rows.length < 3) return false;
  const readQuantity = (item: SpreadsheetRow): number =>
    parseIntegerCell(getCell(item, columnFields, 'seedQuantity')) || 0;
  const total = sumBy(rows.slice(0, -1), readQuantity);
  return total > 0 && readQuantity(row) === total;
}

export function isTotalsRow(
  row: SpreadsheetRow,
  spreadsheet: Spreadsheet,
  columnFields: ColumnFields
): boolean {
  const variety = getCell(row, columnFields, 'variety');
  if (hasWords(variety)) {
    // The batch CSV gives every row a status, so a batch called "Total" survives it.
    return (
      TOTALS_LABEL.test(variety) &&
      !hasWords(getCell(row, columnFields, 'status'))
    );
  }
  // Beside a label in another column, the variety column can hold a row count.
  const hasLabel = row.cells.some(cell => TOTALS_LABEL.test(cell));
  if (hasLabel) {
    return getCellKind(getCell(row, columnFields, 'sowDate')) !== 'date';
  }
  return variety === '' && isSumOfOtherRows(row, spreadsheet, columnFields);
}
