import { listSuccessionDates, type Succession } from '@/domain/batch-dates';
import { deriveBatchStatus } from '@/domain/batch-summary';
import { listIds } from '@/domain/collections';
import { toInstant } from '@/domain/dates';
import { findMaximumCount } from '@/domain/germination';
import type { BatchInput } from '@/domain/schemas/batch-form';
import { batchSchema, taskSchema } from '@/domain/schemas/records';
import { formatCount } from '@/domain/text';
import type { Batch, CalendarDate, Task } from '@/types/records';

import { RuleError } from './errors';
import { deleteUnusedFiles } from './file-cleanup';
import { listPhotoPaths } from './photo-paths';
import { getActiveSeason, loadBatch, loadWritableBatch } from './record-lookup';
import type { ReminderService } from './reminder.service';
import type { ServiceContext } from './service-context';
import type { SettingsService } from './settings.service';

export interface BatchChildCounts {
  observationCount: number;
  photoCount: number;
  taskCount: number;
}

export class BatchService {
  constructor(
    private readonly context: ServiceContext,
    private readonly reminders: ReminderService,
    private readonly settings: SettingsService
  ) {}

  /** Creates the batch in the active season. */
  createBatch(input: BatchInput): Promise<Batch> {
    const { repository } = this.context;
    return this.context.runWrite(async () => {
      const season = getActiveSeason(await repository.findSeasons());
      const batch = this.buildBatch(input, season.id);
      await repository.commitChanges({ upserts: { batches: [batch] } });
      return batch;
    });
  }

  /**
   * Creates one batch per date, from `input.sowDate` or today. A future one is
   * planned, with a Sow task in place of a sow date and a next step.
   */
  createSuccession(
    input: BatchInput,
    succession: Succession
  ): Promise<Batch[]> {
    const { repository } = this.context;
    return this.reminders.runWriteAndReconcile(async () => {
      const today = this.context.getToday();
      const season = getActiveSeason(await repository.findSeasons());
      const buildSowTask = await this.createSowTaskBuilder();
      const batches: Batch[] = [];
      const tasks: Task[] = [];
      for (const date of listSuccessionDates(
        input.sowDate ?? today,
        succession
      )) {
        const isSown = input.sowDate !== null && date <= today;
        const batch = this.buildBatch(
          isSown
            ? { ...input, sowDate: date }
            : { ...input, sowDate: null, nextStep: '' },
          season.id
        );
        batches.push(batch);
        if (!isSown) tasks.push(buildSowTask(batch, date));
      }
      await repository.commitChanges({ upserts: { batches, tasks } });
      return batches;
    });
  }

  /** The input for sowing `batchId` again today. Writes nothing. */
  async duplicateBatch(batchId: string): Promise<BatchInput> {
    const batch = await loadBatch(this.context.repository, batchId);
    return {
      ...batch,
      sowDate: this.context.getToday(),
      nextStep: '',
      notes: '',
    };
  }

  updateBatch(batchId: string, input: Partial<BatchInput>): Promise<void> {
    return this.changeBatch(batchId, input);
  }

  markSownToday(batchId: string): Promise<void> {
    return this.changeBatch(batchId, { sowDate: this.context.getToday() });
  }

  markDone(
    batchId: string,
    options: { deleteOpenTasks: boolean }
  ): Promise<void> {
    return this.changeBatch(batchId, { status: 'done' }, options);
  }

  reopenBatch(batchId: string): Promise<void> {
    // Any status but `done` is derived again.
    return this.changeBatch(batchId, { status: 'planned' });
  }

  setArchived(batchId: string, archived: boolean): Promise<void> {
    return this.changeBatch(batchId, { archived });
  }

  async countChildRecords(batchId: string): Promise<BatchChildCounts> {
    const { repository } = this.context;
    const observations = await repository.findObservations({
      batchIds: [batchId],
    });
    const tasks = await repository.findTasks({ batchIds: [batchId] });
    return {
      observationCount: observations.length,
      photoCount: listPhotoPaths(observations).length,
      taskCount: tasks.length,
    };
  }

  deleteBatch(batchId: string): Promise<void> {
    const { repository, platform } = this.context;
    const batchIds = [batchId];
    return this.reminders.runWriteAndReconcile(async () => {
      await loadWritableBatch(repository, batchId);
      const observations = await repository.findObservations({ batchIds });
      const tasks = await repository.findTasks({ batchIds });
      await repository.commitChanges({
        deletes: {
          batches: batchIds,
          observations: listIds(observations),
          tasks: listIds(tasks),
        },
      });
      await deleteUnusedFiles(platform.files, listPhotoPaths(observations));
    });
  }

  private buildBatch(input: BatchInput, seasonId: string): Batch {
    const now = this.context.getNow();
    const batch = batchSchema.parse({
      ...input,
      id: this.context.platform.createId(),
      seasonId,
      status: 'planned',
      archived: false,
      createdAt: now,
      updatedAt: now,
    });
    return {
      ...batch,
      status: deriveBatchStatus(batch, false, this.context.getToday()),
    };
  }

  private async createSowTaskBuilder(): Promise<
    (batch: Batch, date: CalendarDate) => Task
  > {
    const { platform } = this.context;
    const time = await this.settings.getReminderDefaultTime();
    const reminderOn =
      (await platform.notifications.getPermission()) === 'granted';
    return (batch, date) =>
      taskSchema.parse({
        id: platform.createId(),
        batchId: batch.id,
        seasonId: batch.seasonId,
        title: `Sow ${batch.variety}`,
        type: 'care',
        dueAt: toInstant(date, time),
        repeatEveryDays: null,
        reminderOn,
        notificationId: null,
        completedAt: null,
      });
  }

  private changeBatch(
    batchId: string,
    changes: Partial<Batch>,
    { deleteOpenTasks } = { deleteOpenTasks: false }
  ): Promise<void> {
    const { repository } = this.context;
    return this.reminders.runWriteAndReconcile(async () => {
      const batchIds = [batchId];
      const batch = batchSchema.parse({
        ...(await loadWritableBatch(repository, batchId)),
        ...changes,
        updatedAt: this.context.getNow(),
      });
      const maximumCount = findMaximumCount(
        await repository.findObservations({ batchIds })
      );
      if (batch.seedQuantity < maximumCount) {
        throw new RuleError(
          `seedQuantity=${batch.seedQuantity} is below the maximum sproutedCount=${maximumCount}`,
          `You’ve already counted ${formatCount(maximumCount, 'sprout')}, so enter ${formatCount(maximumCount, 'seed')} or more.`,
          'seedQuantity'
        );
      }
      const status = deriveBatchStatus(
        batch,
        maximumCount > 0,
        this.context.getToday()
      );
      const tasks = deleteOpenTasks
        ? await repository.findTasks({ batchIds, isOpen: true })
        : [];
      await repository.commitChanges({
        upserts: { batches: [{ ...batch, status }] },
        deletes: { tasks: listIds(tasks) },
      });
    });
  }
}
