import { createInitialRecords } from '@/domain/initial-records';
import type { ObservationDraft } from '@/domain/schemas/observation-form';

import { clearDirectory } from './file-cleanup';
import type { ObservationDraftService } from './observation-draft.service';
import type { ReminderService } from './reminder.service';
import type { ServiceContext } from './service-context';

export class StartupService {
  constructor(
    private readonly context: ServiceContext,
    private readonly reminders: ReminderService,
    private readonly observationDrafts: ObservationDraftService
  ) {}

  /** Creates the first season and the starter offsets in a database without a season. */
  async initializeNewDatabase(): Promise<void> {
    const { repository, platform } = this.context;
    if ((await repository.findSeasons()).length > 0) return;
    await repository.commitChanges({
      upserts: createInitialRecords(this.context.getToday(), () =>
        platform.createId()
      ),
    });
  }

  /**
   * The launch work that the first screen does not wait for. Calls
   * `onInterruptedDraft` if the app ended while the camera was open.
   */
  async finishLaunch(
    onInterruptedDraft?: (draft: ObservationDraft) => void
  ): Promise<void> {
    const draft = await this.observationDrafts.takeInterruptedDraft();
    if (draft) onInterruptedDraft?.(draft);
    await Promise.all([
      this.deleteOrphanedFiles(draft?.values.photoPath ?? null),
      this.reminders.reconcileReminders(),
    ]);
  }

  private deleteOrphanedFiles(draftPhotoPath: string | null): Promise<void> {
    const { repository, platform } = this.context;
    // Exclusive, because a write stores its photo before the row that refers to it.
    return this.context.runExclusive(async () => {
      await clearDirectory(
        platform.files,
        'imports',
        draftPhotoPath ? [draftPhotoPath] : []
      );
      await clearDirectory(platform.files, 'exports');
      await clearDirectory(
        platform.files,
        'photos',
        await repository.findPhotoPaths()
      );
    });
  }
}
