import { formatBatchCount, formatCount, formatList } from '@/domain/text';
import type { RecordCounts } from '@/types/records';

const BYTES_PER_MEGABYTE = 1_000_000;

/** "3 batches, 12 observations, 4 photos and 1 task". */
export function describeCounts(counts: RecordCounts): string {
  return formatList([
    formatBatchCount(counts.batches),
    formatCount(counts.observations, 'observation'),
    formatCount(counts.photos, 'photo'),
    formatCount(counts.tasks, 'task'),
  ]);
}

/** "320 MB" or "1.2 GB", rounded up. */
export function formatFileSize(byteCount: number): string {
  const megabytes = Math.ceil(byteCount / BYTES_PER_MEGABYTE);
  return megabytes < 1000
    ? `${megabytes} MB`
    : `${Math.ceil(megabytes / 100) / 10} GB`;
}

/** False for a fresh install, which has only a season and the starter offsets. */
export function hasUserRecords({ batches, tasks }: RecordCounts): boolean {
  return batches + tasks > 0;
}
