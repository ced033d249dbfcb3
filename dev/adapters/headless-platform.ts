import { openSqlRepository } from '@/database/open-repository';
import { version } from '@/package.json';
import type { Platform } from '@/types/platform';

import { MemoryFileStore } from './memory-file-store';
import { MemoryKeyValueStore } from './memory-key-value-store';
import { MemoryNotificationScheduler } from './memory-notification-scheduler';
import { SqlJsConnection } from './sql-js-connection';

/**
 * A platform with a new SQLite database in memory, whose pickers are always
 * cancelled. The preview, the tools and the tests override what they drive.
 */
export function createHeadlessPlatform(): Platform {
  return {
    appVersion: version,
    locale: { languageTag: 'en-GB', uses24HourClock: true, firstWeekday: 1 },
    clock: { getCurrentTime: () => new Date() },
    createId: () => crypto.randomUUID(),
    openRepository: async () => openSqlRepository(await SqlJsConnection.open()),
    keyValueStore: new MemoryKeyValueStore(),
    files: new MemoryFileStore(),
    photoPicker: {
      pickPhoto: async () => ({ status: 'cancelled' }),
      takePendingPhoto: async () => null,
    },
    documentPicker: { pickDocument: async () => null },
    shareSheet: { shareFile: async () => undefined },
    notifications: new MemoryNotificationScheduler(),
    datePicker: { presentation: 'dialog', openDialog: async () => null },
    openSystemSettings: async () => undefined,
    setSystemColorScheme: () => undefined,
    hideSplashScreen: () => undefined,
  };
}
