import { isInWindow } from './batch-dates';
import type { BatchSummary } from './batch-summary';
import { groupByFoldedText } from './text';

export interface LocationGroup {
  /** Empty for the batches without one. */
  location: string;
  summaries: BatchSummary[];
}

function getWindowRank({ batch, dayNumber }: BatchSummary): number {
  return isInWindow(batch, dayNumber) ? 0 : 1;
}

/** Batches in their window come first, and so do the locations that hold them. */
export function groupBatchesByLocation(
  summaries: readonly BatchSummary[]
): LocationGroup[] {
  const sortedSummaries = [...summaries].sort(
    (first, second) => getWindowRank(first) - getWindowRank(second)
  );
  const groups = groupByFoldedText(
    sortedSummaries,
    ({ batch }) => batch.location
  );
  return [...groups.values()].map(group => ({
    location: group[0]?.batch.location ?? '',
    summaries: group,
  }));
}
