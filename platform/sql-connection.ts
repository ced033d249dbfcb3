import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlConnection, SqlRow, SqlValue } from '@/types/sql';

const DATABASE_NAME = 'sowbook.db';
const ROWS_PER_ROUND_TRIP = 200;

/**
 * An asynchronous call per row costs two thread switches, and such calls
 * cannot be pipelined because the native queue reorders them. Most rows
 * therefore run synchronously, and one asynchronous call per
 * `ROWS_PER_ROUND_TRIP` lets the UI draw.
 */
async function executeMany(
  database: SQLiteDatabase,
  sql: string,
  parameterLists: readonly SqlValue[][]
): Promise<void> {
  const statement = await database.prepareAsync(sql);
  try {
    for (const [index, parameters] of parameterLists.entries()) {
      if (index % ROWS_PER_ROUND_TRIP === 0) {
        await statement.executeAsync(parameters);
      } else {
        statement.executeSync(parameters);
      }
    }
  } finally {
    await statement.finalizeAsync();
  }
}

export async function openSqlConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  return {
    executeScript: sql => database.execAsync(sql),
    executeMany: (sql, parameterLists) =>
      executeMany(database, sql, parameterLists),
    selectRows: (sql, parameters) =>
      database.getAllAsync<SqlRow>(sql, parameters),
    close: () => database.closeAsync(),
  };
}
