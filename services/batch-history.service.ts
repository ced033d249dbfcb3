import { getStartDate } from '@/domain/batch-dates';
import { compareStrings } from '@/domain/collections';
import { sortSeasonsNewestFirst } from '@/domain/seasons';
import { createSuggestions, type Suggestion } from '@/domain/suggestions';
import { groupByFoldedText } from '@/domain/text';
import { summarizeBySeason, type SeasonResult } from '@/domain/variety-results';
import type { Batch } from '@/types/records';

import { loadBatchSummaries } from './batch-summaries';
import type { ServiceContext } from './service-context';

export type SuggestedField = 'variety' | 'location' | 'seedSource';

export interface BatchHistory {
  suggestions: Record<SuggestedField, Suggestion[]>;
  /** Keyed by `foldText(variety)`; each list has the latest sowing first. */
  batchesByVariety: Map<string, Batch[]>;
}

/** What the user has entered before, for the Batch Editor. */
export class BatchHistoryService {
  constructor(private readonly context: ServiceContext) {}

  async getBatchHistory(): Promise<BatchHistory> {
    const batches = (await this.context.repository.findBatches())
      .reverse()
      .sort((first, second) =>
        compareStrings(getStartDate(second), getStartDate(first))
      );
    const listSuggestions = (field: SuggestedField): Suggestion[] =>
      createSuggestions(batches.map(batch => batch[field]));
    return {
      suggestions: {
        variety: listSuggestions('variety'),
        location: listSuggestions('location'),
        seedSource: listSuggestions('seedSource'),
      },
      batchesByVariety: groupByFoldedText(batches, batch => batch.variety),
    };
  }

  /** The results of `batches` per season, newest first. */
  async listSeasonResults(batches: readonly Batch[]): Promise<SeasonResult[]> {
    const seasons = sortSeasonsNewestFirst(
      await this.context.repository.findSeasons()
    );
    return summarizeBySeason(
      await loadBatchSummaries(this.context, seasons, batches),
      seasons
    );
  }
}
