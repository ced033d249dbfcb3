import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { FieldRow } from '@/components/forms/FieldRow';
import { FormTextField } from '@/components/forms/FormTextField';
import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useFormatter, useToday } from '@/contexts/ServicesContext';
import { listSuccessionDates } from '@/domain/batch-dates';
import {
  successionFormSchema,
  type BatchFormValues,
} from '@/domain/schemas/batch-form';

const INITIAL_SUCCESSION = { intervalDays: '14', count: '4' };

export function SuccessionFields(): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const { control, setValue } = useFormContext<BatchFormValues>();
  const [sowDate, successionValues] = useWatch({
    control,
    name: ['sowDate', 'succession'],
  });
  const succession = successionFormSchema.safeParse(successionValues).data;

  return (
    <>
      <SwitchRow
        label="Repeat this sowing"
        detail="Plan a batch every few days"
        value={successionValues !== null}
        onChange={isOn =>
          setValue('succession', isOn ? INITIAL_SUCCESSION : null, {
            shouldDirty: true,
          })
        }
      />
      {successionValues && (
        <FieldRow>
          <FormTextField
            name="succession.intervalDays"
            label="Sow every"
            unit="days"
            keyboardType="number-pad"
          />
          <FormTextField
            name="succession.count"
            label="In total"
            unit="times"
            keyboardType="number-pad"
          />
        </FieldRow>
      )}
      {succession && (
        <>
          <Row canWrap>
            {listSuccessionDates(sowDate ?? today, succession).map(date => (
              <Pill
                key={date}
                label={formatter.formatShortDate(date)}
                tone="primary"
              />
            ))}
          </Row>
          <AppText variant="caption" color="textSecondary">
            Each future sowing becomes a planned batch with a Sow task on its
            date.
          </AppText>
        </>
      )}
    </>
  );
}
