// Reads that throw when a record is missing or read-only.
import type {
  Batch,
  Observation,
  Season,
  Settings,
  Task,
} from '@/types/records';
import type { Repository } from '@/types/repository';

import { RuleError } from './errors';

function requireRecord<Item>(
  record: Item | undefined,
  typeName: string,
  id: string
): Item {
  if (record !== undefined) return record;
  throw new RuleError(
    `Record not found: type=${typeName}, id=${id}`,
    `This ${typeName} has been deleted.`
  );
}

export function getActiveSeason(seasons: readonly Season[]): Season {
  const season = seasons.find(item => item.isActive);
  if (!season)
    throw new Error(`No active season: seasonCount=${seasons.length}`);
  return season;
}

export function listOpenSeasons(seasons: readonly Season[]): Season[] {
  return seasons.filter(season => season.archivedAt === null);
}

export function getSeason(
  seasons: readonly Season[],
  seasonId: string
): Season {
  return requireRecord(
    seasons.find(item => item.id === seasonId),
    'season',
    seasonId
  );
}

export function assertSeasonOpen(season: Season): void {
  if (season.archivedAt === null) return;
  throw new RuleError(
    `Season is archived: seasonId=${season.id}`,
    `“${season.name}” is archived. Restore the season to make changes.`
  );
}

export async function loadSettings(repository: Repository): Promise<Settings> {
  const settings = await repository.findSettings();
  if (!settings) throw new Error('The settings table has no row');
  return settings;
}

export async function loadBatch(
  repository: Repository,
  batchId: string
): Promise<Batch> {
  const [batch] = await repository.findBatches({ ids: [batchId] });
  return requireRecord(batch, 'batch', batchId);
}

export async function loadWritableBatches(
  repository: Repository,
  batchIds: readonly string[]
): Promise<Batch[]> {
  const batches = await repository.findBatches({ ids: batchIds });
  const seasons = await repository.findSeasons();
  for (const batch of batches)
    assertSeasonOpen(getSeason(seasons, batch.seasonId));
  return batches;
}

export async function loadWritableBatch(
  repository: Repository,
  batchId: string
): Promise<Batch> {
  const [batch] = await loadWritableBatches(repository, [batchId]);
  return requireRecord(batch, 'batch', batchId);
}

export async function loadObservation(
  repository: Repository,
  observationId: string
): Promise<Observation> {
  const [observation] = await repository.findObservations({
    ids: [observationId],
  });
  return requireRecord(observation, 'observation', observationId);
}

export async function loadWritableTask(
  repository: Repository,
  taskId: string
): Promise<Task> {
  const [record] = await repository.findTasks({ ids: [taskId] });
  const task = requireRecord(record, 'task', taskId);
  assertSeasonOpen(getSeason(await repository.findSeasons(), task.seasonId));
  return task;
}
