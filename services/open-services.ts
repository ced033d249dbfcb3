import type { Platform } from '@/types/platform';

import { BackupService } from './backup/backup.service';
import { RestoreService } from './backup/restore.service';
import { BatchHistoryService } from './batch-history.service';
import { BatchQueryService } from './batch-query.service';
import { BatchService } from './batch.service';
import { BatchCsvService } from './csv/batch-csv.service';
import { ObservationCsvService } from './csv/observation-csv.service';
import { ImportService } from './import/import.service';
import { ObservationDraftService } from './observation-draft.service';
import { ObservationService } from './observation.service';
import { ReminderService } from './reminder.service';
import { ResetService } from './reset.service';
import { SeasonQueryService } from './season-query.service';
import { SeasonService } from './season.service';
import { ServiceContext } from './service-context';
import { SettingsService } from './settings.service';
import { StartupService } from './startup.service';
import { TaskQueryService } from './task-query.service';
import { TaskService } from './task.service';
import { TodayService } from './today.service';

export interface Services {
  context: ServiceContext;
  startup: StartupService;
  today: TodayService;
  batches: BatchService;
  batchQueries: BatchQueryService;
  batchHistory: BatchHistoryService;
  batchCsv: BatchCsvService;
  imports: ImportService;
  observations: ObservationService;
  observationDrafts: ObservationDraftService;
  tasks: TaskService;
  taskQueries: TaskQueryService;
  reminders: ReminderService;
  seasons: SeasonService;
  seasonQueries: SeasonQueryService;
  settings: SettingsService;
  backups: BackupService;
  restore: RestoreService;
  observationCsv: ObservationCsvService;
  reset: ResetService;
}

/** Opens the database and creates the services. Rejects when it cannot be opened. */
export async function openServices(platform: Platform): Promise<Services> {
  const context = new ServiceContext(platform, await platform.openRepository());
  const reminders = new ReminderService(context);
  const settings = new SettingsService(context);
  const observationDrafts = new ObservationDraftService(context);
  const startup = new StartupService(context, reminders, observationDrafts);
  await startup.initializeNewDatabase();
  return {
    context,
    startup,
    today: new TodayService(context),
    batches: new BatchService(context, reminders, settings),
    batchQueries: new BatchQueryService(context),
    batchHistory: new BatchHistoryService(context),
    batchCsv: new BatchCsvService(context),
    imports: new ImportService(context),
    observations: new ObservationService(context),
    observationDrafts,
    tasks: new TaskService(context, reminders),
    taskQueries: new TaskQueryService(context),
    reminders,
    seasons: new SeasonService(context, reminders),
    seasonQueries: new SeasonQueryService(context),
    settings,
    backups: new BackupService(context),
    restore: new RestoreService(context, reminders),
    observationCsv: new ObservationCsvService(context),
    reset: new ResetService(context, reminders),
  };
}
