import type {
  Batch,
  Instant,
  Observation,
  RecordCounts,
  RecordLists,
  RecordSet,
  Season,
  Settings,
  StarterOffset,
  Task,
} from './records';

/** In every filter, conditions combine with AND and an empty list matches nothing. */
export interface BatchFilter {
  ids?: readonly string[];
  seasonIds?: readonly string[];
}

export interface ObservationFilter {
  ids?: readonly string[];
  batchIds?: readonly string[];
  hasSprouts?: true;
  hasPhoto?: true;
  /** Inclusive. */
  observedUntil?: Instant;
}

export interface TaskFilter {
  ids?: readonly string[];
  seasonIds?: readonly string[];
  batchIds?: readonly string[];
  isOpen?: true;
  hasReminder?: true;
  hasNotificationId?: true;
  excludeArchivedBatches?: true;
  /** Inclusive. */
  dueFrom?: Instant;
  /** Exclusive. */
  dueBefore?: Instant;
  limit?: number;
}

/** Deletes run before upserts, and upserts run in list order. */
export interface ChangeSet {
  upserts?: Partial<RecordSet>;
  deletes?: Partial<Record<keyof RecordLists, readonly string[]>>;
}

/**
 * Storage without product rules. Deletes never cascade: a change set lists the
 * child records too. Writes reject with `StorageFullError` on a full disk.
 */
export interface Repository {
  /** In insertion order. */
  findSeasons(): Promise<Season[]>;
  /** Ordered by `createdAt`, then `id`. */
  findBatches(filter?: BatchFilter): Promise<Batch[]>;
  /** Ordered by `observedAt`, then `createdAt`, then `id`. */
  findObservations(filter?: ObservationFilter): Promise<Observation[]>;
  /** For each batch, only the first or last result of `findObservations`. */
  findObservationPerBatch(
    position: 'first' | 'last',
    filter: ObservationFilter & { batchIds: readonly string[] }
  ): Promise<Observation[]>;
  /** Ordered by `dueAt`, then `id`. */
  findTasks(filter?: TaskFilter): Promise<Task[]>;
  /** In insertion order. */
  findStarterOffsets(): Promise<StarterOffset[]>;
  /** `null` only in a new database. */
  findSettings(): Promise<Settings | null>;
  findPhotoPaths(): Promise<string[]>;
  hasBatches(): Promise<boolean>;
  countRecords(): Promise<RecordCounts>;
  /** Applies the whole change set or none of it. */
  commitChanges(changeSet: ChangeSet): Promise<void>;
  /** Replaces every record in one transaction. */
  replaceAllRecords(records: RecordSet): Promise<void>;
}
