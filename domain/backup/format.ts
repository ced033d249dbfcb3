import type { Instant, RecordSet } from '@/types/records';

export const DATA_ENTRY_NAME = 'data.json';

/** A zip without the ZIP64 extension has 32-bit offsets and a 16-bit entry count. */
export const MAX_ARCHIVE_BYTES = 2 ** 32 - 1;
export const MAX_ENTRY_COUNT = 65_000;
export const MAX_DATA_BYTES = 100_000_000;
export const MAX_PHOTO_BYTES = 25_000_000;

/** The content of `data.json`. Each `photoPath` is an entry name. */
export interface BackupData extends RecordSet {
  schemaVersion: number;
  exportedAt: Instant;
}
