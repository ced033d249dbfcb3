import type { Season } from '@/types/records';

import { calculateCombinedRate, type BatchSummary } from './batch-summary';
import { groupBy, sumBy } from './collections';
import { formatRate } from './text';

/** One variety's figures in one season. */
export interface SeasonResult {
  season: Season;
  seedsSown: number;
  ratePct: number | null;
  /** The mean over the batches that have one, in whole days. */
  firstSproutDay: number | null;
}

export function countSeedsSown(summaries: readonly BatchSummary[]): number {
  return sumBy(summaries, ({ batch, dayNumber, latestObservation }) => {
    const isSown =
      dayNumber === null ? latestObservation !== null : dayNumber >= 0;
    return isSown ? batch.seedQuantity : 0;
  });
}

/** One result for each of `seasons` that has any of `summaries`, in the order of `seasons`. */
export function summarizeBySeason(
  summaries: readonly BatchSummary[],
  seasons: readonly Season[]
): SeasonResult[] {
  const summariesBySeasonId = groupBy(summaries, summary => summary.season.id);
  return seasons.flatMap(season => {
    const seasonSummaries = summariesBySeasonId.get(season.id);
    if (!seasonSummaries) return [];
    const days = seasonSummaries.flatMap(
      summary => summary.firstSproutDay ?? []
    );
    return {
      season,
      seedsSown: countSeedsSown(seasonSummaries),
      ratePct: calculateCombinedRate(seasonSummaries),
      firstSproutDay:
        days.length > 0
          ? Math.round(sumBy(days, day => day) / days.length)
          : null,
    };
  });
}

/** "2026: 80%, first sprout on day 9". */
export function describeSeasonResult({
  season,
  ratePct,
  firstSproutDay,
}: SeasonResult): string {
  if (ratePct === null) return `${season.name}: no result yet`;
  const timing =
    firstSproutDay === null ? '' : `, first sprout on day ${firstSproutDay}`;
  return `${season.name}: ${formatRate(ratePct)}${timing}`;
}
