import { z } from 'zod';

import type { Batch, CalendarDate } from '@/types/records';

import type { Succession } from '../batch-dates';
import * as fields from './fields';
import {
  offsetsFormShape,
  resolveWindow,
  toOffsetsFormValues,
} from './offsets-form';
import {
  createIntegerText,
  createTrimmedText,
  toFieldText,
} from './typed-text';

export type BatchInput = Omit<
  Batch,
  'id' | 'seasonId' | 'status' | 'archived' | 'createdAt' | 'updatedAt'
>;

export const successionFormSchema: z.ZodType<
  Succession,
  Record<keyof Succession, string>
> = z.object({
  intervalDays: createIntegerText(fields.repeatEveryDaysSchema),
  count: createIntegerText(fields.successionCountSchema),
});

export const batchFormSchema = z
  .object({
    variety: createTrimmedText(fields.varietySchema),
    location: createTrimmedText(fields.locationSchema),
    seedSource: createTrimmedText(fields.seedSourceSchema),
    seedQuantity: createIntegerText(fields.seedQuantitySchema),
    sowDate: fields.calendarDateSchema.nullable(),
    ...offsetsFormShape,
    nextStep: createTrimmedText(fields.nextStepSchema),
    notes: createTrimmedText(fields.notesSchema),
    succession: successionFormSchema.nullable(),
  })
  .transform(resolveWindow);

export type BatchFormValues = z.input<typeof batchFormSchema>;
export type BatchFormResult = z.output<typeof batchFormSchema>;

/** Without `input`, the values of a blank form whose sow date is `today`. */
export function toBatchFormValues(
  input: BatchInput | null,
  today: CalendarDate
): BatchFormValues {
  return {
    variety: input?.variety ?? '',
    location: input?.location ?? '',
    seedSource: input?.seedSource ?? '',
    seedQuantity: toFieldText(input && input.seedQuantity),
    sowDate: input ? input.sowDate : today,
    ...toOffsetsFormValues(input),
    nextStep: input?.nextStep ?? '',
    notes: input?.notes ?? '',
    succession: null,
  };
}
