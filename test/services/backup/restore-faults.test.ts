import { isDeepStrictEqual } from 'node:util';

import { openSqlRepository } from '@/database/open-repository';
import { SqlJsConnection } from '@/dev/adapters/sql-js-connection';
import { openServices } from '@/services/open-services';
import { StorageFullError } from '@/types/errors';

import { createTestPlatform } from '../../support/test-services';
import {
  buildBackupData,
  buildBackupZip,
  buildRecords,
  loadContent,
  storeRecords,
  validateBytes,
} from './backup-support';

const OLD_RECORDS = buildRecords({ variety: 'Basil', photoCount: 2 });
const BACKUP_BYTES = buildBackupZip(buildBackupData({ photoCount: 3 }));

/** A step is one call to the files, the SQL connection, the device state or the notifications. */
class FaultInjector {
  stepNames = [];
  private handleStep = null;

  start(handleStep) {
    this.handleStep = handleStep;
  }

  wrapAdapter(adapter) {
    return new Proxy(adapter, {
      get:
        (target, methodName) =>
        (...parameters) => {
          const runStep = () => target[methodName](...parameters);
          if (!this.handleStep) return runStep();
          const stepIndex = this.stepNames.push(methodName) - 1;
          return this.handleStep(stepIndex, runStep);
        },
    });
  }
}

/** Opens the same storage again. SQLite rolls back a transaction that an ended process left open. */
async function relaunch(platform, connection) {
  await connection.executeScript('ROLLBACK').catch(() => undefined);
  const repository = await openSqlRepository(connection);
  const services = await openServices({
    ...platform,
    openRepository: async () => repository,
  });
  await services.startup.finishLaunch();
  const { files, notifications } = platform;
  return {
    content: await loadContent({ repository, files }),
    fileCount: (
      await Promise.all(
        ['photos', 'imports'].map(name => files.listFiles(name))
      )
    ).flat().length,
    reminders: notifications.pending,
  };
}

/** Restores over the old records, with `runFaultyStep` instead of the step at `faultIndex`. */
async function restoreWithFault(faultIndex, runFaultyStep) {
  const injector = new FaultInjector();
  const connection = await SqlJsConnection.open();
  const repository = await openSqlRepository(injector.wrapAdapter(connection));
  const platform = createTestPlatform({ repository, permission: 'granted' });
  await storeRecords(platform, OLD_RECORDS);
  const services = await openServices({
    ...platform,
    files: injector.wrapAdapter(platform.files),
    keyValueStore: injector.wrapAdapter(platform.keyValueStore),
    notifications: injector.wrapAdapter(platform.notifications),
  });
  await services.startup.finishLaunch();
  const backup = await validateBytes(services, BACKUP_BYTES);

  const outcome = await new Promise(resolve => {
    function exitProcess() {
      resolve('exited');
      injector.start(() => new Promise(() => undefined));
      return new Promise(() => undefined);
    }
    injector.start((stepIndex, runStep) =>
      stepIndex === faultIndex ? runFaultyStep(runStep, exitProcess) : runStep()
    );
    services.restore.restoreBackup(backup).then(
      () => resolve('resolved'),
      () => resolve('rejected')
    );
  });
  const state = await relaunch(platform, connection);
  return { outcome, state, stepNames: injector.stepNames };
}

let oldState;
let newState;
let stepNames;

beforeAll(async () => {
  ({ state: oldState } = await restoreWithFault(0, (_runStep, exitProcess) =>
    exitProcess()
  ));
  ({ state: newState, stepNames } = await restoreWithFault(-1));
});

/** The distinct results of a fault at each step, such as `rejected: old`. */
async function listResults(runFaultyStep) {
  const results = new Set();
  for (const [index, stepName] of stepNames.entries()) {
    const { outcome, state } = await restoreWithFault(index, runFaultyStep);
    if (isDeepStrictEqual(state, oldState)) results.add(`${outcome}: old`);
    else if (isDeepStrictEqual(state, newState)) results.add(`${outcome}: new`);
    else results.add(`${outcome}: mixed at ${stepName}, step ${index}`);
  }
  return [...results];
}

it('compares against complete states without orphaned files', () => {
  expect(oldState).toMatchObject({
    content: { batches: [{ variety: 'Basil' }] },
    fileCount: 2,
    reminders: [{ body: 'Basil' }],
  });
  expect(newState).toMatchObject({
    content: { batches: [{ variety: 'Tomato' }] },
    fileCount: 3,
    reminders: [{ body: 'Tomato' }],
  });
});

it.each([
  ['an I/O error', new Error('I/O error')],
  ['a full disk', new StorageFullError('database or disk is full')],
])(
  'after %s at any step, rejects with the old data or resolves with the new',
  async (_title, error) => {
    expect(await listResults(() => Promise.reject(error))).toEqual([
      'rejected: old',
      'resolved: new',
    ]);
  }
);

it('keeps all of the old data or all of the new when the app ends after any step', async () => {
  expect(
    await listResults((runStep, exitProcess) => runStep().then(exitProcess))
  ).toEqual(['exited: old', 'exited: new']);
});

it('keeps the old data when SQLite runs out of pages', async () => {
  const connection = await SqlJsConnection.open();
  const repository = await openSqlRepository(connection);
  const platform = createTestPlatform({ repository });
  await storeRecords(platform, OLD_RECORDS);
  const services = await openServices(platform);
  const expectedContent = await loadContent(platform);
  const backup = await validateBytes(
    services,
    buildBackupZip(buildBackupData({ photoCount: 200 }))
  );
  await connection.executeScript('PRAGMA max_page_count = 1');

  await expect(services.restore.restoreBackup(backup)).rejects.toThrow(
    StorageFullError
  );

  expect(await loadContent(platform)).toEqual(expectedContent);
  expect(await platform.files.listFiles('photos')).toHaveLength(2);
});
