import { z } from 'zod';

import type {
  Batch,
  DayOffsets,
  Observation,
  Season,
  Settings,
  StarterOffset,
  Task,
} from '@/types/records';

import * as fields from './fields';

export const BACKUP_SCHEMA_VERSION = 1;

/** Adds an issue to `germEndDays` when the window ends before it starts. */
export function checkWindowOrder(
  offsets: DayOffsets,
  context: z.RefinementCtx
): void {
  if (offsets.germEndDays >= offsets.germStartDays) return;
  context.addIssue({
    code: 'custom',
    path: ['germEndDays'],
    message: `The window can’t end before day ${offsets.germStartDays}.`,
  });
}

const dayOffsetsShape = {
  germStartDays: fields.germinationDaysSchema,
  germEndDays: fields.germinationDaysSchema,
  transplantDays: fields.transplantDaysSchema.nullable(),
};

export const seasonSchema = z.object({
  id: fields.idSchema,
  name: fields.seasonNameSchema,
  startedAt: fields.calendarDateSchema,
  archivedAt: fields.calendarDateSchema.nullable(),
  isActive: z.boolean(),
}) satisfies z.ZodType<Season>;

export const batchSchema = z
  .object({
    id: fields.idSchema,
    seasonId: fields.idSchema,
    variety: fields.varietySchema,
    location: fields.locationSchema,
    seedSource: fields.seedSourceSchema.default(''),
    seedQuantity: fields.seedQuantitySchema,
    sowDate: fields.calendarDateSchema.nullable(),
    ...dayOffsetsShape,
    nextStep: fields.nextStepSchema,
    notes: fields.notesSchema,
    status: z.enum(['planned', 'sown', 'germinating', 'ready', 'done']),
    archived: z.boolean(),
    createdAt: fields.instantSchema,
    updatedAt: fields.instantSchema,
  })
  .superRefine(checkWindowOrder) satisfies z.ZodType<Batch>;

export const observationSchema = z.object({
  id: fields.idSchema,
  batchId: fields.idSchema,
  observedAt: fields.instantSchema,
  sproutedCount: fields.sproutedCountSchema,
  heightMm: fields.heightMmSchema.nullable(),
  notes: fields.notesSchema,
  photoPath: z.string().min(1).nullable(),
  createdAt: fields.instantSchema,
}) satisfies z.ZodType<Observation>;

export const taskTypeSchema = z.enum(['care', 'observation']);

export const taskSchema = z.object({
  id: fields.idSchema,
  batchId: fields.idSchema.nullable(),
  seasonId: fields.idSchema,
  title: fields.taskTitleSchema,
  type: taskTypeSchema,
  dueAt: fields.instantSchema,
  repeatEveryDays: fields.repeatEveryDaysSchema.nullable(),
  reminderOn: z.boolean(),
  notificationId: z.string().nullable(),
  completedAt: fields.instantSchema.nullable(),
}) satisfies z.ZodType<Task>;

export const starterOffsetSchema = z
  .object({
    id: fields.idSchema,
    label: fields.starterOffsetLabelSchema,
    ...dayOffsetsShape,
  })
  .superRefine(checkWindowOrder) satisfies z.ZodType<StarterOffset>;

export const settingsSchema = z.object({
  reminderDefaultTime: fields.timeOfDaySchema,
  backupSchemaVersion: z.int().min(1),
}) satisfies z.ZodType<Settings>;
