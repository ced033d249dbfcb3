import {
  calculateDayNumber,
  countDaysToTransplant,
  isInWindow,
} from '@/domain/batch-dates';
import type { BatchSummary } from '@/domain/batch-summary';
import { addDays, getDayStart } from '@/domain/dates';
import type { TaskListItem } from '@/domain/task-list';
import { groupTraysByLocation, type TrayGroup } from '@/domain/trays';
import { findUpcomingEvent, type UpcomingEvent } from '@/domain/upcoming-event';
import type { Batch, CalendarDate, Instant } from '@/types/records';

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
  hasTrays: boolean;
  /** Overdue and due today, oldest first. */
  dueTasks: TaskListItem[];
  windowBatches: BatchSummary[];
  /** Missed targets first. */
  transplantBatches: BatchSummary[];
  /** Set only when the three lists are empty. */
  upcomingEvent: UpcomingEvent | null;
}

function isSownBy(batch: Batch, date: CalendarDate): boolean {
  return batch.sowDate !== null && batch.sowDate <= date;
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
    const summaries = await loadBatchSummaries(
      this.context,
      scope.seasons,
      scope.unfinishedBatches.filter(
        batch => isWindowOpen(batch) || isTransplantDue(batch)
      )
    );

    const isQuiet = dueTasks.length === 0 && summaries.length === 0;
    const [nextTask] = isQuiet
      ? await findVisibleTasks(repository, scope.seasons, {
          isOpen: true,
          dueFrom: dayEnd,
          limit: 1,
        })
      : [];
    return {
      hasCurrentBatch: scope.batches.length > 0,
      hasAnyBatch: await repository.hasBatches(),
      hasTrays: scope.unfinishedBatches.some(batch => isSownBy(batch, today)),
      dueTasks,
      windowBatches: summaries.filter(({ batch }) => isWindowOpen(batch)),
      transplantBatches: summaries
        .filter(({ batch }) => isTransplantDue(batch))
        .sort(
          (first, second) =>
            countDaysLeft(first.batch) - countDaysLeft(second.batch)
        ),
      upcomingEvent: isQuiet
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

  /** Every unfinished batch sown on or before today. */
  async listTrayGroups(): Promise<TrayGroup[]> {
    const today = this.context.getToday();
    const { seasons, unfinishedBatches } = await loadOpenSeasonScope(
      this.context.repository
    );
    const batches = unfinishedBatches.filter(batch => isSownBy(batch, today));
    return groupTraysByLocation(
      await loadBatchSummaries(this.context, seasons, batches)
    );
  }

  private getDayEnd(): Instant {
    return getDayStart(addDays(this.context.getToday(), 1));
  }
}
