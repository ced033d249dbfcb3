import {
  calculateCombinedRate,
  type BatchSummary,
} from '@/domain/batch-summary';
import { compareStrings, groupBy, listIds } from '@/domain/collections';
import { sortSeasonsNewestFirst } from '@/domain/seasons';
import { groupByFoldedText } from '@/domain/text';
import { buildTimeline, type TimelineEntry } from '@/domain/timeline';
import {
  countSeedsSown,
  summarizeBySeason,
  type SeasonResult,
} from '@/domain/variety-results';
import type { Season } from '@/types/records';

import { loadBatchSummaries } from './batch-summaries';
import type { ServiceContext } from './service-context';

export interface SeasonReport {
  season: Season;
  /** In sowing order, planned batches last. */
  summaries: BatchSummary[];
  seedsSown: number;
  ratePct: number | null;
}

export interface VarietyReport {
  variety: string;
  /** The reported season, then the earlier ones that have the variety. */
  results: SeasonResult[];
}

function compareSowDates(
  { batch: first }: BatchSummary,
  { batch: second }: BatchSummary
): number {
  return (
    Number(first.sowDate === null) - Number(second.sowDate === null) ||
    compareStrings(first.sowDate ?? '', second.sowDate ?? '')
  );
}

export class SeasonQueryService {
  constructor(private readonly context: ServiceContext) {}

  /** Newest first. */
  async listSeasonReports(): Promise<SeasonReport[]> {
    return this.loadReports(
      sortSeasonsNewestFirst(await this.context.repository.findSeasons())
    );
  }

  /** `null` when the season no longer exists. */
  async getSeasonReport(seasonId: string): Promise<SeasonReport | null> {
    const seasons = await this.context.repository.findSeasons();
    const [report] = await this.loadReports(
      seasons.filter(season => season.id === seasonId)
    );
    return report ?? null;
  }

  async getTimeline(seasonId: string): Promise<TimelineEntry[]> {
    const { repository } = this.context;
    const batches = await repository.findBatches({ seasonIds: [seasonId] });
    const observations = await repository.findObservations({
      batchIds: listIds(batches),
    });
    const tasks = await repository.findTasks({ seasonIds: [seasonId] });
    return buildTimeline(batches, observations, tasks);
  }

  /** In alphabetical order. Varieties that differ only in case or accents are one. */
  async listVarietyReports(seasonId: string): Promise<VarietyReport[]> {
    const { repository } = this.context;
    const allSeasons = sortSeasonsNewestFirst(await repository.findSeasons());
    const seasons = allSeasons.slice(
      allSeasons.findIndex(season => season.id === seasonId)
    );
    const batches = await repository.findBatches({
      seasonIds: listIds(seasons),
    });
    const matchingBatches = [
      ...groupByFoldedText(batches, batch => batch.variety).values(),
    ]
      .filter(group => group.some(batch => batch.seasonId === seasonId))
      .flat();
    const summaries = await loadBatchSummaries(
      this.context,
      seasons,
      matchingBatches
    );
    return [...groupByFoldedText(summaries, ({ batch }) => batch.variety)]
      .sort(([firstKey], [secondKey]) => compareStrings(firstKey, secondKey))
      .map(([key, group]) => ({
        variety:
          group.find(({ season }) => season.id === seasonId)?.batch.variety ??
          key,
        results: summarizeBySeason(group, seasons),
      }));
  }

  private async loadReports(
    seasons: readonly Season[]
  ): Promise<SeasonReport[]> {
    const batches = await this.context.repository.findBatches({
      seasonIds: listIds(seasons),
    });
    const allSummaries = await loadBatchSummaries(
      this.context,
      seasons,
      batches
    );
    const summariesBySeasonId = groupBy(
      allSummaries,
      summary => summary.season.id
    );
    return seasons.map(season => {
      const summaries = (summariesBySeasonId.get(season.id) ?? []).sort(
        compareSowDates
      );
      return {
        season,
        summaries,
        seedsSown: countSeedsSown(summaries),
        ratePct: calculateCombinedRate(summaries),
      };
    });
  }
}
