import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, extname, join } from 'node:path';

import { toInstant } from '@/domain/dates';
import { openServices, type Services } from '@/services/open-services';
import type { PickedDocument } from '@/types/files';
import type { CalendarDate } from '@/types/records';

import { createHeadlessPlatform } from '../adapters/headless-platform';
import { NodeFileStore } from '../adapters/node-file-store';
import { createReport, type Report } from './report';
import { importSpreadsheet } from './spreadsheet';

/** Returns the errors as the Restore screen lists them. */
async function restoreBackup(
  { restore }: Services,
  document: PickedDocument
): Promise<string[]> {
  const backup = await restore.validateBackup(document);
  if (backup.status === 'valid') {
    await restore.restoreBackup(backup);
    return [];
  }
  const unlistedText = backup.errors.describeUnlisted();
  if (unlistedText) console.error(unlistedText);
  return backup.errors.messages;
}

async function loadFile(
  services: Services,
  files: NodeFileStore,
  filePath: string
): Promise<string[]> {
  const stats = await stat(filePath).catch(() => null);
  if (!stats?.isFile()) return [`File not found: path=${filePath}`];
  const document = { name: basename(filePath), path: 'imports/document' };
  await files.copyExternalFile(filePath, document.path);
  return extname(filePath).toLowerCase() === '.zip'
    ? restoreBackup(services, document)
    : importSpreadsheet(services, document);
}

/** Loads `filePath` into a temporary fresh install and reports what that then holds. */
export async function inspectFile(
  filePath: string,
  today?: CalendarDate
): Promise<Report> {
  const directory = await mkdtemp(join(tmpdir(), 'sowbook-inspect-'));
  try {
    const files = new NodeFileStore(directory);
    const platform = { ...createHeadlessPlatform(), files };
    if (today) {
      const noon = toInstant(today, '12:00');
      platform.clock = { getCurrentTime: () => new Date(noon) };
    }
    const services = await openServices(platform);
    const errors = await loadFile(services, files, filePath);
    return await createReport(services.context, errors);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
