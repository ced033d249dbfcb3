// Reads for Today and Tasks, which cover every open season and leave out archived batches.
import { listIds } from '@/domain/collections';
import { attachBatches, type TaskListItem } from '@/domain/task-list';
import type { Batch, Season, Task } from '@/types/records';
import type { Repository, TaskFilter } from '@/types/repository';

import { listOpenSeasons } from './record-lookup';

export interface OpenSeasonScope {
  seasons: Season[];
  /** Unarchived, done ones included. */
  batches: Batch[];
  unfinishedBatches: Batch[];
}

export async function loadOpenSeasonScope(
  repository: Repository
): Promise<OpenSeasonScope> {
  const seasons = listOpenSeasons(await repository.findSeasons());
  const seasonBatches = await repository.findBatches({
    seasonIds: listIds(seasons),
  });
  const batches = seasonBatches.filter(batch => !batch.archived);
  return {
    seasons,
    batches,
    unfinishedBatches: batches.filter(batch => batch.status !== 'done'),
  };
}

export function findVisibleTasks(
  repository: Repository,
  openSeasons: readonly Season[],
  filter: TaskFilter
): Promise<Task[]> {
  return repository.findTasks({
    ...filter,
    seasonIds: listIds(openSeasons),
    excludeArchivedBatches: true,
  });
}

export async function loadTaskItems(
  repository: Repository,
  scope: OpenSeasonScope,
  filter: TaskFilter
): Promise<TaskListItem[]> {
  return attachBatches(
    await findVisibleTasks(repository, scope.seasons, filter),
    scope.batches
  );
}
