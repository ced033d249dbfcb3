import { createInitialRecords } from '@/domain/initial-records';

import { clearDirectory } from './file-cleanup';
import type { ReminderService } from './reminder.service';
import type { ServiceContext } from './service-context';

export class ResetService {
  constructor(
    private readonly context: ServiceContext,
    private readonly reminders: ReminderService
  ) {}

  /** Returns the app to the state of a fresh install. When it rejects, nothing has changed. */
  async deleteAllData(): Promise<void> {
    const { context } = this;
    const { repository, platform, deviceState } = context;
    // Not `runWrite`: a fresh install has no unexported changes.
    await context.runExclusive(async () => {
      await repository.replaceAllRecords(
        createInitialRecords(context.getToday(), () => platform.createId())
      );
      // The transaction has committed, so one failure must not stop the other
      // steps. The next launch deletes any file that remains.
      await Promise.allSettled([
        clearDirectory(platform.files, 'photos'),
        clearDirectory(platform.files, 'imports'),
        clearDirectory(platform.files, 'exports'),
        deviceState.removeAllValues(),
        platform.notifications.dismissAll(),
      ]);
    });
    context.notifyChange();
    await this.reminders.reconcileReminders();
  }
}
