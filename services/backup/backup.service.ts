import { isExportPromptDue } from '@/domain/backup/export-prompt';
import type { Instant, RecordCounts } from '@/types/records';

import { deleteUnusedFiles } from '../file-cleanup';
import type { ServiceContext } from '../service-context';
import { createExportPath } from '../share-export';
import {
  createExportPlan,
  findExceededLimit,
  type ExportLimit,
  type ExportPlan,
} from './export-plan';
import { OperationMonitor, type OperationOptions } from './operation-monitor';
import { writeZip } from './zip/write-zip';

export interface ExportOptions extends OperationOptions {
  /** True by default. A backup without photos leaves the export status unchanged. */
  includePhotos?: boolean;
}

export interface RefusedExport {
  status: 'refused';
  limit: ExportLimit;
  archiveSize: number;
  /** Whether a backup without photos might stay within `limit`. */
  canOmitPhotos: boolean;
}

export interface CompletedExport {
  status: 'exported';
  counts: RecordCounts;
  missingPhotoCount: number;
}

interface ExportHistory {
  lastExportAt: Instant | null;
  firstUnexportedChangeAt: Instant | null;
}

interface WrittenExport {
  status: 'written';
  path: string;
  plan: ExportPlan;
  previousHistory: ExportHistory;
}

export interface BackupStatus {
  lastExportAt: Instant | null;
  hasUnexportedChanges: boolean;
  counts: RecordCounts;
}

export class BackupService {
  constructor(private readonly context: ServiceContext) {}

  async getStatus(): Promise<BackupStatus> {
    const { lastExportAt, firstUnexportedChangeAt } = await this.loadHistory();
    return {
      lastExportAt,
      hasUnexportedChanges: firstUnexportedChangeAt !== null,
      counts: await this.context.repository.countRecords(),
    };
  }

  async isPromptDue(): Promise<boolean> {
    const { deviceState } = this.context;
    return isExportPromptDue(
      await deviceState.getValue('firstUnexportedChangeAt'),
      await deviceState.getValue('backupPromptDismissedAt'),
      this.context.getToday()
    );
  }

  async dismissPrompt(): Promise<void> {
    await this.context.deviceState.setValue(
      'backupPromptDismissedAt',
      this.context.getNow()
    );
    this.context.notifyChange();
  }

  /** Writes a backup and opens the share sheet. */
  async exportBackup({
    includePhotos = true,
    ...options
  }: ExportOptions = {}): Promise<CompletedExport | RefusedExport> {
    const { context } = this;
    // Exclusive, so that no photo is deleted between the snapshot and its entry.
    const result = await context.runExclusive(() =>
      this.writeBackup(includePhotos, new OperationMonitor(options))
    );
    if (result.status === 'refused') return result;
    try {
      await context.platform.shareSheet.shareFile(result.path, 'zip');
    } catch (error) {
      await context.runExclusive(() =>
        this.revertHistory(result.previousHistory)
      );
      throw error;
    } finally {
      context.notifyChange();
    }
    const { counts, missingPhotoCount } = result.plan;
    return { status: 'exported', counts, missingPhotoCount };
  }

  private async writeBackup(
    includePhotos: boolean,
    monitor: OperationMonitor
  ): Promise<WrittenExport | RefusedExport> {
    const { context } = this;
    const { files } = context.platform;
    const plan = await createExportPlan(context, includePhotos, monitor);
    const limit = findExceededLimit(plan, await files.getAvailableBytes());
    if (limit) {
      return {
        status: 'refused',
        limit,
        archiveSize: plan.archiveSize,
        canOmitPhotos: limit !== 'dataSize' && plan.photoSources.length > 0,
      };
    }

    const baseName = includePhotos ? 'backup' : 'backup-no-photos';
    const path = await createExportPath(context, baseName, 'zip');
    try {
      await this.writeArchive(path, plan, monitor);
    } catch (error) {
      await deleteUnusedFiles(files, [path]);
      throw error;
    }
    const previousHistory = await this.loadHistory();
    // Recorded before sharing: the share sheet does not report its outcome, and
    // a change made while it is open must count as unexported.
    if (includePhotos) await this.recordExport();
    return { status: 'written', path, plan, previousHistory };
  }

  private async writeArchive(
    path: string,
    { dataSource, photoSources, archiveSize }: ExportPlan,
    monitor: OperationMonitor
  ): Promise<void> {
    const { files, clock } = this.context.platform;
    const sources = [dataSource, ...photoSources];
    const writer = await files.openWriter(path);
    try {
      await writeZip(writer, sources, clock.getCurrentTime(), monitor);
    } finally {
      await writer.close();
    }
    const size = await files.getFileSize(path);
    if (size === archiveSize) return;
    throw new Error(
      `Incomplete backup: path=${path}, size=${size}, expectedSize=${archiveSize}`
    );
  }

  private async loadHistory(): Promise<ExportHistory> {
    const { deviceState } = this.context;
    return {
      lastExportAt: await deviceState.getValue('lastExportAt'),
      firstUnexportedChangeAt: await deviceState.getValue(
        'firstUnexportedChangeAt'
      ),
    };
  }

  /** Never rejects: a written backup is shared even when its date cannot be stored. */
  private async recordExport(): Promise<void> {
    const { deviceState } = this.context;
    await Promise.allSettled([
      deviceState.setValue('lastExportAt', this.context.getNow()),
      deviceState.removeValue('firstUnexportedChangeAt'),
    ]);
  }

  private async revertHistory(history: ExportHistory): Promise<void> {
    const { deviceState } = this.context;
    const { lastExportAt, firstUnexportedChangeAt } = history;
    if (lastExportAt) await deviceState.setValue('lastExportAt', lastExportAt);
    else await deviceState.removeValue('lastExportAt');
    if (firstUnexportedChangeAt) {
      await deviceState.setValue(
        'firstUnexportedChangeAt',
        firstUnexportedChangeAt
      );
    }
  }
}
