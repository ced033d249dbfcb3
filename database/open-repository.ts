import { NewerDatabaseError } from '@/types/errors';
import type { Repository } from '@/types/repository';
import type { SqlConnection } from '@/types/sql';

import { MIGRATIONS } from './migrations';
import { SqlRepository } from './sql-repository';
import { runTransaction } from './transaction';

async function readSchemaVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.selectRows('PRAGMA user_version', []);
  return Number(row?.['user_version']);
}

async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[]
): Promise<void> {
  const schemaVersion = await readSchemaVersion(connection);
  if (schemaVersion > migrations.length) {
    throw new NewerDatabaseError(
      `Unsupported database: user_version=${schemaVersion}, maximum=${migrations.length}`
    );
  }
  // secure_delete overwrites deleted rows, which would otherwise stay in free pages.
  await connection.executeScript(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;'
  );
  for (const [index, migration] of migrations.entries()) {
    if (index < schemaVersion) continue;
    await runTransaction(connection, () =>
      connection.executeScript(
        `${migration}; PRAGMA user_version = ${index + 1};`
      )
    );
  }
}

/** Migrates the database. On failure, closes `connection` and throws. */
export async function openSqlRepository(
  connection: SqlConnection,
  migrations: readonly string[] = MIGRATIONS
): Promise<Repository> {
  try {
    await migrateDatabase(connection, migrations);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return new SqlRepository(connection);
}
