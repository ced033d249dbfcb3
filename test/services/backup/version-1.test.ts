// The files in fixtures/v1 were written by release 1.0.0. Never regenerate them:
// they prove that later releases still open what users have.
import { openSqlRepository } from '@/database/open-repository';
import { SqlJsConnection } from '@/dev/adapters/sql-js-connection';
import { loadRecordSet } from '@/services/backup/export-plan';

import records from '../../fixtures/v1/records.json';
import {
  createSqlRepository,
  createTestServices,
} from '../../support/test-services';
import { readFixture, restoreBytes } from './backup-support';

it('opens a version 1 database with every record', async () => {
  const connection = await SqlJsConnection.open(
    readFixture('v1/database.sqlite')
  );

  const { repository } = await createTestServices({
    repository: await openSqlRepository(connection),
  });

  expect(await loadRecordSet(repository)).toEqual(records);
});

it('restores a version 1 backup with every record and its photo', async () => {
  const { services, platform, repository } = await createTestServices({
    repository: await createSqlRepository(),
    permission: 'granted',
  });

  await restoreBytes(services, readFixture('v1/backup.zip'));

  const [photoPath] = await platform.files.listFiles('photos');
  const expectedRecords = JSON.parse(JSON.stringify(records));
  expectedRecords.batches[1].status = 'germinating';
  expectedRecords.observations[2].photoPath = photoPath;
  expect(await loadRecordSet(repository)).toEqual(expectedRecords);
  expect(await platform.files.readFile(photoPath)).toEqual(
    readFixture('v1/photo.jpg')
  );
});
