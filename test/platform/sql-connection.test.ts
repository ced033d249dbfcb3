import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { runTransaction } from '@/database/transaction';
import { openSqlConnection } from '@/platform/sql-connection';
import { StorageFullError } from '@/types/errors';
import type { SqlValue } from '@/types/sql';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const SQL = 'INSERT INTO items VALUES (?)';

/** Fails at `failingRowIndex`; SQLite then repeats that error from finalize. */
function mockDatabase(failingRowIndex?: number) {
  const executedRows: SqlValue[][] = [];
  let stepError: Error | undefined;
  function executeRow(parameters: SqlValue[]) {
    if (executedRows.length === failingRowIndex) {
      stepError = new Error('Error code 13: database or disk is full');
      throw stepError;
    }
    executedRows.push(parameters);
  }
  const statement = {
    executeSync: executeRow,
    executeAsync: jest.fn(async (parameters: SqlValue[]) => {
      await new Promise(resolve => setTimeout(resolve, 0));
      executeRow(parameters);
    }),
    finalizeAsync: jest.fn(async () => {
      if (stepError) throw stepError;
    }),
  };
  const database = {
    prepareAsync: jest.fn(async () => statement),
    execAsync: jest.fn(async () => undefined),
    getAllAsync: jest.fn(async () => [{ id: 'a' }]),
    closeAsync: jest.fn(async () => undefined),
  };
  jest
    .mocked(openDatabaseAsync)
    .mockResolvedValue(database as unknown as SQLiteDatabase);
  return { database, statement, executedRows };
}

function buildRows(rowCount: number) {
  return Array.from({ length: rowCount }, (_, index) => [index]);
}

it('opens the database file of earlier releases', async () => {
  mockDatabase();

  await openSqlConnection();

  expect(openDatabaseAsync).toHaveBeenLastCalledWith('sowbook.db');
});

it('runs every row in order on one prepared statement', async () => {
  const { database, statement, executedRows } = mockDatabase();
  const rows = buildRows(450);

  await (await openSqlConnection()).executeMany(SQL, rows);

  expect(executedRows).toEqual(rows);
  expect(database.prepareAsync.mock.calls).toEqual([[SQL]]);
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

it('yields the JavaScript thread 500 times in 100,000 rows', async () => {
  const { statement } = mockDatabase();

  await (await openSqlConnection()).executeMany(SQL, buildRows(100_000));

  expect(statement.executeAsync).toHaveBeenCalledTimes(500);
});

it.each([0, 3])(
  'stops and finalizes when row %i fails',
  async failingRowIndex => {
    const { statement, executedRows } = mockDatabase(failingRowIndex);
    const connection = await openSqlConnection();

    await expect(connection.executeMany(SQL, buildRows(10))).rejects.toThrow();

    expect(executedRows).toHaveLength(failingRowIndex);
    expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
  }
);

it('lets a transaction recognise a full disk', async () => {
  mockDatabase(3);
  const connection = await openSqlConnection();

  await expect(
    runTransaction(connection, () => connection.executeMany(SQL, buildRows(10)))
  ).rejects.toThrow(StorageFullError);
});

it('reads all rows in one call', async () => {
  const { database } = mockDatabase();
  const connection = await openSqlConnection();

  const rows = await connection.selectRows('SELECT id FROM items LIMIT ?', [5]);

  expect(rows).toEqual([{ id: 'a' }]);
  expect(database.getAllAsync.mock.calls).toEqual([
    ['SELECT id FROM items LIMIT ?', [5]],
  ]);
});
