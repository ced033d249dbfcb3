import type { BatchStatus, Task } from '@/types/records';

import type { BatchSummary } from './batch-summary';
import { compareStrings } from './collections';

export interface BatchListItem extends BatchSummary {
  earliestOpenTask: Task | null;
  latestPhotoPath: string | null;
}

export const STATUS_FILTERS = [
  'all',
  'waiting',
  'germinating',
  'ready',
  'done',
] as const;

export type StatusFilter = (typeof STATUS_FILTERS)[number];

export function matchesStatusFilter(
  status: BatchStatus,
  filter: StatusFilter
): boolean {
  if (filter === 'waiting') return status === 'planned' || status === 'sown';
  return filter === 'all' || status === filter;
}

function getSortRank({ batch, status }: BatchListItem): number {
  if (batch.archived) return 3;
  if (status === 'done') return 2;
  return status === 'planned' ? 1 : 0;
}

/**
 * The active season, then the others, newest first. Within a season: growing
 * batches (latest sowing first), planned ones (next task first), done ones,
 * then archived ones.
 */
export function compareBatchListItems(
  first: BatchListItem,
  second: BatchListItem
): number {
  return (
    Number(second.season.isActive) - Number(first.season.isActive) ||
    compareStrings(second.season.startedAt, first.season.startedAt) ||
    compareStrings(first.season.id, second.season.id) ||
    getSortRank(first) - getSortRank(second) ||
    compareStrings(second.batch.sowDate ?? '', first.batch.sowDate ?? '') ||
    compareStrings(
      first.earliestOpenTask?.dueAt ?? '',
      second.earliestOpenTask?.dueAt ?? ''
    ) ||
    compareStrings(second.batch.createdAt, first.batch.createdAt)
  );
}
