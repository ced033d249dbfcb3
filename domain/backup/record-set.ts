import type { CalendarDate, RecordCounts, RecordSet } from '@/types/records';

import { summarizeBatches } from '../batch-summary';
import { indexById } from '../collections';
import { BACKUP_SCHEMA_VERSION } from '../schemas/records';

/**
 * Recalculates the fields that depend on the date, the phone or another
 * record. Applied on export and again on restore.
 */
export function normalizeRecords(
  records: RecordSet,
  today: CalendarDate
): RecordSet {
  const batchesById = indexById(records.batches);
  return {
    seasons: records.seasons,
    batches: summarizeBatches(records, today).map(({ batch, status }) => ({
      ...batch,
      status,
    })),
    observations: records.observations,
    tasks: records.tasks.map(task => ({
      ...task,
      seasonId: batchesById.get(task.batchId ?? '')?.seasonId ?? task.seasonId,
      notificationId: null,
    })),
    starterOffsets: records.starterOffsets,
    settings: {
      ...records.settings,
      backupSchemaVersion: BACKUP_SCHEMA_VERSION,
    },
  };
}

export function countRecords(records: RecordSet): RecordCounts {
  return {
    seasons: records.seasons.length,
    batches: records.batches.length,
    observations: records.observations.length,
    tasks: records.tasks.length,
    photos: records.observations.filter(item => item.photoPath !== null).length,
  };
}
