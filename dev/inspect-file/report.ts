import { calculateBatchDates } from '@/domain/batch-dates';
import { summarizeBatches, type BatchSummary } from '@/domain/batch-summary';
import { groupBy } from '@/domain/collections';
import { calculateMeanGerminationDays } from '@/domain/germination';
import { loadRecordSet } from '@/services/backup/export-plan';
import type { ServiceContext } from '@/services/service-context';
import type {
  Batch,
  CalendarDate,
  Observation,
  RecordCounts,
} from '@/types/records';

interface BatchReport extends Pick<
  Batch,
  'variety' | 'location' | 'notes' | 'seedQuantity' | 'sowDate' | 'status'
> {
  germinationRatePct: number | null;
  meanGerminationDays: number | null;
  windowStartDate: CalendarDate | null;
  windowEndDate: CalendarDate | null;
  transplantDate: CalendarDate | null;
}

export interface Report {
  errors: string[];
  counts: RecordCounts;
  batches: BatchReport[];
}

function createBatchReport(
  { batch, status, germinationRatePct }: BatchSummary,
  observations: readonly Observation[]
): BatchReport {
  const { window, transplantDate } = calculateBatchDates(batch);
  const meanDays = calculateMeanGerminationDays(batch, observations);
  return {
    variety: batch.variety,
    location: batch.location,
    notes: batch.notes,
    seedQuantity: batch.seedQuantity,
    sowDate: batch.sowDate,
    status,
    germinationRatePct,
    meanGerminationDays: meanDays === null ? null : Number(meanDays.toFixed(6)),
    windowStartDate: window && window.startDate,
    windowEndDate: window && window.endDate,
    transplantDate,
  };
}

export async function createReport(
  context: ServiceContext,
  errors: string[]
): Promise<Report> {
  const records = await loadRecordSet(context.repository);
  const observationsByBatchId = groupBy(
    records.observations,
    item => item.batchId
  );
  return {
    errors,
    counts: await context.repository.countRecords(),
    batches: summarizeBatches(records, context.getToday()).map(summary =>
      createBatchReport(
        summary,
        observationsByBatchId.get(summary.batch.id) ?? []
      )
    ),
  };
}
