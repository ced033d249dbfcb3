import {
  DATA_ENTRY_NAME,
  MAX_DATA_BYTES,
  MAX_PHOTO_BYTES,
  type BackupData,
} from '@/domain/backup/format';
import { describeRecord } from '@/domain/backup/record-descriptions';
import { validateBackupData } from '@/domain/backup/validate-data';
import type { ValidationErrors } from '@/domain/backup/validation-errors';
import type { DateFormatter } from '@/domain/date-formatter';
import type { RangeReader } from '@/types/files';

import type { OperationMonitor } from './operation-monitor';
import { readZipDirectory, type ZipEntry } from './zip/read-directory';
import { readVerifiedZipEntry } from './zip/read-entry';
import { ZipError, type ZipErrorCode } from './zip/zip-error';

export interface ArchiveContent {
  data: BackupData;
  dataSize: number;
  /** Their sizes and CRCs are verified. */
  photoEntriesByObservationId: Map<string, ZipEntry>;
}

interface ArchiveValidationOptions {
  errors: ValidationErrors;
  formatter: DateFormatter;
  monitor: OperationMonitor;
}

const ZIP_ERROR_MESSAGES: Record<ZipErrorCode, string> = {
  notZip: 'This file isn’t a Sowbook backup. A backup is a .zip file.',
  truncated:
    'The end of this file is missing. It may not have finished copying or downloading.',
  corrupt: 'This file is damaged.',
  encrypted: 'This file is locked with a password. Zip it again without one.',
  unsupportedMethod:
    'This file is compressed in a way that Sowbook can’t read. Zip it again with the standard settings.',
  archiveTooLarge: 'This file holds more than the 4 GB that a backup can.',
  tooManyEntries:
    'This file holds more than the 65,000 files that a backup can.',
  duplicateName: 'This backup holds two files with the same name.',
  unsafeName: 'This backup holds a file whose name points outside the backup.',
  entryTooLarge:
    'The records in this backup are larger than the limit of 100 MB.',
};

const PHOTO_ERROR_MESSAGES: Partial<Record<ZipErrorCode, string>> = {
  corrupt: 'has a damaged photo.',
  entryTooLarge: 'has a photo larger than the limit of 25 MB.',
};

/** `''`, the one enclosing directory with its slash, or `null` without `data.json`. */
function findRootPrefix(entriesByName: Map<string, ZipEntry>): string | null {
  if (entriesByName.has(DATA_ENTRY_NAME)) return '';
  const prefixes = [...entriesByName.keys()]
    .filter(name => name.slice(name.indexOf('/') + 1) === DATA_ENTRY_NAME)
    .map(name => name.slice(0, -DATA_ENTRY_NAME.length));
  return prefixes.length === 1 ? (prefixes[0] ?? null) : null;
}

/** `undefined` unless `bytes` is JSON in UTF-8. The decoder drops a byte-order mark. */
function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    return undefined;
  }
}

async function verifyPhotos(
  reader: RangeReader,
  { data, photoEntriesByObservationId }: ArchiveContent,
  { errors, formatter, monitor }: ArchiveValidationOptions
): Promise<void> {
  const pendingEntries = new Set(photoEntriesByObservationId.values());
  const entryCount = pendingEntries.size;
  for (const [index, observation] of data.observations.entries()) {
    const entry = photoEntriesByObservationId.get(observation.id);
    if (!entry || !pendingEntries.delete(entry)) continue;
    await monitor.yieldOrCancel();
    try {
      await readVerifiedZipEntry(reader, entry, MAX_PHOTO_BYTES, monitor);
    } catch (error) {
      const message =
        error instanceof ZipError && PHOTO_ERROR_MESSAGES[error.code];
      if (!message) throw error;
      errors.add(
        () =>
          `${describeRecord('observations', observation, index, formatter)} ${message}`
      );
    }
    monitor.reportProgress(entryCount - pendingEntries.size, entryCount);
  }
}

async function readArchive(
  reader: RangeReader,
  options: ArchiveValidationOptions
): Promise<ArchiveContent | null> {
  const { errors, formatter, monitor } = options;
  const entriesByName = await readZipDirectory(reader, monitor);
  const rootPrefix = findRootPrefix(entriesByName);
  const findEntry = (name: string): ZipEntry | undefined =>
    rootPrefix === null ? undefined : entriesByName.get(rootPrefix + name);

  const dataEntry = findEntry(DATA_ENTRY_NAME);
  if (!dataEntry) {
    errors.add(
      () => 'This zip isn’t a Sowbook backup: it has no data.json file.'
    );
    return null;
  }
  const json = parseJson(
    await readVerifiedZipEntry(reader, dataEntry, MAX_DATA_BYTES, monitor)
  );
  if (json === undefined) {
    errors.add(() => 'The records in this backup (data.json) can’t be read.');
    return null;
  }
  const data = await validateBackupData(json, {
    errors,
    formatter,
    hasPhotoEntry: name =>
      name !== DATA_ENTRY_NAME && findEntry(name) !== undefined,
    beforeRecord: () => monitor.yieldOrCancel(),
  });
  if (!data) return null;

  const photoEntriesByObservationId = new Map<string, ZipEntry>();
  for (const { id, photoPath } of data.observations) {
    const entry = photoPath && findEntry(photoPath);
    if (entry) photoEntriesByObservationId.set(id, entry);
  }
  const content = {
    data,
    dataSize: dataEntry.size,
    photoEntriesByObservationId,
  };
  await verifyPhotos(reader, content, options);
  return errors.isEmpty ? content : null;
}

/** Writes nothing. Returns `null` after adding to `options.errors`. */
export async function validateArchive(
  reader: RangeReader,
  options: ArchiveValidationOptions
): Promise<ArchiveContent | null> {
  try {
    return await readArchive(reader, options);
  } catch (error) {
    if (!(error instanceof ZipError)) throw error;
    options.errors.add(() => ZIP_ERROR_MESSAGES[error.code]);
    return null;
  }
}
