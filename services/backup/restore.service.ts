import { countRecords, normalizeRecords } from '@/domain/backup/record-set';
import { ValidationErrors } from '@/domain/backup/validation-errors';
import { sumBy } from '@/domain/collections';
import { StorageFullError } from '@/types/errors';
import type { PickedDocument, RangeReader } from '@/types/files';
import type { Observation, RecordCounts } from '@/types/records';

import { clearDirectory, deleteUnusedFiles } from '../file-cleanup';
import { createPhotoPath } from '../photo-paths';
import type { ReminderService } from '../reminder.service';
import type { ServiceContext } from '../service-context';
import { OperationMonitor, type OperationOptions } from './operation-monitor';
import { validateArchive, type ArchiveContent } from './validate-archive';
import { readZipEntry } from './zip/read-entry';

/** The rows, their indexes and the write-ahead log, relative to `data.json`. */
const DATABASE_SIZE_FACTOR = 3;

export interface ValidBackup extends ArchiveContent {
  status: 'valid';
  document: PickedDocument;
  counts: RecordCounts;
}

export interface InvalidBackup {
  status: 'invalid';
  document: PickedDocument;
  errors: ValidationErrors;
}

export class RestoreService {
  constructor(
    private readonly context: ServiceContext,
    private readonly reminders: ReminderService
  ) {}

  /** `null` when the user cancels. */
  pickDocument(): Promise<PickedDocument | null> {
    return this.context.platform.documentPicker.pickDocument();
  }

  /** Deletes the app's copy, which can be as large as all the photos. */
  discardDocument(document: PickedDocument): Promise<void> {
    return deleteUnusedFiles(this.context.platform.files, [document.path]);
  }

  /**
   * Checks every record and photo, and changes no data. Only the document of a
   * valid backup is kept, until the caller discards it.
   */
  async validateBackup(
    document: PickedDocument,
    options: OperationOptions = {}
  ): Promise<ValidBackup | InvalidBackup> {
    const errors = new ValidationErrors();
    let content: ArchiveContent | null = null;
    try {
      content = await this.readDocument(document, reader =>
        validateArchive(reader, {
          errors,
          formatter: this.context.formatter,
          monitor: new OperationMonitor(options),
        })
      );
    } finally {
      if (!content) await this.discardDocument(document);
    }
    if (!content) return { status: 'invalid', document, errors };
    const counts = countRecords(content.data);
    return { status: 'valid', document, counts, ...content };
  }

  /**
   * Replaces all data. When it rejects, the current data is unchanged.
   * `options.signal` has no effect once the transaction has begun.
   */
  async restoreBackup(
    backup: ValidBackup,
    options: OperationOptions = {}
  ): Promise<void> {
    const { context } = this;
    const monitor = new OperationMonitor(options);
    // Not `runWrite`: the restored records are already in a backup.
    await context.runExclusive(async () => {
      await this.assertFreeSpace(backup);
      try {
        await this.replaceRecords(backup, monitor);
      } finally {
        // Deletes the old photos after a commit, and the staged ones otherwise.
        await this.deleteOrphanedPhotos();
      }
      // The transaction has committed, so no failure here may be reported.
      await Promise.allSettled([
        context.deviceState.removeValue('firstUnexportedChangeAt'),
        context.deviceState.removeValue('observationDraft'),
        context.platform.notifications.dismissAll(),
      ]);
    });
    context.notifyChange();
    await this.reminders.reconcileReminders();
  }

  private async assertFreeSpace(backup: ValidBackup): Promise<void> {
    const entries = [...backup.photoEntriesByObservationId.values()];
    const requiredBytes =
      sumBy(entries, entry => entry.size) +
      backup.dataSize * DATABASE_SIZE_FACTOR;
    const availableBytes =
      await this.context.platform.files.getAvailableBytes();
    if (requiredBytes <= availableBytes) return;
    throw new StorageFullError(
      `Cannot restore: requiredBytes=${requiredBytes}, availableBytes=${availableBytes}`
    );
  }

  private async replaceRecords(
    backup: ValidBackup,
    monitor: OperationMonitor
  ): Promise<void> {
    const observations = await this.readDocument(backup.document, reader =>
      this.stagePhotos(reader, backup, monitor)
    );
    const records = normalizeRecords(
      { ...backup.data, observations },
      this.context.getToday()
    );
    await monitor.yieldOrCancel();
    await this.context.repository.replaceAllRecords(records);
  }

  /**
   * Writes a file with a new name for each observation's photo, even when two
   * share an entry. Returns the observations with those paths.
   */
  private async stagePhotos(
    reader: RangeReader,
    { data, counts, photoEntriesByObservationId }: ValidBackup,
    monitor: OperationMonitor
  ): Promise<Observation[]> {
    const { platform } = this.context;
    const observations: Observation[] = [];
    let stagedCount = 0;
    for (const observation of data.observations) {
      const entry = photoEntriesByObservationId.get(observation.id);
      if (!entry) {
        observations.push(observation);
        continue;
      }
      await monitor.yieldOrCancel();
      const photoPath = createPhotoPath(platform.createId());
      const bytes = await readZipEntry(reader, entry, monitor);
      await platform.files.writeFile(photoPath, bytes);
      observations.push({ ...observation, photoPath });
      stagedCount += 1;
      monitor.reportProgress(stagedCount, counts.photos);
    }
    return observations;
  }

  private async deleteOrphanedPhotos(): Promise<void> {
    const { repository, platform } = this.context;
    try {
      const photoPaths = await repository.findPhotoPaths();
      await clearDirectory(platform.files, 'photos', photoPaths);
    } catch {
      // The next launch deletes them.
    }
  }

  private async readDocument<Result>(
    document: PickedDocument,
    operation: (reader: RangeReader) => Promise<Result>
  ): Promise<Result> {
    const reader = await this.context.platform.files.openReader(document.path);
    try {
      return await operation(reader);
    } finally {
      await reader.close();
    }
  }
}
