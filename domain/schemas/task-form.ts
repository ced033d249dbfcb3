import { z } from 'zod';

import type { Task } from '@/types/records';

import * as fields from './fields';
import { taskTypeSchema } from './records';
import { createIntegerText, createTrimmedText } from './typed-text';

export type TaskInput = Pick<
  Task,
  'title' | 'type' | 'batchId' | 'dueAt' | 'repeatEveryDays' | 'reminderOn'
>;

export const taskFormSchema = z.object({
  title: createTrimmedText(fields.taskTitleSchema),
  type: taskTypeSchema,
  batchId: z.string().nullable(),
  dueAt: fields.instantSchema,
  repeatEveryDays: createIntegerText(fields.repeatEveryDaysSchema).nullable(),
  reminderOn: z.boolean(),
}) satisfies z.ZodType<TaskInput>;

export type TaskFormValues = z.input<typeof taskFormSchema>;

export function toTaskFormValues(input: TaskInput): TaskFormValues {
  const { title, type, batchId, dueAt, repeatEveryDays, reminderOn } = input;
  return {
    title,
    type,
    batchId,
    dueAt,
    repeatEveryDays: repeatEveryDays === null ? null : String(repeatEveryDays),
    reminderOn,
  };
}
