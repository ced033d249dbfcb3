import { addDays, toInstant } from '@/domain/dates';
import { createInitialRecords } from '@/domain/initial-records';
import { getActiveSeason } from '@/services/record-lookup';
import type {
  Batch,
  CalendarDate,
  RecordSet,
  Season,
  Task,
  TimeOfDay,
} from '@/types/records';

export interface BatchSample extends Partial<Batch> {
  variety: string;
  seedQuantity: number;
  /** Window start, window end and transplant day. */
  offsets: [number, number, number | null];
  /** Day number, count, then optionally height, notes and whether there is a photo. */
  counts?: [number, number, (number | null)?, string?, boolean?][];
}

/** Collects sample records, starting from those of a fresh install. */
export class RecordSetBuilder {
  readonly records: RecordSet;
  readonly activeSeason: Season;

  constructor(readonly today: CalendarDate) {
    this.records = createInitialRecords(today, () => crypto.randomUUID());
    this.activeSeason = getActiveSeason(this.records.seasons);
  }

  getDate(daysFromToday: number): CalendarDate {
    return addDays(this.today, daysFromToday);
  }

  addArchivedSeason(year: number): Season {
    const season = {
      id: crypto.randomUUID(),
      name: String(year),
      startedAt: `${year}-01-08`,
      archivedAt: `${year}-10-30`,
      isActive: false,
    };
    this.records.seasons.push(season);
    return season;
  }

  addBatch(
    season: Season,
    sowDate: CalendarDate | null,
    { offsets, counts = [], ...fields }: BatchSample
  ): Batch {
    const [germStartDays, germEndDays, transplantDays] = offsets;
    const firstDate = sowDate ?? this.today;
    const createdAt = toInstant(firstDate, '07:00');
    const batch: Batch = {
      id: crypto.randomUUID(),
      seasonId: season.id,
      location: '',
      seedSource: '',
      sowDate,
      germStartDays,
      germEndDays,
      transplantDays,
      nextStep: '',
      notes: '',
      status: season.archivedAt ? 'done' : 'sown',
      archived: false,
      createdAt,
      updatedAt: createdAt,
      ...fields,
    };
    this.records.batches.push(batch);
    for (const [
      dayNumber,
      sproutedCount,
      heightMm = null,
      notes = '',
      hasPhoto,
    ] of counts) {
      const id = crypto.randomUUID();
      const observedAt = toInstant(addDays(firstDate, dayNumber), '07:45');
      const photoPath = hasPhoto ? `photos/${id}.jpg` : null;
      this.records.observations.push({
        id,
        batchId: batch.id,
        observedAt,
        sproutedCount,
        heightMm,
        notes,
        photoPath,
        createdAt: observedAt,
      });
    }
    return batch;
  }

  addTask(
    batch: Batch | null,
    title: string,
    date: CalendarDate,
    {
      time = '09:00',
      isCompleted = false,
      ...fields
    }: Partial<Task> & { time?: TimeOfDay; isCompleted?: boolean } = {}
  ): void {
    const dueAt = toInstant(date, time);
    this.records.tasks.push({
      id: crypto.randomUUID(),
      batchId: batch && batch.id,
      seasonId: batch?.seasonId ?? this.activeSeason.id,
      title,
      type: 'care',
      dueAt,
      repeatEveryDays: null,
      reminderOn: false,
      notificationId: null,
      completedAt: isCompleted ? dueAt : null,
      ...fields,
    });
  }
}
