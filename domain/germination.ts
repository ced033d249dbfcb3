import type { Batch, Instant, Observation } from '@/types/records';

import { calculateDayNumber } from './batch-dates';
import { compareStrings } from './collections';
import { toLocalDate } from './dates';

/** A whole percent. Multiplying first keeps exact halves exact: 23 of 40 is 58. */
export function calculateGerminationRate(
  sproutedCount: number,
  seedQuantity: number
): number {
  return Math.round((sproutedCount * 100) / seedQuantity);
}

/** Oldest first: the order of `Repository.findObservations`. */
export function compareObservations(
  first: Observation,
  second: Observation
): number {
  return (
    compareStrings(first.observedAt, second.observedAt) ||
    compareStrings(first.createdAt, second.createdAt) ||
    compareStrings(first.id, second.id)
  );
}

// The `observations` parameters below hold one batch's observations, oldest first.

export function findMaximumCount(observations: readonly Observation[]): number {
  return observations.reduce(
    (maximum, item) => Math.max(maximum, item.sproutedCount),
    0
  );
}

/** The last observation at or before `instant`. */
export function findObservationAt(
  observations: readonly Observation[],
  instant: Instant
): Observation | null {
  return observations.findLast(item => item.observedAt <= instant) ?? null;
}

export function calculateObservationDay(
  batch: Batch,
  observation: Observation
): number | null {
  return calculateDayNumber(batch, toLocalDate(observation.observedAt));
}

/** `null` unless the first positive count comes after the sow date. */
export function calculateFirstSproutDay(
  batch: Batch,
  observations: readonly Observation[]
): number | null {
  const firstSprouts = observations.find(item => item.sproutedCount > 0);
  const dayNumber = firstSprouts
    ? calculateObservationDay(batch, firstSprouts)
    : null;
  return dayNumber !== null && dayNumber > 0 ? dayNumber : null;
}

/**
 * Σ(new sprouts × day) ÷ total sprouted, where new sprouts are increases over
 * the highest count so far. `null` when there is no first sprout day.
 */
export function calculateMeanGerminationDays(
  batch: Batch,
  observations: readonly Observation[]
): number | null {
  if (calculateFirstSproutDay(batch, observations) === null) return null;
  let maximumCount = 0;
  let weightedDays = 0;
  for (const observation of observations) {
    const newSproutCount = observation.sproutedCount - maximumCount;
    if (newSproutCount <= 0) continue;
    weightedDays +=
      newSproutCount * (calculateObservationDay(batch, observation) ?? 0);
    maximumCount = observation.sproutedCount;
  }
  return weightedDays / maximumCount;
}
