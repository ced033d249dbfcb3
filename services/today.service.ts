import {
  calculateDayNumber,
  countDaysToTransplant,
  isInWindow,
  isSownBy,
} from '@/domain/batch-dates';
import type { BatchSummary } from '@/domain/batch-summary';
import { addDays, getDayStart, toLocalDate } from '@/domain/dates';
import type { TaskListItem } from '@/domain/task-list';
import { findUpcomingEvent, type UpcomingEvent } from '@/domain/upcoming-event';
import type { Batch, Instant } from '@/types/records';

import { loadBatchSummaries } from './batch-summaries';
import {
  findVisibleTasks,
  loadOpenSeasonScope,
  loadTaskItems,
} from './open-season-reads';
import { listOpenSeasons } from './record-lookup';
import type { ServiceContext } from './service-context';

const TRANSPLANT_NOTICE_DAYS = 7;

export interface TodayOverview {
  /** Whether an open season has an unarchived batch. */
  hasCurrentBatch: boolean;
  hasAnyBatch: boolean;
  hasCountableBatch: boolean;
  /** Overdue and due today, oldest first. */
  dueTasks: TaskListItem[];
  /** Those whose sow date, set on an earlier day, is today. */
  sowingBatches: BatchSummary[];
  windowBatches: BatchSummary[];
  /** Missed targets first. */
  transplantBatches: BatchSummary[];
  /** Set only when the four lists are empty. */
  upcomingEvent: UpcomingEvent | null;
}

export class TodayService {
  constructor(private readonly context: ServiceContext) {}

  async getOverview(): Promise<TodayOverview> {
    const { repository } = this.context;
    const today = this.context.getToday();
    const dayEnd = this.getDayEnd();
    const scope = await loadOpenSeasonScope(repository);
    const dueTasks = await loadTaskItems(repository, scope, {
      isOpen: true,
      dueBefore: dayEnd,
    });

    const isWindowOpen = (batch: Batch): boolean =>
      isInWindow(batch, calculateDayNumber(batch, today));
    const countDaysLeft = (batch: Batch): number =>
      countDaysToTransplant(batch, calculateDayNumber(batch, today)) ??
      Infinity;
    const isTransplantDue = (batch: Batch): boolean =>
      countDaysLeft(batch) <= TRANSPLANT_NOTICE_DAYS;
    const isSowingDue = (batch: Batch): boolean =>
      batch.sowDate === today && toLocalDate(batch.updatedAt) < today;
    const summaries = await loadBatchSummaries(
      this.context,
      scope.seasons,
      scope.unfinishedBatches.filter(
        batch =>
          isSowingDue(batch) || isWindowOpen(batch) || isTransplantDue(batch)
      )
    );

    const isEmpty = dueTasks.length === 0 && summaries.length === 0;
    const [nextTask] = isEmpty
      ? await findVisibleTasks(repository, scope.seasons, {
          isOpen: true,
          dueFrom: dayEnd,
          limit: 1,
        })
      : [];
    return {
      hasCurrentBatch: scope.batches.length > 0,
      hasAnyBatch: await repository.hasBatches(),
      hasCountableBatch: scope.unfinishedBatches.some(batch =>
        isSownBy(batch, today)
      ),
      dueTasks,
      sowingBatches: summaries.filter(({ batch }) => isSowingDue(batch)),
      windowBatches: summaries.filter(({ batch }) => isWindowOpen(batch)),
      transplantBatches: summaries
        .filter(({ batch }) => isTransplantDue(batch))
        .sort(
          (first, second) =>
            countDaysLeft(first.batch) - countDaysLeft(second.batch)
        ),
      upcomingEvent: isEmpty
        ? findUpcomingEvent(nextTask, scope.unfinishedBatches, today)
        : null,
    };
  }

  async countDueTasks(): Promise<number> {
    const { repository } = this.context;
    const seasons = listOpenSeasons(await repository.findSeasons());
    const tasks = await findVisibleTasks(repository, seasons, {
      isOpen: true,
      dueBefore: this.getDayEnd(),
    });
    return tasks.length;
  }

  private getDayEnd(): Instant {
    return getDayStart(addDays(this.context.getToday(), 1));
  }
}
