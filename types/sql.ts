export type SqlValue = string | number | null;

export type SqlRow = Record<string, SqlValue>;

/** One SQLite connection. Callers serialise access and manage transactions. */
export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Prepares `sql` once and runs it for each parameter list. */
  executeMany(
    sql: string,
    parameterLists: readonly SqlValue[][]
  ): Promise<void>;
  selectRows(sql: string, parameters: SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}
