import type { z } from 'zod';

import type { Batch, Observation, Season, Task } from '@/types/records';

import { indexById } from '../collections';
import type { DateFormatter } from '../date-formatter';
import { instantSchema } from '../schemas/fields';
import {
  BACKUP_SCHEMA_VERSION,
  batchSchema,
  observationSchema,
  seasonSchema,
  settingsSchema,
  starterOffsetSchema,
  taskSchema,
} from '../schemas/records';
import { formatCount } from '../text';
import type { BackupData } from './format';
import {
  describeInvalidField,
  describeRecord,
  getField,
  LIST_LABELS,
  type ListName,
} from './record-descriptions';
import type { ValidationErrors } from './validation-errors';

export interface DataValidationOptions {
  errors: ValidationErrors;
  formatter: DateFormatter;
  hasPhotoEntry: (photoPath: string) => boolean;
  /** Awaited before each record, so that the caller can yield or cancel. */
  beforeRecord: () => Promise<void>;
}

/** Returns the end of a sentence about `record` for each rule that it breaks. */
type RuleCheck<Item> = (record: Item) => (string | false)[];

const MISSING_SEASON = 'belongs to a season that isn’t in this backup.';
const MISSING_BATCH = 'belongs to a batch that isn’t in this backup.';

function findVersionError(schemaVersion: unknown): string | null {
  if (schemaVersion === BACKUP_SCHEMA_VERSION) return null;
  return typeof schemaVersion === 'number' &&
    schemaVersion > BACKUP_SCHEMA_VERSION
    ? 'Update Sowbook to open this backup. It was made by a newer version.'
    : 'This file isn’t a Sowbook backup: it has no version that Sowbook knows.';
}

class DataValidator {
  /** Includes invalid records, so that their children are not reported too. */
  private readonly listNamesById = new Map<string, ListName>();

  constructor(
    private readonly json: unknown,
    private readonly options: DataValidationOptions
  ) {}

  /** Parents are parsed before the records that refer to them. */
  async parseData(): Promise<BackupData | null> {
    const exportedAt = this.parseExportTime();
    const seasons = await this.parseList('seasons', seasonSchema, season => [
      season.isActive &&
        season.archivedAt !== null &&
        'is both active and archived.',
    ]);
    this.checkActiveSeason(seasons);
    const batches = await this.parseList('batches', batchSchema, batch => [
      !this.hasRecord('seasons', batch.seasonId) && MISSING_SEASON,
    ]);
    const batchesById = indexById(batches);
    const observations = await this.parseList(
      'observations',
      observationSchema,
      item => this.checkObservation(item, batchesById.get(item.batchId))
    );
    const tasks = await this.parseList('tasks', taskSchema, task =>
      this.checkTask(task)
    );
    const starterOffsets = await this.parseList(
      'starterOffsets',
      starterOffsetSchema
    );
    const settings = this.parseValue(
      settingsSchema,
      getField(this.json, 'settings'),
      () => 'The settings section'
    );
    if (!exportedAt || !settings || !this.options.errors.isEmpty) return null;
    return {
      schemaVersion: BACKUP_SCHEMA_VERSION,
      exportedAt,
      seasons,
      batches,
      observations,
      tasks,
      starterOffsets,
      settings,
    };
  }

  private parseExportTime(): string | undefined {
    const result = instantSchema.safeParse(getField(this.json, 'exportedAt'));
    if (!result.success) {
      this.options.errors.add(
        () => `The backup ${describeInvalidField(this.json, 'exportedAt')}`
      );
    }
    return result.data;
  }

  /** Returns the records whose fields are valid. */
  private async parseList<Item>(
    listName: ListName,
    schema: z.ZodType<Item>,
    checkRules: RuleCheck<Item> = () => []
  ): Promise<Item[]> {
    const { errors, formatter, beforeRecord } = this.options;
    const values = getField(this.json, listName);
    if (!Array.isArray(values)) {
      errors.add(() => `The backup has no list of ${LIST_LABELS[listName]}.`);
      return [];
    }
    const records: Item[] = [];
    for (const [index, value] of values.entries()) {
      if (errors.isFull) break;
      await beforeRecord();
      const getSubject = (): string =>
        describeRecord(listName, value, index, formatter);
      if (!this.registerId(listName, getField(value, 'id'))) {
        errors.add(() => `${getSubject()} has the same ID as another record.`);
      }
      const record = this.parseValue(schema, value, getSubject);
      if (!record) continue;
      records.push(record);
      for (const violation of checkRules(record)) {
        if (violation) errors.add(() => `${getSubject()} ${violation}`);
      }
    }
    return records;
  }

  private parseValue<Item>(
    schema: z.ZodType<Item>,
    value: unknown,
    getSubject: () => string
  ): Item | null {
    const result = schema.safeParse(value);
    if (result.success) return result.data;
    const fieldNames = new Set(result.error.issues.map(item => item.path[0]));
    for (const fieldName of fieldNames) {
      this.options.errors.add(
        () => `${getSubject()} ${describeInvalidField(value, fieldName)}`
      );
    }
    return null;
  }

  /** Returns false when `id` is a duplicate. */
  private registerId(listName: ListName, id: unknown): boolean {
    if (typeof id !== 'string') return true;
    if (this.listNamesById.has(id)) return false;
    this.listNamesById.set(id, listName);
    return true;
  }

  private hasRecord(listName: ListName, id: string): boolean {
    return this.listNamesById.get(id) === listName;
  }

  private checkActiveSeason(validSeasons: readonly Season[]): void {
    const { errors } = this.options;
    const activeCount = validSeasons.filter(item => item.isActive).length;
    if (activeCount > 1) {
      errors.add(
        () => `The backup has ${activeCount} active seasons instead of one.`
      );
    }
    // After an earlier error, the active season may be among the invalid ones.
    if (activeCount === 0 && errors.isEmpty) {
      errors.add(() => 'The backup has no active season.');
    }
  }

  private checkObservation(
    { batchId, sproutedCount, photoPath }: Observation,
    batch: Batch | undefined
  ): (string | false)[] {
    return [
      !this.hasRecord('batches', batchId) && MISSING_BATCH,
      batch !== undefined &&
        sproutedCount > batch.seedQuantity &&
        `counts ${formatCount(sproutedCount, 'sprout')}, but “${batch.variety}” has only ${formatCount(batch.seedQuantity, 'seed')}.`,
      photoPath !== null &&
        !this.options.hasPhotoEntry(photoPath) &&
        'has a photo that isn’t in this backup.',
    ];
  }

  private checkTask({ seasonId, batchId }: Task): (string | false)[] {
    return [
      !this.hasRecord('seasons', seasonId) && MISSING_SEASON,
      batchId !== null && !this.hasRecord('batches', batchId) && MISSING_BATCH,
    ];
  }
}

/** Validates the parsed `data.json`. Returns `null` after adding to `options.errors`. */
export async function validateBackupData(
  json: unknown,
  options: DataValidationOptions
): Promise<BackupData | null> {
  const versionError = findVersionError(getField(json, 'schemaVersion'));
  if (versionError === null) {
    return new DataValidator(json, options).parseData();
  }
  options.errors.add(() => versionError);
  return null;
}
