import { useFormContext } from 'react-hook-form';

import {
  toOffsetsFormValues,
  type OffsetsFormValues,
} from '@/domain/schemas/offsets-form';
import type { DayOffsets } from '@/types/records';

const OFFSET_FIELDS = [
  'germStartDays',
  'germEndDays',
  'transplantDays',
] as const;

/** Returns the function that copies `offsets` into the enclosing form. */
export function useApplyOffsets(): (offsets: DayOffsets) => void {
  const { setValue, clearErrors } = useFormContext<OffsetsFormValues>();
  return offsets => {
    const values = toOffsetsFormValues(offsets);
    for (const name of OFFSET_FIELDS)
      setValue(name, values[name], { shouldDirty: true });
    clearErrors(OFFSET_FIELDS);
  };
}
