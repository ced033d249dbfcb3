import type {
  BatchFilter,
  ObservationFilter,
  TaskFilter,
} from '@/types/repository';
import type { SqlValue } from '@/types/sql';

export interface Condition {
  sql: string;
  parameters: SqlValue[];
}

type OptionalCondition = Condition | undefined;

function matchAny(
  column: string,
  values?: readonly string[]
): OptionalCondition {
  if (!values) return undefined;
  // Equality lets SQLite read a composite index in order and stop at a LIMIT.
  if (values.length === 1)
    return { sql: `${column} = ?`, parameters: [...values] };
  // One JSON parameter avoids SQLite's limit on the number of parameters.
  return {
    sql: `${column} IN (SELECT value FROM json_each(?))`,
    parameters: [JSON.stringify(values)],
  };
}

function matchParameter(sql: string, value?: string): OptionalCondition {
  return value === undefined ? undefined : { sql, parameters: [value] };
}

function matchIf(
  isEnabled: boolean | undefined,
  sql: string
): OptionalCondition {
  return isEnabled ? { sql, parameters: [] } : undefined;
}

function joinConditions(optionalConditions: OptionalCondition[]): Condition {
  const conditions = optionalConditions.filter(item => item !== undefined);
  return {
    sql: conditions.map(({ sql }) => sql).join(' AND ') || 'TRUE',
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

export function buildBatchCondition(filter: BatchFilter): Condition {
  return joinConditions([
    matchAny('id', filter.ids),
    matchAny('seasonId', filter.seasonIds),
  ]);
}

export function buildObservationCondition(
  filter: ObservationFilter
): Condition {
  return joinConditions([
    matchAny('id', filter.ids),
    matchAny('batchId', filter.batchIds),
    matchIf(filter.hasSprouts, 'sproutedCount > 0'),
    matchIf(filter.hasPhoto, 'photoPath IS NOT NULL'),
    matchParameter('observedAt <= ?', filter.observedUntil),
  ]);
}

export function buildTaskCondition(filter: TaskFilter): Condition {
  return joinConditions([
    matchAny('id', filter.ids),
    matchAny('seasonId', filter.seasonIds),
    matchAny('batchId', filter.batchIds),
    matchIf(filter.isOpen, 'completedAt IS NULL'),

    matchIf(filter.hasReminder, 'reminderOn = 1'),
    matchIf(filter.hasNotificationId, 'notificationId IS NOT NULL'),
    matchIf(
      filter.excludeArchivedBatches,
      'NOT EXISTS (SELECT 1 FROM batches WHERE id = tasks.batchId AND archived)'
    ),
    matchParameter('dueAt >= ?', filter.dueFrom),
    matchParameter('dueAt < ?', filter.dueBefore),
  ]);
}
