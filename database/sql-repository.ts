import { SerialQueue } from '@/domain/serial-queue';
import type {
  Batch,
  Observation,
  RecordCounts,
  RecordLists,
  RecordSet,
  Season,
  Settings,
  StarterOffset,
  Task,
} from '@/types/records';
import type {
  BatchFilter,
  ChangeSet,
  ObservationFilter,
  Repository,
  TaskFilter,
} from '@/types/repository';
import type { SqlConnection, SqlRow, SqlValue } from '@/types/sql';

import {
  buildBatchCondition,
  buildObservationCondition,
  buildTaskCondition,
} from './conditions';
import {
  buildUpsertSql,
  decodeRows,
  encodeRecord,
  TABLE_NAMES,
  type TableName,
} from './tables';
import { runTransaction } from './transaction';

const CHILDREN_FIRST = [...TABLE_NAMES].reverse();
const OBSERVATION_ORDER = {
  first: 'observedAt, createdAt, id',
  last: 'observedAt DESC, createdAt DESC, id DESC',
};
const NO_LIMIT = -1;

export class SqlRepository implements Repository {
  // Reads share the queue, so that they never run inside an open transaction.
  private readonly queue = new SerialQueue();

  constructor(private readonly connection: SqlConnection) {}

  findSeasons(): Promise<Season[]> {
    return this.selectRecords('seasons', 'ORDER BY rowid');
  }

  findBatches(filter: BatchFilter = {}): Promise<Batch[]> {
    const { sql, parameters } = buildBatchCondition(filter);
    return this.selectRecords(
      'batches',
      `WHERE ${sql} ORDER BY createdAt, id`,
      parameters
    );
  }

  findObservations(filter: ObservationFilter = {}): Promise<Observation[]> {
    const { sql, parameters } = buildObservationCondition(filter);
    return this.selectRecords(
      'observations',
      `WHERE ${sql} ORDER BY ${OBSERVATION_ORDER.first}`,
      parameters
    );
  }

  findObservationPerBatch(
    position: 'first' | 'last',
    { batchIds, ...filter }: ObservationFilter & { batchIds: readonly string[] }
  ): Promise<Observation[]> {
    const { sql, parameters } = buildObservationCondition(filter);
    return this.selectRecords(
      'observations',
      `WHERE rowid IN (
        SELECT (
          SELECT rowid FROM observations WHERE batchId = batchIds.value AND ${sql}
          ORDER BY ${OBSERVATION_ORDER[position]} LIMIT 1
        ) FROM json_each(?) AS batchIds
      ) ORDER BY ${OBSERVATION_ORDER.first}`,
      [...parameters, JSON.stringify(batchIds)]
    );
  }

  findTasks(filter: TaskFilter = {}): Promise<Task[]> {
    const { sql, parameters } = buildTaskCondition(filter);
    return this.selectRecords(
      'tasks',
      `WHERE ${sql} ORDER BY dueAt, id LIMIT ?`,
      [...parameters, filter.limit ?? NO_LIMIT]
    );
  }

  findStarterOffsets(): Promise<StarterOffset[]> {
    return this.selectRecords('starterOffsets', 'ORDER BY rowid');
  }

  async findSettings(): Promise<Settings | null> {
    const [row] = await this.selectRows('SELECT * FROM settings');
    if (!row) return null;
    return {
      reminderDefaultTime: String(row['reminderDefaultTime']),
      backupSchemaVersion: Number(row['backupSchemaVersion']),
    };
  }

  async findPhotoPaths(): Promise<string[]> {
    const rows = await this.selectRows(
      'SELECT photoPath FROM observations WHERE photoPath IS NOT NULL'
    );
    return rows.map(row => String(row['photoPath']));
  }

  async hasBatches(): Promise<boolean> {
    const rows = await this.selectRows('SELECT 1 FROM batches LIMIT 1');
    return rows.length > 0;
  }

  async countRecords(): Promise<RecordCounts> {
    const [row] = await this.selectRows(`SELECT
      (SELECT count(*) FROM seasons) AS seasons,
      (SELECT count(*) FROM batches) AS batches,
      (SELECT count(*) FROM observations) AS observations,
      (SELECT count(*) FROM tasks) AS tasks,
      (SELECT count(*) FROM observations WHERE photoPath IS NOT NULL) AS photos`);
    return row as unknown as RecordCounts;
  }

  commitChanges({ upserts = {}, deletes = {} }: ChangeSet): Promise<void> {
    return this.enqueueTransaction(async () => {
      for (const tableName of CHILDREN_FIRST) {
        const ids = deletes[tableName] ?? [];
        if (ids.length === 0) continue;
        await this.connection.executeMany(
          `DELETE FROM ${tableName} WHERE id IN (SELECT value FROM json_each(?))`,
          [[JSON.stringify(ids)]]
        );
      }
      await this.upsertRecords(upserts);
    });
  }

  async replaceAllRecords(records: RecordSet): Promise<void> {
    await this.enqueueTransaction(async () => {
      for (const tableName of CHILDREN_FIRST) {
        await this.connection.executeScript(`DELETE FROM ${tableName}`);
      }
      await this.upsertRecords(records);
    });
    // Removes the old rows from the write-ahead log too. The transaction has
    // committed, so a failure here must not be reported.
    await this.selectRows('PRAGMA wal_checkpoint(TRUNCATE)').catch(
      () => undefined
    );
  }

  private async upsertRecords(records: Partial<RecordSet>): Promise<void> {
    for (const tableName of TABLE_NAMES) {
      const tableRecords = records[tableName] ?? [];
      if (tableRecords.length === 0) continue;
      await this.connection.executeMany(
        buildUpsertSql(tableName),
        tableRecords.map(record => encodeRecord(tableName, record))
      );
    }
    if (records.settings) {
      const { reminderDefaultTime, backupSchemaVersion } = records.settings;
      await this.connection.executeMany(
        `INSERT INTO settings VALUES (1, ?, ?) ON CONFLICT (id) DO UPDATE SET
          reminderDefaultTime = excluded.reminderDefaultTime,
          backupSchemaVersion = excluded.backupSchemaVersion`,
        [[reminderDefaultTime, backupSchemaVersion]]
      );
    }
  }

  private enqueueTransaction(operation: () => Promise<void>): Promise<void> {
    return this.queue.enqueue(() => runTransaction(this.connection, operation));
  }

  private selectRows(
    sql: string,
    parameters: SqlValue[] = []
  ): Promise<SqlRow[]> {
    return this.queue.enqueue(() =>
      this.connection.selectRows(sql, parameters)
    );
  }

  private async selectRecords<Name extends TableName>(
    tableName: Name,
    clauses: string,
    parameters: SqlValue[] = []
  ): Promise<RecordLists[Name]> {
    const rows = await this.selectRows(
      `SELECT * FROM ${tableName} ${clauses}`,
      parameters
    );
    return decodeRows(tableName, rows);
  }
}
