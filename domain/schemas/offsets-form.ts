import { z } from 'zod';

import type { DayOffsets, StarterOffset } from '@/types/records';

import { hasWindow } from '../batch-dates';
import * as fields from './fields';
import { checkWindowOrder } from './records';
import {
  createOptionalNumberText,
  createTrimmedText,
  toFieldText,
} from './typed-text';

export type OffsetsFormValues = Record<keyof DayOffsets, string>;

export const offsetsFormShape = {
  germStartDays: createOptionalNumberText(fields.germinationDaysSchema),
  germEndDays: createOptionalNumberText(fields.germinationDaysSchema),
  transplantDays: createOptionalNumberText(fields.transplantDaysSchema),
};

/** A blank window becomes 0–0. A window with one blank end is an issue. */
export function resolveWindow<
  Values extends Record<keyof DayOffsets, number | null>,
>(values: Values, context: z.RefinementCtx): Values & DayOffsets {
  const { germStartDays, germEndDays } = values;
  const resolved = {
    ...values,
    germStartDays: germStartDays ?? 0,
    germEndDays: germEndDays ?? 0,
  };
  if ((germStartDays === null) === (germEndDays === null)) {
    checkWindowOrder(resolved, context);
  } else {
    context.addIssue({
      code: 'custom',
      path: [germStartDays === null ? 'germStartDays' : 'germEndDays'],
      message: 'Enter both days, or leave both blank.',
    });
  }
  return resolved;
}

export const offsetsFormSchema: z.ZodType<DayOffsets, OffsetsFormValues> = z
  .object(offsetsFormShape)
  .transform(resolveWindow);

export function toOffsetsFormValues(
  offsets: DayOffsets | null
): OffsetsFormValues {
  const window = offsets && hasWindow(offsets) ? offsets : null;
  return {
    germStartDays: toFieldText(window && window.germStartDays),
    germEndDays: toFieldText(window && window.germEndDays),
    transplantDays: toFieldText(offsets && offsets.transplantDays),
  };
}

export type StarterOffsetInput = Omit<StarterOffset, 'id'>;
export type StarterOffsetFormValues = OffsetsFormValues & { label: string };

export const starterOffsetFormSchema: z.ZodType<
  StarterOffsetInput,
  StarterOffsetFormValues
> = z
  .object({
    label: createTrimmedText(fields.starterOffsetLabelSchema),
    ...offsetsFormShape,
  })
  .transform(resolveWindow);
