import { summarizeBatches, type BatchSummary } from '@/domain/batch-summary';
import { listIds } from '@/domain/collections';
import type { Batch, Season } from '@/types/records';
import type { ObservationFilter } from '@/types/repository';

import type { ServiceContext } from './service-context';

/** Reads at most two observations per batch, in two queries. Keeps the order of `batches`. */
export async function loadBatchSummaries(
  context: ServiceContext,
  seasons: readonly Season[],
  batches: readonly Batch[],
  filter: Pick<ObservationFilter, 'observedUntil'> = {}
): Promise<BatchSummary[]> {
  const { repository } = context;
  const batchIds = listIds(batches);
  const observationLists = await Promise.all([
    repository.findObservationPerBatch('last', { ...filter, batchIds }),
    repository.findObservationPerBatch('first', {
      ...filter,
      batchIds,
      hasSprouts: true,
    }),
  ]);
  return summarizeBatches(
    { seasons, batches, observations: observationLists.flat() },
    context.getToday()
  );
}
