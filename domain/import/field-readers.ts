import type { z } from 'zod';

import type { CalendarDate } from '@/types/records';

import * as fields from '../schemas/fields';
import { foldText, abbreviateText } from '../text';
import type { ImportAnswers } from './answers';
import { isBlankCell, isMissingValue } from './cell-kind';
import {
  allowMissingValue,
  createDateReader,
  createIntegerReader,
  createLineReader,
  readIsDone,
  readSeasonName,
  readYesOrNo,
  validateValue,
  type CellReader,
} from './cell-readers';
import { settleDateOrder } from './date-order';
import { FIELD_LABELS, listColumnIndexes, type ImportField } from './fields';
import { findHeadingRule } from './headings';
import { memoize } from './memoize';
import {
  listColumnCells,
  type Spreadsheet,
  type SpreadsheetRow,
} from './spreadsheet';

const MAX_QUOTED_LENGTH = 30;

/** Reads one field from a row. A field without a column reads as an empty cell. */
class FieldReader<Value> {
  private readonly readCell: CellReader<Value>;

  constructor(
    private readonly label: string,
    readonly getText: (row: SpreadsheetRow) => string,
    readCell: CellReader<Value>
  ) {
    this.readCell = memoize(readCell);
  }

  /** Returns `null` after adding to `causes` when the cell is invalid. */
  readValue(row: SpreadsheetRow, causes: string[]): Value | null {
    const result = this.readCell(this.getText(row));
    if ('value' in result) return result.value;
    causes.push(this.describeCause(row, result.cause));
    return null;
  }

  /** Puts the column and the cell's text before `cause`. */
  describeCause(row: SpreadsheetRow, cause: string): string {
    const text = abbreviateText(this.getText(row), MAX_QUOTED_LENGTH);
    return `${this.label} is ${text === '' ? 'empty' : `“${text}”`}. ${cause}`;
  }
}

/** "Sungold" and "Tomato" give "Sungold Tomato". */
function joinVarietyAndCrop(variety: string, crop: string): string {
  if (isMissingValue(crop) || foldText(variety).includes(foldText(crop))) {
    return variety;
  }
  return isBlankCell(variety) ? crop : `${variety} ${crop}`;
}

/** Among several columns, one that is not headed as notes keeps its heading: "Soil: peat-free". */
function createNotesGetter(
  { columns }: Spreadsheet,
  columnIndexes: readonly number[]
): (row: SpreadsheetRow) => string {
  const noteColumns = columnIndexes.map(index => {
    const heading = columns[index]?.heading;
    const hasPrefix =
      columnIndexes.length > 1 &&
      heading &&
      findHeadingRule(heading)?.field !== 'notes';
    return { index, prefix: hasPrefix ? `${heading}: ` : '' };
  });
  return ({ cells }) =>
    noteColumns
      .filter(({ index }) => cells[index])
      .map(({ index, prefix }) => prefix + cells[index])
      .join('\n');
}

export type FieldReaders = Record<
  'variety' | 'location' | 'seedSource' | 'nextStep' | 'notes',
  FieldReader<string>
> &
  Record<
    | 'seedQuantity'
    | 'sproutedCount'
    | 'germStartDays'
    | 'germEndDays'
    | 'transplantDays',
    FieldReader<number | null>
  > &
  Record<'sowDate' | 'countDate', FieldReader<CalendarDate | null>> &
  Record<'isDone' | 'archived', FieldReader<boolean>> &
  Record<'seasonName', FieldReader<string | null>>;

/** Every question about `spreadsheet` must be answered in `answers`. */
export function createFieldReaders(
  spreadsheet: Spreadsheet,
  answers: ImportAnswers,
  today: CalendarDate
): FieldReaders {
  const getIndex = (field: ImportField): number =>
    answers.columnFields.indexOf(field);
  const listCells = (field: ImportField): string[] =>
    listColumnCells(spreadsheet, getIndex(field));

  function createCellGetter(
    field: ImportField
  ): (row: SpreadsheetRow) => string {
    const index = getIndex(field);
    return index < 0 ? () => '' : row => row.cells[index] ?? '';
  }

  function createReader<Value>(
    field: ImportField,
    readCell: CellReader<Value>,
    getText = createCellGetter(field)
  ): FieldReader<Value> {
    const label = spreadsheet.columns[getIndex(field)]?.label;
    return new FieldReader(label ?? FIELD_LABELS[field], getText, readCell);
  }

  function createOptionalIntegerReader(
    field: ImportField,
    schema: z.ZodNumber
  ): FieldReader<number | null> {
    const readCell = createIntegerReader(schema, listCells(field));
    return createReader(field, allowMissingValue(readCell));
  }

  function createOptionalDateReader(
    field: ImportField
  ): FieldReader<CalendarDate | null> {
    const result = settleDateOrder(listCells(field), today);
    const order = result.isSettled
      ? result.order
      : answers.dateOrders[getIndex(field)];
    if (!order) throw new Error(`Unanswered date order: field=${field}`);
    return createReader(field, allowMissingValue(createDateReader(order)));
  }

  const getVariety = createCellGetter('variety');
  const getCrop = createCellGetter('crop');
  return {
    variety: createReader(
      'variety',
      createLineReader(fields.varietySchema),
      row => joinVarietyAndCrop(getVariety(row), getCrop(row))
    ),
    location: createReader('location', createLineReader(fields.locationSchema)),
    seedSource: createReader(
      'seedSource',
      createLineReader(fields.seedSourceSchema)
    ),
    seedQuantity: createReader(
      'seedQuantity',
      getIndex('seedQuantity') < 0
        ? () => validateValue(fields.seedQuantitySchema, answers.seedQuantity)
        : createIntegerReader(
            fields.seedQuantitySchema,
            listCells('seedQuantity')
          )
    ),
    sowDate: createOptionalDateReader('sowDate'),
    germStartDays: createOptionalIntegerReader(
      'germStartDays',
      fields.germinationDaysSchema
    ),
    germEndDays: createOptionalIntegerReader(
      'germEndDays',
      fields.germinationDaysSchema
    ),
    transplantDays: createOptionalIntegerReader(
      'transplantDays',
      fields.transplantDaysSchema
    ),
    sproutedCount: createOptionalIntegerReader(
      'sproutedCount',
      fields.sproutedCountSchema
    ),
    countDate: createOptionalDateReader('countDate'),
    seasonName: createReader('season', readSeasonName),
    isDone: createReader('status', readIsDone),
    archived: createReader('archived', readYesOrNo),
    nextStep: createReader('nextStep', createLineReader(fields.nextStepSchema)),
    notes: createReader(
      'notes',
      cell => validateValue(fields.notesSchema, cell),
      createNotesGetter(
        spreadsheet,
        listColumnIndexes(answers.columnFields, 'notes')
      )
    ),
  };
}
