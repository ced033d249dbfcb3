import { createInitialAnswers } from '@/domain/import/answers';
import { DEFAULT_IMPORT_OPTIONS } from '@/domain/import/import-plan';
import { describeQuestion, listQuestions } from '@/domain/import/questions';
import { RuleError } from '@/services/errors';
import type { Services } from '@/services/open-services';
import type { PickedDocument } from '@/types/files';

async function importWithDefaults(
  { context, imports }: Services,
  document: PickedDocument
): Promise<string[]> {
  const spreadsheet = await imports.readDocument(document);
  const answers = createInitialAnswers(spreadsheet);
  const questions = listQuestions(
    spreadsheet,
    answers.columnFields,
    context.getToday()
  );
  if (questions.length > 0) {
    return questions.map(question =>
      describeQuestion(question, spreadsheet, context.formatter)
    );
  }
  const rows = await imports.parseRows(spreadsheet, answers);
  const plan = await imports.planImport(rows, DEFAULT_IMPORT_OPTIONS);
  const rowErrors = plan.invalidRows.map(
    ({ rowNumber, causes }) => `Row ${rowNumber}: ${causes.join(' ')}`
  );
  // With no rows and no row errors, the commit's rejection is the only message.
  if (plan.plannedRows.length > 0 || rowErrors.length === 0) {
    await imports.commitImport(rows, DEFAULT_IMPORT_OPTIONS);
  }
  return rowErrors;
}

/**
 * Imports the valid rows with the screen's default options, and returns the
 * errors. A question is an error, and then nothing is imported.
 */
export async function importSpreadsheet(
  services: Services,
  document: PickedDocument
): Promise<string[]> {
  try {
    return await importWithDefaults(services, document);
  } catch (error) {
    if (error instanceof RuleError) return [error.userMessage];
    throw error;
  }
}
