import { toLocalDate } from '@/domain/dates';
import { clearDirectory } from '@/services/file-cleanup';
import { NewerDatabaseError, StorageFullError } from '@/types/errors';
import type { Clock, Platform } from '@/types/platform';
import type { Repository } from '@/types/repository';

import { createHeadlessPlatform } from '../adapters/headless-platform';
import { MemoryNotificationScheduler } from '../adapters/memory-notification-scheduler';
import { DATA_SETS } from '../sample-data/data-sets';
import { BrowserFileStore } from './browser-file-store';
import {
  createDocumentPicker,
  createPhotoPicker,
  createShareSheet,
} from './browser-pickers';
import { BrowserDatePicker } from './BrowserDatePicker';
import { drawTrayPhoto } from './tray-photo';

/** Starts at `startTime` and runs at normal speed. */
function createClock(startTime: string | null): Clock {
  const offsetMs = startTime ? Date.parse(startTime) - Date.now() : 0;
  return { getCurrentTime: () => new Date(Date.now() + offsetMs) };
}

async function loadDataSet(
  platform: Platform,
  repository: Repository,
  name: string
): Promise<void> {
  const createRecords = DATA_SETS[name];
  if (!createRecords) throw new Error(`Unknown data set: data=${name}`);
  const records = createRecords(toLocalDate(platform.clock.getCurrentTime()));
  for (const { photoPath, sproutedCount, heightMm } of records.observations) {
    if (photoPath)
      await platform.files.writeFile(
        photoPath,
        await drawTrayPhoto(sproutedCount, heightMm ?? 8)
      );
  }
  await repository.replaceAllRecords(records);
}

/** docs/architecture.md lists the `options`. Nothing is kept across a reload. */
export function createPreviewPlatform(options: URLSearchParams): Platform {
  const headlessPlatform = createHeadlessPlatform();
  const faults = options.getAll('fault');
  const dataSetName = options.get('data');
  const files = new BrowserFileStore();
  const notifications = new MemoryNotificationScheduler();
  if (faults.includes('notifications')) notifications.promptResult = 'denied';
  else if (dataSetName) notifications.permission = 'granted';

  const platform: Platform = {
    ...headlessPlatform,
    clock: createClock(options.get('now')),
    files,
    notifications,
    photoPicker: createPhotoPicker(files, faults.includes('camera')),
    documentPicker: createDocumentPicker(files),
    shareSheet: createShareSheet(files),
    datePicker: { presentation: 'inline', Picker: BrowserDatePicker },
    async openRepository() {
      if (faults.includes('database'))
        throw new NewerDatabaseError('Simulated: fault=database');
      const repository = await headlessPlatform.openRepository();
      if (dataSetName) await loadDataSet(platform, repository, dataSetName);
      if (faults.includes('photos')) await clearDirectory(files, 'photos');
      if (faults.includes('disk')) {
        files.getAvailableBytes = async () => 0;
        repository.commitChanges = () =>
          Promise.reject(new StorageFullError('Simulated: fault=disk'));
      }
      if (faults.includes('read')) {
        repository.findBatches = () =>
          Promise.reject(new Error('Simulated: fault=read'));
      }
      return repository;
    },
  };
  return platform;
}
