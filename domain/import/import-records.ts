import type {
  Batch,
  CalendarDate,
  Instant,
  Observation,
  Season,
} from '@/types/records';

import { deriveBatchStatus } from '../batch-summary';
import { toInstant, toLocalDate } from '../dates';
import type { PlannedRow, PlannedSeason } from './import-plan';
import { memoize } from './memoize';

/** The records that one import adds. */
export interface ImportedRecords {
  seasons: Season[];
  batches: Batch[];
  observations: Observation[];
}

/** Turns planned rows into `records`. */
export class ImportRecordBuilder {
  readonly records: ImportedRecords = {
    seasons: [],
    batches: [],
    observations: [],
  };
  private readonly today: CalendarDate;
  private readonly getLocalNoon = memoize(date => toInstant(date, '12:00'));

  constructor(
    private readonly now: Instant,
    private readonly createId: () => string,
    private readonly lastRowNumber: number
  ) {
    this.today = toLocalDate(now);
  }

  /** A new season is open but not active, and starts at its first sowing. */
  addSeason({ name, rows }: PlannedSeason): Season {
    const [firstSowDate] = rows
      .flatMap(row => row.source.input.sowDate ?? [])
      .sort();
    const season = {
      id: this.createId(),
      name,
      startedAt: firstSowDate ?? this.today,
      archivedAt: null,
      isActive: false,
    };
    this.records.seasons.push(season);
    return season;
  }

  addRow({ source, isDone }: PlannedRow, seasonId: string): void {
    const { input, archived, count, rowNumber } = source;
    // Batches are listed by `createdAt`, so one millisecond per row keeps the file's order.
    const createdAt = new Date(
      Date.parse(this.now) - (this.lastRowNumber - rowNumber)
    ).toISOString();
    const batch: Batch = {
      id: this.createId(),
      seasonId,
      status: isDone ? 'done' : 'planned',
      archived,
      createdAt,
      updatedAt: createdAt,
      ...input,
    };
    const hasSprouts = count !== null && count.sproutedCount > 0;
    batch.status = deriveBatchStatus(batch, hasSprouts, this.today);
    this.records.batches.push(batch);
    if (!count) return;
    this.records.observations.push({
      id: this.createId(),
      batchId: batch.id,
      observedAt: count.instant ?? this.getCountInstant(count.date),
      sproutedCount: count.sproutedCount,
      heightMm: null,
      notes: '',
      photoPath: null,
      createdAt,
    });
  }

  /** Local noon, except earlier today: a count in the future would outrank the morning's real one. */
  private getCountInstant(date: CalendarDate): Instant {
    const noon = this.getLocalNoon(date);
    return date === this.today && noon > this.now ? this.now : noon;
  }
}
