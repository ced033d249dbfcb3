import { openSqlRepository } from '@/database/open-repository';
import { createHeadlessPlatform } from '@/dev/adapters/headless-platform';
import { SqlJsConnection } from '@/dev/adapters/sql-js-connection';
import { openServices } from '@/services/open-services';

import { FakeClock } from '../fakes/fake-clock';
import { FakeFileStore } from '../fakes/fake-file-store';
import { FakeNotificationScheduler } from '../fakes/fake-notification-scheduler';
import {
  FakeDatePicker,
  FakeDocumentPicker,
  FakePhotoPicker,
  FakeShareSheet,
} from '../fakes/fake-pickers';
import { InMemoryRepository } from '../fakes/in-memory-repository';
import { createTestId } from './builders';

export async function createSqlRepository() {
  return openSqlRepository(await SqlJsConnection.open());
}

/** By default it is 08:00 local time on Tuesday 9 March 2027, and the database is new. */
export function createTestPlatform({
  now = '2027-03-09T08:00',
  repository = new InMemoryRepository(),
  permission = 'undetermined',
} = {}) {
  const clock = new FakeClock(now);
  const files = new FakeFileStore();
  const notifications = new FakeNotificationScheduler(clock);
  notifications.permission = permission;
  return {
    ...createHeadlessPlatform(),
    clock,
    files,
    notifications,
    repository,
    createId: createTestId,
    openRepository: async () => repository,
    photoPicker: new FakePhotoPicker(files),
    documentPicker: new FakeDocumentPicker(files),
    shareSheet: new FakeShareSheet(files),
    datePicker: new FakeDatePicker(),
    openSystemSettings: jest.fn(async () => undefined),
    setSystemColorScheme: jest.fn(),
  };
}

/** Takes the options of `createTestPlatform`. */
export async function createTestServices(options = {}) {
  const platform = createTestPlatform(options);
  const services = await openServices(platform);
  return { services, platform, repository: platform.repository };
}
