import type { CalendarDate } from '@/types/records';

import type { DateFormatter } from '../date-formatter';
import type { ImportAnswers } from './answers';
import { settleDateOrder, type DateOrderChoice } from './date-order';
import {
  acceptsSeveralColumns,
  DATE_FIELDS,
  FIELD_LABELS,
  IMPORT_FIELDS,
  listColumnIndexes,
  type ColumnFields,
  type ImportField,
} from './fields';
import { listColumnCells, type Spreadsheet } from './spreadsheet';

export interface ColumnQuestion {
  type: 'column';
  field: ImportField;
  columnIndexes: number[];
  /** True when "none of these" is an answer. */
  isOptional: boolean;
}

export interface DateOrderQuestion {
  type: 'dateOrder';
  columnIndex: number;
  example: string;
  choices: DateOrderChoice[];
}

export type ImportQuestion =
  ColumnQuestion | DateOrderQuestion | { type: 'seedQuantity' };

function listColumnQuestions(
  { columns }: Spreadsheet,
  columnFields: ColumnFields
): ColumnQuestion[] {
  return IMPORT_FIELDS.flatMap((field): ColumnQuestion | [] => {
    const question = { type: 'column', field, isOptional: false } as const;
    const columnIndexes = listColumnIndexes(columnFields, field);
    if (columnIndexes.length > 1 && !acceptsSeveralColumns(field)) {
      return { ...question, columnIndexes };
    }
    if (columnIndexes.length > 0) return [];
    if (field === 'variety') {
      return { ...question, columnIndexes: [...columns.keys()] };
    }
    if (field !== 'sowDate') return [];
    // Without this question, an unknown heading would turn sown batches into planned ones.
    const unusedDateIndexes = columns.flatMap(({ kind }, index) =>
      kind === 'date' && columnFields[index] === null ? index : []
    );
    return unusedDateIndexes.length > 0
      ? { ...question, columnIndexes: unusedDateIndexes, isOptional: true }
      : [];
  });
}

function listDateOrderQuestions(
  spreadsheet: Spreadsheet,
  columnFields: ColumnFields,
  today: CalendarDate
): DateOrderQuestion[] {
  return DATE_FIELDS.flatMap(field => {
    const [columnIndex, ...otherIndexes] = listColumnIndexes(
      columnFields,
      field
    );
    if (columnIndex === undefined || otherIndexes.length > 0) return [];
    const result = settleDateOrder(
      listColumnCells(spreadsheet, columnIndex),
      today
    );
    if (result.isSettled) return [];
    const { example, choices } = result;
    return { type: 'dateOrder', columnIndex, example, choices };
  });
}

/** What the file leaves open when its columns are read as `columnFields`. */
export function listQuestions(
  spreadsheet: Spreadsheet,
  columnFields: ColumnFields,
  today: CalendarDate
): ImportQuestion[] {
  const questions: ImportQuestion[] = [
    ...listColumnQuestions(spreadsheet, columnFields),
    ...listDateOrderQuestions(spreadsheet, columnFields, today),
  ];
  if (!columnFields.includes('seedQuantity')) {
    questions.push({ type: 'seedQuantity' });
  }
  return questions;
}

export function isAnswered(
  question: ImportQuestion,
  answers: ImportAnswers
): boolean {
  switch (question.type) {
    case 'column':
      // Choosing a column removes the question.
      return question.isOptional && answers.isSowDateAbsent;
    case 'dateOrder':
      return question.columnIndex in answers.dateOrders;
    case 'seedQuantity':
      return answers.seedQuantity !== null;
  }
}

export function describeQuestion(
  question: ImportQuestion,
  { columns }: Spreadsheet,
  formatter: DateFormatter
): string {
  switch (question.type) {
    case 'column':
      return `Which column holds the ${FIELD_LABELS[question.field].toLowerCase()}?`;
    case 'dateOrder': {
      const label = columns[question.columnIndex]?.label;
      const dates = question.choices.flatMap(({ date }) => date ?? []);
      const dateTexts = [...new Set(dates)].map(date =>
        formatter.formatLongDate(date)
      );
      return dateTexts.length > 1
        ? `Under “${label}”, does ${question.example} mean ${dateTexts.join(' or ')}?`
        : `The dates under “${label}” mix day first and month first. Which order is right?`;
    }
    case 'seedQuantity':
      return 'No column gives the number of seeds. How many did you sow in each batch?';
  }
}
