import {
  DATA_ENTRY_NAME,
  MAX_ARCHIVE_BYTES,
  MAX_DATA_BYTES,
  MAX_ENTRY_COUNT,
  MAX_PHOTO_BYTES,
  type BackupData,
} from '@/domain/backup/format';
import { countRecords, normalizeRecords } from '@/domain/backup/record-set';
import { BACKUP_SCHEMA_VERSION } from '@/domain/schemas/records';
import type { FileStore } from '@/types/files';
import type { RecordCounts, RecordSet } from '@/types/records';
import type { Repository } from '@/types/repository';

import { listPhotoPaths } from '../photo-paths';
import { loadSettings } from '../record-lookup';
import type { ServiceContext } from '../service-context';
import type { OperationMonitor } from './operation-monitor';
import { calculateZipSize, type ZipSource } from './zip/write-zip';

export type ExportLimit =
  'dataSize' | 'photoSize' | 'entryCount' | 'archiveSize' | 'freeSpace';

export interface ExportPlan {
  dataSource: ZipSource;
  photoSources: ZipSource[];
  archiveSize: number;
  counts: RecordCounts;
  /** Photos whose file no longer exists. The backup does not refer to them. */
  missingPhotoCount: number;
}

/** The caller must keep writes out, so that the lists agree with each other. */
export async function loadRecordSet(
  repository: Repository
): Promise<RecordSet> {
  return {
    seasons: await repository.findSeasons(),
    batches: await repository.findBatches(),
    observations: await repository.findObservations(),
    tasks: await repository.findTasks(),
    starterOffsets: await repository.findStarterOffsets(),
    settings: await loadSettings(repository),
  };
}

/** A photo's `FileStore` path is also its entry name. */
async function listPhotoSources(
  files: FileStore,
  photoPaths: readonly string[],
  monitor: OperationMonitor
): Promise<ZipSource[]> {
  const sources: ZipSource[] = [];
  for (const path of photoPaths) {
    await monitor.yieldOrCancel();
    const size = await files.getFileSize(path);
    if (size === null) continue;
    sources.push({ name: path, size, readBytes: () => files.readFile(path) });
  }
  return sources;
}

export async function createExportPlan(
  context: ServiceContext,
  includePhotos: boolean,
  monitor: OperationMonitor
): Promise<ExportPlan> {
  const records = await loadRecordSet(context.repository);
  const photoPaths = includePhotos ? listPhotoPaths(records.observations) : [];
  const photoSources = await listPhotoSources(
    context.platform.files,
    photoPaths,
    monitor
  );
  const entryNames = new Set(photoSources.map(source => source.name));
  const data: BackupData = {
    schemaVersion: BACKUP_SCHEMA_VERSION,
    exportedAt: context.getNow(),
    ...normalizeRecords(records, context.getToday()),
    observations: records.observations.map(item =>
      item.photoPath === null || entryNames.has(item.photoPath)
        ? item
        : { ...item, photoPath: null }
    ),
  };
  await monitor.yieldOrCancel();
  const dataBytes = new TextEncoder().encode(JSON.stringify(data));
  const dataSource = {
    name: DATA_ENTRY_NAME,
    size: dataBytes.length,
    readBytes: async () => dataBytes,
  };
  return {
    dataSource,
    photoSources,
    archiveSize: calculateZipSize([dataSource, ...photoSources]),
    counts: countRecords(data),
    missingPhotoCount: photoPaths.length - photoSources.length,
  };
}

export function findExceededLimit(
  { dataSource, photoSources, archiveSize }: ExportPlan,
  availableBytes: number
): ExportLimit | null {
  if (dataSource.size > MAX_DATA_BYTES) return 'dataSize';
  if (photoSources.some(({ size }) => size > MAX_PHOTO_BYTES)) {
    return 'photoSize';
  }
  if (photoSources.length + 1 > MAX_ENTRY_COUNT) return 'entryCount';
  if (archiveSize > MAX_ARCHIVE_BYTES) return 'archiveSize';
  return archiveSize > availableBytes ? 'freeSpace' : null;
}
