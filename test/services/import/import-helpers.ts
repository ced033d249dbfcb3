import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createInitialAnswers } from '@/domain/import/answers';
import { DEFAULT_IMPORT_OPTIONS } from '@/domain/import/import-plan';

export function readCsvFixture(name) {
  return new Uint8Array(
    readFileSync(join(__dirname, '../../fixtures/csv', name))
  );
}

export function encodeContent(content) {
  return typeof content === 'string'
    ? new TextEncoder().encode(content)
    : content;
}

/** `content` is text or bytes. */
export async function writeDocument(services, content) {
  const document = { name: 'sowings.csv', path: 'imports/sowings.csv' };
  await services.context.platform.files.writeFile(
    document.path,
    encodeContent(content)
  );
  return document;
}

export async function parseContent(services, content) {
  const spreadsheet = await services.imports.readDocument(
    await writeDocument(services, content)
  );
  return services.imports.parseRows(
    spreadsheet,
    createInitialAnswers(spreadsheet)
  );
}

export async function planContent(services, content, options = {}) {
  return services.imports.planImport(await parseContent(services, content), {
    ...DEFAULT_IMPORT_OPTIONS,
    ...options,
  });
}

export async function importContent(services, content, options = {}) {
  return services.imports.commitImport(await parseContent(services, content), {
    ...DEFAULT_IMPORT_OPTIONS,
    ...options,
  });
}
