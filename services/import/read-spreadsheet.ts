import {
  parseSpreadsheet,
  type Spreadsheet,
} from '@/domain/import/spreadsheet';
import { SpreadsheetError } from '@/domain/import/spreadsheet-error';
import type { FileStore } from '@/types/files';

import { unescapeFormula } from '../csv/write-csv';
import { RuleError } from '../errors';

const MAX_FILE_MEGABYTES = 10;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;

function createEncodingError(): RuleError {
  return new RuleError(
    'The file is not UTF-8 text',
    'This is a workbook, or text in a format that Sowbook can’t read. Open it in your spreadsheet app, save it as “CSV UTF-8”, then choose the new file.'
  );
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw createEncodingError();
  }
}

/** Rejects with `RuleError` when the file at `path` cannot be imported at all. */
export async function readSpreadsheet(
  files: FileStore,
  path: string
): Promise<Spreadsheet> {
  const byteCount = (await files.getFileSize(path)) ?? 0;
  if (byteCount > MAX_FILE_BYTES) {
    throw new RuleError(
      `byteCount=${byteCount} exceeds MAX_FILE_BYTES=${MAX_FILE_BYTES}`,
      `This file is larger than ${MAX_FILE_MEGABYTES} MB. Split it into smaller files and import them one at a time.`
    );
  }
  const text = decodeText(await files.readFile(path));
  // NUL is valid UTF-8, and fills UTF-16 text and binary files.
  if (text.includes('\0')) throw createEncodingError();
  try {
    return parseSpreadsheet(text, unescapeFormula);
  } catch (error) {
    if (!(error instanceof SpreadsheetError)) throw error;
    throw new RuleError(error.message, error.userMessage);
  }
}
