// Names records and fields in growers' words. The records are unvalidated JSON.
import type { RecordLists } from '@/types/records';

import type { DateFormatter } from '../date-formatter';
import { toLocalDate } from '../dates';
import { instantSchema } from '../schemas/fields';
import { capitalizeText, formatInteger } from '../text';

export type ListName = keyof RecordLists;

const MAX_QUOTED_LENGTH = 40;

export const LIST_LABELS: Record<ListName, string> = {
  seasons: 'seasons',
  batches: 'batches',
  observations: 'observations',
  tasks: 'tasks',
  starterOffsets: 'starter offsets',
};

const RECORD_LABELS: Record<ListName, { noun: string; nameField: string }> = {
  seasons: { noun: 'season', nameField: 'name' },
  batches: { noun: 'batch', nameField: 'variety' },
  observations: { noun: 'observation', nameField: 'observedAt' },
  tasks: { noun: 'task', nameField: 'title' },
  starterOffsets: { noun: 'starter offset', nameField: 'label' },
};

/** A field that is not listed has a name that growers can read, such as `variety`. */
const FIELD_LABELS: Record<string, string> = {
  id: 'ID',
  seasonId: 'season',
  batchId: 'batch',
  label: 'name',
  startedAt: 'start date',
  archivedAt: 'archive date',
  isActive: 'active setting',
  seedSource: 'seed source',
  seedQuantity: 'seed quantity',
  sowDate: 'sow date',
  germStartDays: 'window start',
  germEndDays: 'window end',
  transplantDays: 'transplant target',
  nextStep: 'next step',
  notes: 'note',
  archived: 'archive setting',
  createdAt: 'creation date',
  updatedAt: 'edit date',
  observedAt: 'date',
  sproutedCount: 'sprouted count',
  heightMm: 'height',
  photoPath: 'photo name',
  dueAt: 'due date',
  repeatEveryDays: 'repeat',
  reminderOn: 'reminder setting',
  notificationId: 'reminder ID',
  completedAt: 'completion date',
  exportedAt: 'export date',
  reminderDefaultTime: 'default reminder time',
  backupSchemaVersion: 'version number',
};

/** `undefined` when `value` is not an object. */
export function getField(value: unknown, fieldName: string): unknown {
  return typeof value === 'object' && value !== null
    ? (value as Record<string, unknown>)[fieldName]
    : undefined;
}

function quoteText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH
    ? `“${text.slice(0, MAX_QUOTED_LENGTH)}…”`
    : `“${text}”`;
}

/** "The batch “Tomato”" or "The observation on 9 March"; without a usable name, "Batch 3". */
export function describeRecord(
  listName: ListName,
  record: unknown,
  index: number,
  formatter: DateFormatter
): string {
  const { noun, nameField } = RECORD_LABELS[listName];
  const name = getField(record, nameField);
  if (listName === 'observations') {
    const instant = instantSchema.safeParse(name).data;
    if (instant) {
      return `The ${noun} on ${formatter.formatLongDate(toLocalDate(instant))}`;
    }
  } else if (typeof name === 'string' && name.trim() !== '') {
    return `The ${noun} ${quoteText(name)}`;
  }
  return `${capitalizeText(noun)} ${formatInteger(index + 1)}`;
}

/** The end of a sentence about `record`: "has an invalid seed quantity (0)." */
export function describeInvalidField(
  record: unknown,
  fieldName: PropertyKey | undefined
): string {
  if (typeof fieldName !== 'string') return 'can’t be read.';
  const label = FIELD_LABELS[fieldName] ?? fieldName;
  const value = getField(record, fieldName);
  if (value === undefined || value === null || value === '') {
    return `has no ${label}.`;
  }
  if (typeof value === 'object') return `has an invalid ${label}.`;
  const valueText = typeof value === 'string' ? quoteText(value) : value;
  return `has an invalid ${label} (${String(valueText)}).`;
}
