import { isSownBy } from '@/domain/batch-dates';
import { compareBatchListItems, type BatchListItem } from '@/domain/batch-list';
import { summarizeBatch, type BatchSummary } from '@/domain/batch-summary';
import { groupBy, listIds } from '@/domain/collections';
import {
  groupBatchesByLocation,
  type LocationGroup,
} from '@/domain/location-groups';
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
    return {
      activeSeason,
      items: await this.loadListItems(listedSeasons, batches),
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

  /** The batches that a task can be linked to. */
  async listLinkableBatches(): Promise<BatchListItem[]> {
    const { seasons, batches } = await loadOpenSeasonScope(
      this.context.repository
    );
    return this.loadListItems(seasons, batches);
  }

  /** Every unfinished batch sown on or before today, with its count as of now. */
  async listCountableBatches(): Promise<LocationGroup[]> {
    const { context } = this;
    const today = context.getToday();
    const { seasons, unfinishedBatches } = await loadOpenSeasonScope(
      context.repository
    );
    const batches = unfinishedBatches.filter(batch => isSownBy(batch, today));
    return groupBatchesByLocation(
      await loadBatchSummaries(context, seasons, batches, {
        observedUntil: context.getNow(),
      })
    );
  }

  private async loadListItems(
    seasons: readonly Season[],
    batches: readonly Batch[]
  ): Promise<BatchListItem[]> {
    const { repository } = this.context;
    const summaries = await loadBatchSummaries(this.context, seasons, batches);
    const openTasks = await repository.findTasks({
      seasonIds: listIds(listOpenSeasons(seasons)),
      isOpen: true,
    });
    const photoObservations = await repository.findObservationPerBatch('last', {
      batchIds: listIds(batches),
      hasPhoto: true,
    });
    const tasksByBatchId = groupBy(openTasks, task => task.batchId);
    const photoPathsByBatchId = new Map(
      photoObservations.map(item => [item.batchId, item.photoPath])
    );
    return summaries
      .map(summary => ({
        ...summary,
        earliestOpenTask: tasksByBatchId.get(summary.batch.id)?.[0] ?? null,
        latestPhotoPath: photoPathsByBatchId.get(summary.batch.id) ?? null,
      }))
      .sort(compareBatchListItems);
  }
}
