import type { DateOrder } from './date-text';
import {
  acceptsSeveralColumns,
  type ColumnFields,
  type ImportField,
} from './fields';
import { matchColumns } from './headings';
import type { Spreadsheet } from './spreadsheet';

/** How to read a spreadsheet: the matched columns, and what the user has answered. */
export interface ImportAnswers {
  columnFields: ColumnFields;
  /** By column index. Used only where the column's dates do not settle it. */
  dateOrders: Readonly<Record<number, DateOrder>>;
  /** For all rows, when no column has the field. */
  seedQuantity: number | null;
  /** True once the user has said that no column holds the sow date. */
  isSowDateAbsent: boolean;
}

export function createInitialAnswers({ columns }: Spreadsheet): ImportAnswers {
  return {
    columnFields: matchColumns(columns),
    dateOrders: {},
    seedQuantity: null,
    isSowDateAbsent: false,
  };
}

/** Takes `field` away from any other column, unless it accepts several. */
export function assignColumn(
  answers: ImportAnswers,
  columnIndex: number,
  field: ImportField | null
): ImportAnswers {
  const isExclusive = field !== null && !acceptsSeveralColumns(field);
  return {
    ...answers,
    columnFields: answers.columnFields.map((currentField, index) => {
      if (index === columnIndex) return field;
      return isExclusive && currentField === field ? null : currentField;
    }),
  };
}
