import type { Database, SqlJsStatic } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { SqlConnection, SqlRow, SqlValue } from '@/types/sql';

let sqlJsPromise: Promise<SqlJsStatic> | undefined;

/** Real SQLite, in memory, for the preview, the tools and the tests. */
export class SqlJsConnection implements SqlConnection {
  private constructor(private readonly database: Database) {}

  /** Opens a copy of the database file in `bytes`, or a new database. */
  static async open(bytes?: Uint8Array): Promise<SqlJsConnection> {
    sqlJsPromise ??= initSqlJs();
    const sqlJs = await sqlJsPromise;
    return new SqlJsConnection(new sqlJs.Database(bytes));
  }

  async executeScript(sql: string): Promise<void> {
    this.database.exec(sql);
  }

  async executeMany(
    sql: string,
    parameterLists: readonly SqlValue[][]
  ): Promise<void> {
    const statement = this.database.prepare(sql);
    try {
      for (const parameters of parameterLists) statement.run(parameters);
    } finally {
      statement.free();
    }
  }

  async selectRows(sql: string, parameters: SqlValue[]): Promise<SqlRow[]> {
    const statement = this.database.prepare(sql, parameters);
    try {
      const columnNames = statement.getColumnNames();
      const rows: SqlRow[] = [];
      while (statement.step()) {
        const values = statement.get() as SqlValue[];
        const row: SqlRow = {};
        columnNames.forEach(
          (name, index) => (row[name] = values[index] ?? null)
        );
        rows.push(row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  async close(): Promise<void> {
    this.database.close();
  }

  /** The database file. sql.js reopens the database for this, which resets its pragmas. */
  exportBytes(): Uint8Array {
    return this.database.export();
  }
}
