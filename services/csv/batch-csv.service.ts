import { calculateBatchDates, hasWindow } from '@/domain/batch-dates';
import type { BatchSummary } from '@/domain/batch-summary';
import { listIds } from '@/domain/collections';

import { loadBatchSummaries } from '../batch-summaries';
import { RuleError } from '../errors';
import type { ServiceContext } from '../service-context';
import {
  loadSeasonsInScope,
  shareCsvFile,
  type ExportScope,
} from '../share-export';
import { createUiYielder } from '../yield-to-ui';
import { encodeCsv, formatCsvInstant } from './write-csv';

/** The import matches these names, so a change here needs one in `domain/import/headings.ts`. */
const COLUMN_NAMES = [
  'season',
  'variety',
  'location',
  'seedSource',
  'seedQuantity',
  'sowDate',
  'germStartDays',
  'germEndDays',
  'transplantDays',
  'windowStartDate',
  'windowEndDate',
  'transplantDate',
  'status',
  'archived',
  'sproutedCount',
  'observedAt',
  'germinationRatePct',
  'nextStep',
  'notes',
] as const;

type CellValue = string | number | null;

function listCells(summary: BatchSummary): CellValue[] {
  const { batch, latestObservation } = summary;
  const { window, transplantDate } = calculateBatchDates(batch);
  const cells: Record<(typeof COLUMN_NAMES)[number], CellValue> = {
    ...batch,
    season: summary.season.name,
    germStartDays: hasWindow(batch) ? batch.germStartDays : null,
    germEndDays: hasWindow(batch) ? batch.germEndDays : null,
    windowStartDate: window && window.startDate,
    windowEndDate: window && window.endDate,
    transplantDate,
    status: summary.status,
    archived: batch.archived ? 'yes' : 'no',
    sproutedCount: latestObservation && latestObservation.sproutedCount,
    observedAt:
      latestObservation && formatCsvInstant(latestObservation.observedAt),
    germinationRatePct: summary.germinationRatePct,
  };
  return COLUMN_NAMES.map(name => cells[name]);
}

export class BatchCsvService {
  constructor(private readonly context: ServiceContext) {}

  /** Shares one row per batch, oldest first, archived batches included. */
  async exportBatchCsv(scope: ExportScope): Promise<void> {
    const summaries = await this.context.runExclusive(() =>
      this.loadSummaries(scope)
    );
    if (summaries.length === 0) {
      throw new RuleError(
        `No batches to export: scope=${scope}`,
        'There are no batches to export yet.'
      );
    }
    const yieldToUi = createUiYielder();
    const rows: CellValue[][] = [];
    for (const summary of summaries) {
      rows.push(listCells(summary));
      await yieldToUi();
    }
    await shareCsvFile(this.context, 'batches', encodeCsv(COLUMN_NAMES, rows));
  }

  private async loadSummaries(scope: ExportScope): Promise<BatchSummary[]> {
    const seasons = await loadSeasonsInScope(this.context, scope);
    const batches = await this.context.repository.findBatches({
      seasonIds: listIds(seasons),
    });
    return loadBatchSummaries(this.context, seasons, batches);
  }
}
