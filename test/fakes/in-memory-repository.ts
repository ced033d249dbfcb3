import { compareStrings, groupBy } from '@/domain/collections';
import { compareObservations } from '@/domain/germination';
import type { Repository } from '@/types/repository';

const TABLE_NAMES = [
  'seasons',
  'batches',
  'observations',
  'tasks',
  'starterOffsets',
];

function createEmptyTables() {
  return Object.fromEntries(TABLE_NAMES.map(name => [name, new Map()]));
}

function matchesAny(values, value) {
  return values === undefined || values.includes(value);
}

function compareBy(fieldName) {
  return (first, second) =>
    compareStrings(first[fieldName], second[fieldName]) ||
    compareStrings(first.id, second.id);
}

export class InMemoryRepository implements Repository {
  /** When set, every write rejects with this error. */
  writeError = null;
  private tables = createEmptyTables();
  private settings = null;

  async findSeasons() {
    return this.listRecords('seasons');
  }

  async findBatches({ ids, seasonIds } = {}) {
    return this.listRecords('batches')
      .filter(
        batch =>
          matchesAny(ids, batch.id) && matchesAny(seasonIds, batch.seasonId)
      )
      .sort(compareBy('createdAt'));
  }

  async findObservations({
    ids,
    batchIds,
    hasSprouts,
    hasPhoto,
    observedUntil,
  } = {}) {
    return this.listRecords('observations')
      .filter(
        observation =>
          matchesAny(ids, observation.id) &&
          matchesAny(batchIds, observation.batchId) &&
          (!hasSprouts || observation.sproutedCount > 0) &&
          (!observedUntil || observation.observedAt <= observedUntil) &&
          (!hasPhoto || observation.photoPath !== null)
      )
      .sort(compareObservations);
  }

  async findObservationPerBatch(position, filter) {
    const groups = groupBy(
      await this.findObservations(filter),
      item => item.batchId
    );
    return [...groups.values()]
      .map(group => group.at(position === 'first' ? 0 : -1))
      .sort(compareObservations);
  }

  async findTasks(filter = {}) {
    return this.listRecords('tasks')
      .filter(
        task =>
          matchesAny(filter.ids, task.id) &&
          matchesAny(filter.seasonIds, task.seasonId) &&
          matchesAny(filter.batchIds, task.batchId) &&
          (!filter.isOpen || task.completedAt === null) &&
          (!filter.hasReminder || task.reminderOn) &&
          (!filter.hasNotificationId || task.notificationId !== null) &&
          !(
            filter.excludeArchivedBatches &&
            this.tables.batches.get(task.batchId)?.archived
          ) &&
          (!filter.dueFrom || task.dueAt >= filter.dueFrom) &&
          (!filter.dueBefore || task.dueAt < filter.dueBefore)
      )
      .sort(compareBy('dueAt'))
      .slice(0, filter.limit);
  }

  async findStarterOffsets() {
    return this.listRecords('starterOffsets');
  }

  async findSettings() {
    return this.settings && { ...this.settings };
  }

  async findPhotoPaths() {
    return this.listRecords('observations').flatMap(
      item => item.photoPath ?? []
    );
  }

  async hasBatches() {
    return this.tables.batches.size > 0;
  }

  async countRecords() {
    return {
      seasons: this.tables.seasons.size,
      batches: this.tables.batches.size,
      observations: this.tables.observations.size,
      tasks: this.tables.tasks.size,
      photos: (await this.findPhotoPaths()).length,
    };
  }

  async commitChanges(changeSet) {
    const tableCopies = TABLE_NAMES.map(name => [
      name,
      new Map(this.tables[name]),
    ]);
    this.applyChanges(Object.fromEntries(tableCopies), changeSet);
  }

  async replaceAllRecords(records) {
    this.applyChanges(createEmptyTables(), { upserts: records });
  }

  private applyChanges(tables, { upserts = {}, deletes = {} }) {
    if (this.writeError) throw this.writeError;
    for (const name of TABLE_NAMES) {
      for (const id of deletes[name] ?? []) tables[name].delete(id);
      for (const record of upserts[name] ?? []) {
        if (!record.id) throw new Error(`Record has no id: table=${name}`);
        tables[name].set(record.id, { ...record });
      }
    }
    this.tables = tables;
    this.settings = upserts.settings ?? this.settings;
  }

  private listRecords(tableName) {
    return [...this.tables[tableName].values()].map(record => ({ ...record }));
  }
}
