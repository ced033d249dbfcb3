import { MIGRATIONS } from '@/database/migrations';
import { openSqlRepository } from '@/database/open-repository';
import { SqlJsConnection } from '@/dev/adapters/sql-js-connection';
import { NewerDatabaseError, StorageFullError } from '@/types/errors';

import {
  buildBatch,
  buildObservation,
  buildRecordSet,
  buildSeason,
  buildTask,
} from '../support/builders';

const season = buildSeason();
const batch = buildBatch({ seasonId: season.id });
let connection;
let repository;

beforeEach(async () => {
  connection = await SqlJsConnection.open();
  repository = await openSqlRepository(connection);
  await repository.commitChanges({
    upserts: { seasons: [season], batches: [batch] },
  });
});

async function readUserVersion() {
  return (await connection.selectRows('PRAGMA user_version', []))[0]
    .user_version;
}

describe('constraints', () => {
  it.each([
    ['a second active season', { seasons: [buildSeason()] }],
    [
      'an active archived season',
      { seasons: [{ ...season, archivedAt: '2027-03-01' }] },
    ],
    ['a missing season', { batches: [buildBatch()] }],
    ['seedQuantity 0', { batches: [{ ...batch, seedQuantity: 0 }] }],
    [
      'germEndDays below germStartDays',
      { batches: [{ ...batch, germEndDays: 4 }] },
    ],
    ['an empty variety', { batches: [{ ...batch, variety: '' }] }],
    ['a missing batch', { observations: [buildObservation()] }],
    [
      'repeatEveryDays 61',
      { tasks: [buildTask({ seasonId: season.id, repeatEveryDays: 61 })] },
    ],
  ])('rejects %s', async (_description, upserts) => {
    await expect(repository.commitChanges({ upserts })).rejects.toThrow(
      /constraint failed/
    );
  });

  it('rejects deleting a parent without its children', async () => {
    await expect(
      repository.commitChanges({ deletes: { seasons: [season.id] } })
    ).rejects.toThrow(/FOREIGN KEY/);
  });
});

it('leaves no replaced text in the database file', async () => {
  await repository.commitChanges({
    upserts: { batches: [{ ...batch, notes: 'Private note. '.repeat(100) }] },
  });

  await repository.replaceAllRecords(buildRecordSet());

  expect(Buffer.from(connection.exportBytes()).includes('Private note')).toBe(
    false
  );
});

describe('full disk', () => {
  const batches = Array.from({ length: 200 }, () =>
    buildBatch({ seasonId: season.id, notes: 'x'.repeat(2000) })
  );

  beforeEach(() => connection.executeScript('PRAGMA max_page_count = 40'));

  it('rejects with StorageFullError and rolls back', async () => {
    await expect(
      repository.commitChanges({ upserts: { batches } })
    ).rejects.toThrow(StorageFullError);
    expect(await repository.findBatches()).toEqual([batch]);
  });

  it('accepts the write once there is space', async () => {
    await repository
      .commitChanges({ upserts: { batches } })
      .catch(() => undefined);
    await connection.executeScript('PRAGMA max_page_count = 10000');

    await repository.commitChanges({ upserts: { batches } });

    expect(await repository.findBatches()).toHaveLength(201);
  });
});

describe('migrations', () => {
  beforeEach(() => jest.spyOn(connection, 'close').mockResolvedValue());

  it('runs only the migrations after user_version', async () => {
    const migrated = await openSqlRepository(connection, [
      ...MIGRATIONS,
      'CREATE TABLE extra (id)',
    ]);

    expect(await readUserVersion()).toBe(MIGRATIONS.length + 1);
    expect(await migrated.findBatches()).toEqual([batch]);
  });

  it('rolls back a failed migration with its version', async () => {
    const migrations = [...MIGRATIONS, 'DELETE FROM batches; INVALID SQL'];

    await expect(openSqlRepository(connection, migrations)).rejects.toThrow(
      /syntax error/
    );
    expect(await readUserVersion()).toBe(MIGRATIONS.length);
    expect(await repository.findBatches()).toEqual([batch]);
  });

  it('refuses and closes a database from a newer release', async () => {
    await connection.executeScript('PRAGMA user_version = 99');

    await expect(openSqlRepository(connection)).rejects.toThrow(
      NewerDatabaseError
    );
    expect(await readUserVersion()).toBe(99);
    expect(connection.close).toHaveBeenCalled();
  });

  it('refuses a file that is not a database', async () => {
    const corruptConnection = await SqlJsConnection.open(
      new Uint8Array(4096).fill(7)
    );

    await expect(openSqlRepository(corruptConnection)).rejects.toThrow(
      /not a database/
    );
  });
});
