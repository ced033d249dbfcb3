import type { CalendarDate, RecordSet, StarterOffset } from '@/types/records';

import { getYear } from './dates';
import { BACKUP_SCHEMA_VERSION } from './schemas/records';
import { createActiveSeason } from './seasons';

/** Planning examples, not advice: the labels name no plant. */
const STARTER_OFFSET_EXAMPLES: readonly Omit<StarterOffset, 'id'>[] = [
  {
    label: 'Typical indoor start',
    germStartDays: 5,
    germEndDays: 10,
    transplantDays: 42,
  },
  {
    label: 'Quick to sprout',
    germStartDays: 2,
    germEndDays: 6,
    transplantDays: 21,
  },
  {
    label: 'Slow to sprout',
    germStartDays: 10,
    germEndDays: 21,
    transplantDays: 56,
  },
  {
    label: 'Long indoor start',
    germStartDays: 7,
    germEndDays: 14,
    transplantDays: 70,
  },
  {
    label: 'Very slow to sprout',
    germStartDays: 21,
    germEndDays: 42,
    transplantDays: 90,
  },
  {
    label: 'Sown outdoors',
    germStartDays: 7,
    germEndDays: 14,
    transplantDays: null,
  },
];

export function createStarterOffsetExamples(
  createId: () => string
): StarterOffset[] {
  return STARTER_OFFSET_EXAMPLES.map(example => ({
    id: createId(),
    ...example,
  }));
}

/** The content of a fresh install. */
export function createInitialRecords(
  today: CalendarDate,
  createId: () => string
): RecordSet {
  return {
    seasons: [createActiveSeason(createId(), getYear(today), today)],
    batches: [],
    observations: [],
    tasks: [],
    starterOffsets: createStarterOffsetExamples(createId),
    settings: {
      reminderDefaultTime: '09:00',
      backupSchemaVersion: BACKUP_SCHEMA_VERSION,
    },
  };
}
