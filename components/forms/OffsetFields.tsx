import type { ReactElement } from 'react';

import { FieldRow } from './FieldRow';
import { FormTextField } from './FormTextField';

/** The day offsets of the enclosing batch or starter offset form. */
export function OffsetFields(): ReactElement {
  return (
    <>
      <FieldRow>
        <FormTextField
          name="germStartDays"
          label="Sprouts from"
          unit="days"
          keyboardType="number-pad"
        />
        <FormTextField
          name="germEndDays"
          label="Sprouts until"
          unit="days"
          keyboardType="number-pad"
        />
      </FieldRow>
      <FormTextField
        name="transplantDays"
        label="Transplant after"
        unit="days"
        hint="Days count from sowing. All three are optional."
        keyboardType="number-pad"
      />
    </>
  );
}
