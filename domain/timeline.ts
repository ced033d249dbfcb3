import type {
  Batch,
  CalendarDate,
  Instant,
  Observation,
  Task,
} from '@/types/records';

import { getStartDate } from './batch-dates';
import { compareStrings, indexById } from './collections';
import { toLocalDate } from './dates';

interface EntryPosition {
  id: string;
  date: CalendarDate;
  /** Orders the entries of one date. Empty for a sowing, which starts its day. */
  instant: Instant;
}

export type TimelineEntry = EntryPosition &
  (
    | { kind: 'batch'; batch: Batch }
    | {
        kind: 'observation';
        batch: Batch;
        observation: Observation;
        countChange: number;
      }
    | { kind: 'task'; batch: Batch | null; task: Task }
  );

/**
 * Merges the records, oldest first. A batch is dated by its sow date, or else
 * its creation; a task by its completion, or else its due date.
 * `observations` must be oldest first.
 */
export function buildTimeline(
  batches: readonly Batch[],
  observations: readonly Observation[],
  tasks: readonly Task[]
): TimelineEntry[] {
  const batchesById = indexById(batches);
  const entries = batches.map((batch): TimelineEntry => {
    const date = getStartDate(batch);
    return { kind: 'batch', id: batch.id, date, instant: '', batch };
  });

  const previousCountsByBatchId = new Map<string, number>();
  for (const observation of observations) {
    const { id, batchId, observedAt: instant, sproutedCount } = observation;
    const batch = batchesById.get(batchId);
    if (!batch) continue;
    const countChange =
      sproutedCount - (previousCountsByBatchId.get(batchId) ?? 0);
    previousCountsByBatchId.set(batchId, sproutedCount);
    entries.push({
      kind: 'observation',
      id,
      date: toLocalDate(instant),
      instant,
      batch,
      observation,
      countChange,
    });
  }

  for (const task of tasks) {
    const instant = task.completedAt ?? task.dueAt;
    const batch = batchesById.get(task.batchId ?? '') ?? null;
    entries.push({
      kind: 'task',
      id: task.id,
      date: toLocalDate(instant),
      instant,
      batch,
      task,
    });
  }

  return entries.sort(
    (first, second) =>
      compareStrings(first.date, second.date) ||
      compareStrings(first.instant, second.instant)
  );
}
