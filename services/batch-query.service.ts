import { compareBatchListItems, type BatchListItem } from '@/domain/batch-list';
import { summarizeBatch, type BatchSummary } from '@/domain/batch-summary';
import { groupBy, listIds } from '@/domain/collections';
import type { Batch, Observation, Season, Task } from '@/types/records';

import { loadBatchSummaries } from './batch-summaries';
import { loadOpenSeasonScope } from './open-season-reads';
import {
  getActiveSeason,
  getSeason,
  listOpenSeasons,
  loadBatch,
} from './record-lookup';
import type { ServiceContext } from './service-context';

export interface BatchList {
  activeSeason: Season;
  items: BatchListItem[];
  /** False only when no season has a batch, archived or not. */
  hasAnyBatch: boolean;
}

export interface BatchDetail {
  summary: BatchSummary;
  /** Oldest first. */
  observations: Observation[];
  openTasks: Task[];
  completedTasks: Task[];
}

export class BatchQueryService {
  constructor(private readonly context: ServiceContext) {}

  /** The active season's unarchived batches, or every batch with `includeArchived`. */
  async getBatchList(includeArchived: boolean): Promise<BatchList> {
    const { repository } = this.context;
    const seasons = await repository.findSeasons();
    const activeSeason = getActiveSeason(seasons);
    const listedSeasons = includeArchived ? seasons : [activeSeason];
    const seasonBatches = await repository.findBatches({
      seasonIds: listIds(listedSeasons),
    });
    const batches = seasonBatches.filter(
      batch => includeArchived || !batch.archived
    );
    const openTasks = await repository.findTasks({
      seasonIds: listIds(listOpenSeasons(listedSeasons)),
      isOpen: true,
    });
    const tasksByBatchId = groupBy(openTasks, task => task.batchId);
    const summaries = await loadBatchSummaries(this.context, seasons, batches);
    const photoObservations = await repository.findObservationPerBatch('last', {
      batchIds: listIds(batches),
      hasPhoto: true,
    });
    const photoPathsByBatchId = new Map(
      photoObservations.map(item => [item.batchId, item.photoPath])
    );
    const items = summaries.map(summary => ({
      ...summary,
      earliestOpenTask: tasksByBatchId.get(summary.batch.id)?.[0] ?? null,
      latestPhotoPath: photoPathsByBatchId.get(summary.batch.id) ?? null,
    }));
    return {
      activeSeason,
      items: items.sort(compareBatchListItems),
      hasAnyBatch: await repository.hasBatches(),
    };
  }

  getBatch(batchId: string): Promise<Batch> {
    return loadBatch(this.context.repository, batchId);
  }

  /** `null` when the batch has been deleted. */
  async getBatchDetail(batchId: string): Promise<BatchDetail | null> {
    const { repository } = this.context;
    const batchIds = [batchId];
    const [batch] = await repository.findBatches({ ids: batchIds });
    if (!batch) return null;
    const season = getSeason(await repository.findSeasons(), batch.seasonId);
    const observations = await repository.findObservations({ batchIds });
    const tasks = await repository.findTasks({ batchIds });
    return {
      summary: summarizeBatch(
        batch,
        season,
        observations,
        this.context.getToday()
      ),
      observations,
      openTasks: tasks.filter(task => task.completedAt === null),
      completedTasks: tasks.filter(task => task.completedAt !== null),
    };
  }

  /** The batches that a task can be linked to: unfinished ones first, newest first. */
  async listLinkableBatches(): Promise<Batch[]> {
    const { batches } = await loadOpenSeasonScope(this.context.repository);
    const getRank = (batch: Batch): number => Number(batch.status === 'done');
    return batches
      .reverse()
      .sort((first, second) => getRank(first) - getRank(second));
  }
}
