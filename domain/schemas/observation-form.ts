import { z } from 'zod';

import type { Observation } from '@/types/records';

import { formatCount } from '../text';
import * as fields from './fields';
import {
  createIntegerText,
  createOptionalNumberText,
  createTrimmedText,
  parseDecimalText,
  toFieldText,
} from './typed-text';

/** `photoPath` is the stored photo, or a newly picked one in `imports`. */
export type ObservationInput = Pick<
  Observation,
  'observedAt' | 'sproutedCount' | 'heightMm' | 'notes' | 'photoPath'
>;

const formValuesSchema = z.object({
  observedAt: z.string(),
  sproutedCount: z.string(),
  heightMm: z.string(),
  notes: z.string(),
  photoPath: z.string().nullable(),
});

export type ObservationFormValues = z.infer<typeof formValuesSchema>;

/** The unvalidated form, persisted while the camera or the library is open. */
export const observationDraftSchema = z.object({
  batchId: z.string(),
  observationId: z.string().nullable(),
  values: formValuesSchema,
});

export type ObservationDraft = z.infer<typeof observationDraftSchema>;

export function describeCountLimit(seedQuantity: number): string {
  return `You sowed ${formatCount(seedQuantity, 'seed')}, so the count can’t be higher.`;
}

export function createCountTextSchema(
  seedQuantity: number
): z.ZodType<number, string> {
  return createIntegerText(
    z
      .number({ error: 'Enter the sprouts as a whole number.' })
      .max(seedQuantity, describeCountLimit(seedQuantity))
  );
}

export function createObservationFormSchema(
  seedQuantity: number
): z.ZodType<ObservationInput, ObservationFormValues> {
  return z.object({
    observedAt: fields.instantSchema,
    sproutedCount: createCountTextSchema(seedQuantity),
    heightMm: createOptionalNumberText(fields.heightMmSchema, parseDecimalText),
    notes: createTrimmedText(fields.notesSchema),
    photoPath: z.string().nullable(),
  });
}

export function toObservationFormValues(
  input: ObservationInput
): ObservationFormValues {
  return {
    observedAt: input.observedAt,
    sproutedCount: toFieldText(input.sproutedCount),
    heightMm: toFieldText(input.heightMm),
    notes: input.notes,
    photoPath: input.photoPath,
  };
}
