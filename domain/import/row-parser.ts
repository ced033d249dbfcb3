import type { CalendarDate, DayOffsets, Instant } from '@/types/records';

import type { BatchInput } from '../schemas/batch-form';
import { instantSchema } from '../schemas/fields';
import { describeCountLimit } from '../schemas/observation-form';
import { offsetsFormSchema } from '../schemas/offsets-form';
import { toFieldText } from '../schemas/typed-text';
import type { ImportAnswers } from './answers';
import { isBlankCell } from './cell-kind';
import { validateValue } from './cell-readers';
import { createFieldReaders, type FieldReaders } from './field-readers';
import type { Spreadsheet, SpreadsheetRow } from './spreadsheet';
import { isTotalsRow } from './totals-row';

const EXTRA_CELLS_CAUSE =
  'This row has more cells than there are headings. Put quotation marks around a value that contains a comma or a semicolon, or remove the extra one.';

export interface ImportedCount {
  sproutedCount: number;
  date: CalendarDate;
  /** Set when the file gives the time and its UTC offset, as the batch CSV does. */
  instant: Instant | null;
}

export interface BatchRow {
  type: 'batch';
  rowNumber: number;
  input: BatchInput;
  /** `null` when the row names no season. */
  seasonName: string | null;
  isDone: boolean;
  archived: boolean;
  count: ImportedCount | null;
}

export interface InvalidRow {
  type: 'invalid';
  rowNumber: number;
  /** Empty when the row has none. */
  variety: string;
  causes: string[];
}

export interface TotalsRow {
  type: 'totals';
  rowNumber: number;
}

export type ParsedRow = BatchRow | InvalidRow | TotalsRow;

function readOffsets(
  readers: FieldReaders,
  row: SpreadsheetRow,
  causes: string[]
): DayOffsets | null {
  const causeCount = causes.length;
  const germStartDays = readers.germStartDays.readValue(row, causes);
  const germEndDays = readers.germEndDays.readValue(row, causes);
  const transplantDays = readers.transplantDays.readValue(row, causes);
  if (causes.length > causeCount) return null;
  if (germStartDays === null && germEndDays === null) {
    return { germStartDays: 0, germEndDays: 0, transplantDays };
  }
  const result = validateValue(offsetsFormSchema, {
    germStartDays: toFieldText(germStartDays),
    germEndDays: toFieldText(germEndDays),
    transplantDays: toFieldText(transplantDays),
  });
  if ('value' in result) return result.value;
  const reader =
    germStartDays === null ? readers.germStartDays : readers.germEndDays;
  causes.push(reader.describeCause(row, result.cause));
  return null;
}

function readCount(
  readers: FieldReaders,
  row: SpreadsheetRow,
  {
    seedQuantity,
    sowDate,
  }: { seedQuantity: number | null; sowDate: CalendarDate | null },
  causes: string[]
): ImportedCount | null {
  const sproutedCount = readers.sproutedCount.readValue(row, causes);
  if (sproutedCount === null) return null;
  const addCause = (cause: string): number =>
    causes.push(readers.sproutedCount.describeCause(row, cause));
  const date = readers.countDate.readValue(row, causes) ?? sowDate;
  // An earlier cause can be an unreadable date, which is not a missing one.
  if (date === null && causes.length === 0) {
    addCause('A count needs a sow date or a date of its own.');
  }
  if (seedQuantity !== null && sproutedCount > seedQuantity) {
    addCause(describeCountLimit(seedQuantity));
  }
  if (date === null) return null;
  const dateText = readers.countDate.getText(row);
  const instant = dateText.includes('T')
    ? (instantSchema.safeParse(dateText).data ?? null)
    : null;
  return { sproutedCount, date, instant };
}

function readRow(
  readers: FieldReaders,
  row: SpreadsheetRow
): BatchRow | InvalidRow {
  const { rowNumber } = row;
  const causes = row.hasExtraCells ? [EXTRA_CELLS_CAUSE] : [];
  const variety = readers.variety.readValue(row, causes) ?? '';
  const seedQuantity = readers.seedQuantity.readValue(row, causes);
  const sowDate = readers.sowDate.readValue(row, causes);
  const count = readCount(readers, row, { seedQuantity, sowDate }, causes);
  const offsets = readOffsets(readers, row, causes);
  const location = readers.location.readValue(row, causes) ?? '';
  const seedSource = readers.seedSource.readValue(row, causes) ?? '';
  const nextStep = readers.nextStep.readValue(row, causes) ?? '';
  const notes = readers.notes.readValue(row, causes) ?? '';
  const seasonName = readers.seasonName.readValue(row, causes);
  const isDone = readers.isDone.readValue(row, causes) ?? false;
  const archived = readers.archived.readValue(row, causes) ?? false;
  if (causes.length > 0 || seedQuantity === null || offsets === null) {
    return { type: 'invalid', rowNumber, variety, causes };
  }
  return {
    type: 'batch',
    rowNumber,
    input: {
      variety,
      location,
      seedSource,
      seedQuantity,
      sowDate,
      ...offsets,
      nextStep,
      notes,
    },
    seasonName,
    isDone,
    archived,
    count,
  };
}

/** The parser returns `null` for a row that is empty in every imported column. */
export function createRowParser(
  spreadsheet: Spreadsheet,
  answers: ImportAnswers,
  today: CalendarDate
): (row: SpreadsheetRow) => ParsedRow | null {
  const { columnFields } = answers;
  const readers = createFieldReaders(spreadsheet, answers, today);
  return row => {
    if (isTotalsRow(row, spreadsheet, columnFields)) {
      return { type: 'totals', rowNumber: row.rowNumber };
    }
    const hasValue =
      row.hasExtraCells ||
      row.cells.some(
        (cell, index) => columnFields[index] && !isBlankCell(cell)
      );
    return hasValue ? readRow(readers, row) : null;
  };
}
