import { seasonSchema } from '@/domain/schemas/records';
import {
  createActiveSeason,
  findSeasonByName,
  generateSeasonName,
  sortSeasonsNewestFirst,
} from '@/domain/seasons';
import type { Season } from '@/types/records';

import { RuleError } from './errors';
import {
  assertSeasonOpen,
  getActiveSeason,
  getSeason,
  listOpenSeasons,
} from './record-lookup';
import type { ReminderService } from './reminder.service';
import type { ServiceContext } from './service-context';

function assertNameAvailable(
  otherSeasons: readonly Season[],
  name: string
): void {
  if (!findSeasonByName(otherSeasons, name)) return;
  throw new RuleError(
    `Duplicate season name: name=${name}`,
    'You already have a season with this name.',
    'name'
  );
}

/** The upserts that make `season` the active one, in the order that the unique index needs. */
function listActivationUpserts(
  seasons: readonly Season[],
  season: Season
): Season[] {
  return [
    { ...getActiveSeason(seasons), isActive: false },
    { ...season, isActive: true },
  ];
}

export class SeasonService {
  constructor(
    private readonly context: ServiceContext,
    private readonly reminders: ReminderService
  ) {}

  async getActiveSeason(): Promise<Season> {
    return getActiveSeason(await this.context.repository.findSeasons());
  }

  async suggestSeasonName(): Promise<string> {
    return generateSeasonName(
      await this.context.repository.findSeasons(),
      this.context.getToday()
    );
  }

  async countUnfinishedBatches(seasonId: string): Promise<number> {
    const batches = await this.context.repository.findBatches({
      seasonIds: [seasonId],
    });
    return batches.filter(batch => batch.status !== 'done' && !batch.archived)
      .length;
  }

  /** The new season becomes active, and the previous one stays open. */
  createSeason(name: string): Promise<void> {
    return this.changeSeasons(seasons => {
      assertNameAvailable(seasons, name);
      return listActivationUpserts(seasons, this.buildSeason(name));
    });
  }

  renameSeason(seasonId: string, name: string): Promise<void> {
    return this.changeSeasons(seasons => {
      assertNameAvailable(
        seasons.filter(season => season.id !== seasonId),
        name
      );
      return [{ ...getSeason(seasons, seasonId), name }];
    });
  }

  activateSeason(seasonId: string): Promise<void> {
    return this.changeSeasons(seasons => {
      const season = getSeason(seasons, seasonId);
      assertSeasonOpen(season);
      return listActivationUpserts(seasons, season);
    });
  }

  /** Archiving the active season activates the newest open one, or a new one. */
  archiveSeason(seasonId: string): Promise<void> {
    return this.changeSeasons(seasons => {
      const today = this.context.getToday();
      const season = getSeason(seasons, seasonId);
      assertSeasonOpen(season);
      const archivedSeason = { ...season, isActive: false, archivedAt: today };
      if (!season.isActive) return [archivedSeason];
      const nextSeason =
        sortSeasonsNewestFirst(listOpenSeasons(seasons)).find(
          item => item.id !== seasonId
        ) ?? this.buildSeason(generateSeasonName(seasons, today));
      return [archivedSeason, { ...nextSeason, isActive: true }];
    });
  }

  /** The restored season becomes active, and the previous one stays open. */
  restoreSeason(seasonId: string): Promise<void> {
    return this.changeSeasons(seasons =>
      listActivationUpserts(seasons, {
        ...getSeason(seasons, seasonId),
        archivedAt: null,
      })
    );
  }

  private buildSeason(name: string): Season {
    return createActiveSeason(
      this.context.platform.createId(),
      name,
      this.context.getToday()
    );
  }

  private changeSeasons(
    listUpserts: (seasons: Season[]) => Season[]
  ): Promise<void> {
    const { repository } = this.context;
    return this.reminders.runWriteAndReconcile(async () => {
      const upserts = listUpserts(await repository.findSeasons());
      await repository.commitChanges({
        upserts: { seasons: upserts.map(season => seasonSchema.parse(season)) },
      });
    });
  }
}
