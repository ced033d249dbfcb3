import type {
  Batch,
  BatchStatus,
  CalendarDate,
  Observation,
  Season,
} from '@/types/records';

import {
  calculateDayNumber,
  countDaysToTransplant,
  isPastWindow,
} from './batch-dates';
import { groupBy, indexById, sumBy } from './collections';
import {
  calculateFirstSproutDay,
  calculateGerminationRate,
  compareObservations,
} from './germination';

export interface BatchSummary {
  batch: Batch;
  season: Season;
  /** True in an archived season. */
  isReadOnly: boolean;
  status: BatchStatus;
  /** Days from sowing to today, or to `archivedAt` in an archived season. */
  dayNumber: number | null;
  latestObservation: Observation | null;

  germinationRatePct: number | null;
  hasSprouts: boolean;
  firstSproutDay: number | null;
  hasNoSproutsPastWindow: boolean;
}

export function deriveBatchStatus(
  batch: Batch,
  hasSprouts: boolean,
  today: CalendarDate
): BatchStatus {
  if (batch.status === 'done') return 'done';
  if (batch.sowDate === null) return 'planned';
  if (!hasSprouts) return 'sown';
  const daysToTransplant = countDaysToTransplant(
    batch,
    calculateDayNumber(batch, today)
  );
  return daysToTransplant !== null && daysToTransplant <= 0
    ? 'ready'
    : 'germinating';
}

/**
 * `observations` is oldest first. It can be a subset that holds the latest
 * observation and the first with sprouts.
 */
export function summarizeBatch(
  batch: Batch,
  season: Season,
  observations: readonly Observation[],
  today: CalendarDate
): BatchSummary {
  const referenceDate = season.archivedAt ?? today;
  const dayNumber = calculateDayNumber(batch, referenceDate);
  const latestObservation = observations.at(-1) ?? null;
  const hasSprouts = observations.some(item => item.sproutedCount > 0);
  const status = deriveBatchStatus(batch, hasSprouts, referenceDate);
  return {
    batch,
    season,
    isReadOnly: season.archivedAt !== null,
    status,
    dayNumber,
    latestObservation,
    germinationRatePct:
      latestObservation &&
      calculateGerminationRate(
        latestObservation.sproutedCount,
        batch.seedQuantity
      ),
    hasSprouts,
    firstSproutDay: calculateFirstSproutDay(batch, observations),
    hasNoSproutsPastWindow: status === 'sown' && isPastWindow(batch, dayNumber),
  };
}

/** Keeps the order of `batches`. `observations` can be in any order. */
export function summarizeBatches(
  records: {
    seasons: readonly Season[];
    batches: readonly Batch[];
    observations: readonly Observation[];
  },
  today: CalendarDate
): BatchSummary[] {
  const seasonsById = indexById(records.seasons);
  const observationsByBatchId = groupBy(
    records.observations,
    item => item.batchId
  );
  return records.batches.map(batch => {
    const season = seasonsById.get(batch.seasonId);
    if (!season)
      throw new Error(`Season not found: seasonId=${batch.seasonId}`);
    const observations = observationsByBatchId.get(batch.id) ?? [];
    return summarizeBatch(
      batch,
      season,
      observations.sort(compareObservations),
      today
    );
  });
}

/**
 * Total sprouted ÷ total seeds, over observed batches that have sprouts, are
 * past their window or are done. `null` when no batch qualifies.
 */
export function calculateCombinedRate(
  summaries: readonly BatchSummary[]
): number | null {
  const ratedSummaries = summaries.filter(
    ({ batch, latestObservation, hasSprouts, dayNumber, status }) =>
      latestObservation &&
      (hasSprouts || status === 'done' || isPastWindow(batch, dayNumber))
  );
  if (ratedSummaries.length === 0) return null;
  return calculateGerminationRate(
    sumBy(ratedSummaries, item => item.latestObservation?.sproutedCount ?? 0),
    sumBy(ratedSummaries, item => item.batch.seedQuantity)
  );
}
