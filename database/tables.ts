import type { RecordLists } from '@/types/records';
import type { SqlRow, SqlValue } from '@/types/sql';

export type TableName = keyof RecordLists;

type TableRecord<Name extends TableName> = RecordLists[Name][number];

/** Parents before children. */
export const TABLE_NAMES: readonly TableName[] = [
  'seasons',
  'batches',
  'observations',
  'tasks',
  'starterOffsets',
];

const COLUMNS: { [Name in TableName]: (keyof TableRecord<Name> & string)[] } = {
  seasons: ['id', 'name', 'startedAt', 'archivedAt', 'isActive'],
  batches: [
    'id',
    'seasonId',
    'variety',
    'location',
    'seedSource',
    'seedQuantity',
    'sowDate',
    'germStartDays',
    'germEndDays',
    'transplantDays',
    'nextStep',
    'notes',
    'status',
    'archived',
    'createdAt',
    'updatedAt',
  ],
  observations: [
    'id',
    'batchId',
    'observedAt',
    'sproutedCount',
    'heightMm',
    'notes',
    'photoPath',
    'createdAt',
  ],
  tasks: [
    'id',
    'batchId',
    'seasonId',
    'title',
    'type',
    'dueAt',
    'repeatEveryDays',
    'reminderOn',
    'notificationId',
    'completedAt',
  ],
  starterOffsets: [
    'id',
    'label',
    'germStartDays',
    'germEndDays',
    'transplantDays',
  ],
};

/** SQLite stores booleans as 0 and 1. */
const BOOLEAN_COLUMNS: Record<TableName, string[]> = {
  seasons: ['isActive'],
  batches: ['archived'],
  observations: [],
  tasks: ['reminderOn'],
  starterOffsets: [],
};

/** `INSERT OR REPLACE` would delete the row first and break its foreign keys. */
export function buildUpsertSql(tableName: TableName): string {
  const columns: string[] = COLUMNS[tableName];
  const assignments = columns
    .filter(column => column !== 'id')
    .map(column => `${column} = excluded.${column}`);
  return `INSERT INTO ${tableName} (${columns.join(', ')})
    VALUES (${columns.map(() => '?').join(', ')})
    ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`;
}

/** The parameters of `buildUpsertSql(tableName)` for one record. */
export function encodeRecord<Name extends TableName>(
  tableName: Name,
  record: TableRecord<Name>
): SqlValue[] {
  return COLUMNS[tableName].map(column => {
    const value = record[column];
    return typeof value === 'boolean' ? Number(value) : (value as SqlValue);
  });
}

/** Converts `rows` in place. The STRICT tables guarantee the column types. */
export function decodeRows<Name extends TableName>(
  tableName: Name,
  rows: SqlRow[]
): RecordLists[Name] {
  const records: Record<string, unknown>[] = rows;
  for (const column of BOOLEAN_COLUMNS[tableName]) {
    for (const record of records) record[column] = record[column] === 1;
  }
  return records as unknown as RecordLists[Name];
}
