import { listIds } from '@/domain/collections';
import type { ImportAnswers } from '@/domain/import/answers';
import {
  planImport,
  type ImportOptions,
  type ImportPlan,
} from '@/domain/import/import-plan';
import {
  ImportRecordBuilder,
  type ImportedRecords,
} from '@/domain/import/import-records';
import { planUndo } from '@/domain/import/import-undo';
import { createRowParser, type ParsedRow } from '@/domain/import/row-parser';
import type { Spreadsheet } from '@/domain/import/spreadsheet';
import type { PickedDocument } from '@/types/files';
import type { Season } from '@/types/records';

import { RuleError } from '../errors';
import { deleteUnusedFiles } from '../file-cleanup';
import { getActiveSeason } from '../record-lookup';
import type { ServiceContext } from '../service-context';
import { createUiYielder } from '../yield-to-ui';
import { readSpreadsheet } from './read-spreadsheet';

export interface ImportReceipt {
  records: ImportedRecords;
  /** Every season that received batches, new or not. */
  destinations: { season: Season; batchCount: number }[];
  /** Invalid rows and skipped duplicates. */
  omittedRowCount: number;
}

export interface UndoResult {
  deletedBatchCount: number;
  keptBatchCount: number;
}

export class ImportService {
  constructor(private readonly context: ServiceContext) {}

  /** Deletes the picked copy, whether or not it can be read. */
  async readDocument(document: PickedDocument): Promise<Spreadsheet> {
    const { files } = this.context.platform;
    try {
      return await readSpreadsheet(files, document.path);
    } finally {
      await deleteUnusedFiles(files, [document.path]);
    }
  }

  /** Every question about `spreadsheet` must be answered in `answers`. */
  async parseRows(
    spreadsheet: Spreadsheet,
    answers: ImportAnswers
  ): Promise<ParsedRow[]> {
    const yieldToUi = createUiYielder();
    const parseRow = createRowParser(
      spreadsheet,
      answers,
      this.context.getToday()
    );
    const parsedRows: ParsedRow[] = [];
    for (const row of spreadsheet.rows) {
      await yieldToUi();
      const parsedRow = parseRow(row);
      if (parsedRow) parsedRows.push(parsedRow);
    }
    return parsedRows;
  }

  async planImport(
    rows: readonly ParsedRow[],
    options: ImportOptions
  ): Promise<ImportPlan> {
    const { repository } = this.context;
    const seasons = await repository.findSeasons();
    const batches = await repository.findBatches();
    return planImport(
      rows,
      { seasons, activeSeason: getActiveSeason(seasons), batches },
      options,
      this.context.getToday()
    );
  }

  /** Plans again inside the write, because the records can change after the preview. */
  commitImport(
    rows: readonly ParsedRow[],
    options: ImportOptions
  ): Promise<ImportReceipt> {
    return this.context.runWrite(async () => {
      const receipt = await this.buildReceipt(
        await this.planImport(rows, options)
      );
      await this.context.repository.commitChanges({ upserts: receipt.records });
      return receipt;
    });
  }

  undoImport({ records }: ImportReceipt): Promise<UndoResult> {
    const { repository } = this.context;
    return this.context.runWrite(async () => {
      const { deletes, keptBatchCount } = planUndo(records, {
        seasons: await repository.findSeasons(),
        batches: await repository.findBatches(),
        observations: await repository.findObservations({
          batchIds: listIds(records.batches),
        }),
        tasks: await repository.findTasks(),
      });
      await repository.commitChanges({ deletes });
      return { deletedBatchCount: deletes.batches.length, keptBatchCount };
    });
  }

  private async buildReceipt(plan: ImportPlan): Promise<ImportReceipt> {
    const lastRow = plan.plannedRows.at(-1);
    if (!lastRow) {
      throw new RuleError(
        'The import plan has no rows: plannedRowCount=0',
        'None of these rows can be imported.'
      );
    }
    const yieldToUi = createUiYielder();
    const builder = new ImportRecordBuilder(
      this.context.getNow(),
      () => this.context.platform.createId(),
      lastRow.source.rowNumber
    );
    const destinations: ImportReceipt['destinations'] = [];
    for (const plannedSeason of plan.seasons) {
      const season =
        plannedSeason.existingSeason ?? builder.addSeason(plannedSeason);
      destinations.push({ season, batchCount: plannedSeason.rows.length });
      for (const row of plannedSeason.rows) {
        await yieldToUi();
        builder.addRow(row, season.id);
      }
    }
    return {
      records: builder.records,
      destinations,
      omittedRowCount: plan.invalidRows.length + plan.skippedRows.length,
    };
  }
}
