import { buildCalendarMonth, type CalendarDay } from '@/domain/calendar';
import { addMonths, getDayStart } from '@/domain/dates';
import { isOverdue } from '@/domain/task-list';
import { attachBatches, type TaskListItem } from '@/domain/task-list';
import type { CalendarDate } from '@/types/records';

import { loadOpenSeasonScope, loadTaskItems } from './open-season-reads';
import { getSeason } from './record-lookup';
import type { ServiceContext } from './service-context';

export interface CalendarMonth {
  monthStart: CalendarDate;
  days: CalendarDay[];
  overdueTasks: TaskListItem[];
}

export interface TaskDetail extends TaskListItem {
  isReadOnly: boolean;
}

export class TaskQueryService {
  constructor(private readonly context: ServiceContext) {}

  /** Soonest first. */
  async listOpenTasks(): Promise<TaskListItem[]> {
    const { repository } = this.context;
    return loadTaskItems(repository, await loadOpenSeasonScope(repository), {
      isOpen: true,
    });
  }

  async getCalendarMonth(monthStart: CalendarDate): Promise<CalendarMonth> {
    const { repository } = this.context;
    const today = this.context.getToday();
    const scope = await loadOpenSeasonScope(repository);
    const dueFrom = getDayStart(monthStart);
    const dueBefore = getDayStart(addMonths(monthStart, 1));
    // Earlier open tasks can repeat into the month.
    const earlierItems = await loadTaskItems(repository, scope, {
      isOpen: true,
      dueBefore: dueFrom,
    });
    const monthItems = await loadTaskItems(repository, scope, {
      dueFrom,
      dueBefore,
    });
    const items = [...earlierItems, ...monthItems];
    return {
      monthStart,
      days: buildCalendarMonth(
        monthStart,
        today,
        items,
        scope.unfinishedBatches
      ),
      overdueTasks: items.filter(({ task }) => isOverdue(task, today)),
    };
  }

  /** `null` when the task has been deleted. */
  async getTaskDetail(taskId: string): Promise<TaskDetail | null> {
    const { repository } = this.context;
    const tasks = await repository.findTasks({ ids: [taskId] });
    const batches = await repository.findBatches({
      ids: tasks.flatMap(task => task.batchId ?? []),
    });
    const [item] = attachBatches(tasks, batches);
    if (!item) return null;
    const season = getSeason(
      await repository.findSeasons(),
      item.task.seasonId
    );
    return { ...item, isReadOnly: season.archivedAt !== null };
  }
}
