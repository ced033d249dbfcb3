import type { Batch, Observation, Season, Task } from '@/types/records';

import { indexById, listIds } from '../collections';
import type { ImportedRecords } from './import-records';

export interface CurrentRecords {
  seasons: readonly Season[];
  /** Every batch, imported or not. */
  batches: readonly Batch[];
  /** At least those of the imported batches. */
  observations: readonly Observation[];
  tasks: readonly Task[];
}

export interface UndoPlan {
  deletes: Record<keyof ImportedRecords, string[]>;
  /** Imported batches that stay because the user has worked on them. */
  keptBatchCount: number;
}

function createUnchangedCheck<Item extends { id: string }>(
  importedItems: readonly Item[]
): (item: Item) => boolean {
  const importedItemsById = indexById(importedItems);
  return item => {
    const importedItem = importedItemsById.get(item.id);
    return (
      importedItem !== undefined &&
      (Object.keys(item) as (keyof Item)[]).every(
        key => item[key] === importedItem[key]
      )
    );
  };
}

/**
 * Deletes only what is still as the import left it. A batch stays when it was
 * edited, has a task or a new or edited observation, or is in an archived
 * season. A season stays when it was changed or still holds anything.
 */
export function planUndo(
  imported: ImportedRecords,
  current: CurrentRecords
): UndoPlan {
  const isUnchangedObservation = createUnchangedCheck(imported.observations);
  const isUnchangedBatch = createUnchangedCheck(imported.batches);
  const isUnchangedSeason = createUnchangedCheck(imported.seasons);
  const usedBatchIds = new Set(
    [
      ...current.observations.filter(item => !isUnchangedObservation(item)),
      ...current.tasks,
    ].map(item => item.batchId)
  );
  const archivedSeasonIds = new Set(
    listIds(current.seasons.filter(season => season.archivedAt !== null))
  );
  const deletedBatchIds = new Set(
    listIds(
      current.batches.filter(
        batch =>
          isUnchangedBatch(batch) &&
          !usedBatchIds.has(batch.id) &&
          !archivedSeasonIds.has(batch.seasonId)
      )
    )
  );
  const keptBatches = current.batches.filter(
    ({ id }) => !deletedBatchIds.has(id)
  );
  const usedSeasonIds = new Set(
    [...keptBatches, ...current.tasks].map(item => item.seasonId)
  );
  const importedBatchIds = new Set(listIds(imported.batches));
  return {
    deletes: {
      seasons: listIds(
        current.seasons.filter(
          season => isUnchangedSeason(season) && !usedSeasonIds.has(season.id)
        )
      ),
      batches: [...deletedBatchIds],
      observations: listIds(
        current.observations.filter(item => deletedBatchIds.has(item.batchId))
      ),
    },
    keptBatchCount: keptBatches.filter(({ id }) => importedBatchIds.has(id))
      .length,
  };
}
