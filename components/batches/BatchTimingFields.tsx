import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { OffsetFields } from '@/components/forms/OffsetFields';
import { PickerField } from '@/components/forms/PickerField';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter, useToday } from '@/contexts/ServicesContext';
import { calculateBatchDates, calculateSowDate } from '@/domain/batch-dates';
import { addDays, countDaysBetween } from '@/domain/dates';
import type { BatchFormValues } from '@/domain/schemas/batch-form';
import {
  offsetsFormSchema,
  offsetsFormShape,
} from '@/domain/schemas/offsets-form';
import { useDatePicker } from '@/hooks/useDatePicker';
import type { CalendarDate } from '@/types/records';

import { StarterOffsetButton } from './StarterOffsetButton';

interface BatchTimingFieldsProps {
  /** For a batch that is already sown, a new transplant date changes the days and not the sow date. */
  isSown: boolean;
}

/** The sow date, the offsets and a live preview of the dates that they give. */
export function BatchTimingFields({
  isSown,
}: BatchTimingFieldsProps): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const { pickDate } = useDatePicker();
  const { control, setError, setValue } = useFormContext<BatchFormValues>();
  const {
    field: { value: sowDate, onChange: setSowDate },
    fieldState,
  } = useController({ control, name: 'sowDate' });
  const [germStartDays, germEndDays, transplantText] = useWatch({
    control,
    name: ['germStartDays', 'germEndDays', 'transplantDays'],
  });

  // Parsed apart, so that a half-typed window does not hide the transplant date.
  const windowOffsets = offsetsFormSchema.safeParse({
    germStartDays,
    germEndDays,
    transplantDays: '',
  }).data;
  const transplantDays =
    offsetsFormShape.transplantDays.safeParse(transplantText).data ?? null;
  const { window, transplantDate } = calculateBatchDates({
    germStartDays: 0,
    germEndDays: 0,
    ...windowOffsets,
    transplantDays,
    sowDate,
  });
  const missingText = sowDate === null ? 'Needs a sow date' : 'Not set';

  async function changeSowDate(): Promise<void> {
    const date = await pickDate('Sow date', sowDate ?? today);
    if (date) setSowDate(date);
  }

  async function moveTransplantDate(startDate: CalendarDate): Promise<void> {
    const date = await pickDate('Transplant date', transplantDate ?? today);
    if (date)
      setValue('transplantDays', String(countDaysBetween(startDate, date)), {
        shouldDirty: true,
        shouldValidate: true,
      });
  }

  async function deriveSowDate(): Promise<void> {
    if (transplantDays === null) {
      setError(
        'transplantDays',
        { message: 'Enter the days to transplant first.' },
        { shouldFocus: true }
      );
      return;
    }
    const date = await pickDate(
      'Transplant date',
      transplantDate ?? addDays(today, transplantDays)
    );
    if (date) setSowDate(calculateSowDate(date, transplantDays));
  }

  return (
    <>
      <PickerField
        label="Sow date"
        icon="calendar-outline"
        text={
          sowDate === null ? 'Not sown yet' : formatter.formatFullDate(sowDate)
        }
        isEmpty={sowDate === null}
        errorMessage={fieldState.error?.message}
        clearAction={{
          label: 'Clear sow date',
          onPress: () => setSowDate(null),
        }}
        onPress={changeSowDate}
      />
      <StarterOffsetButton />
      <OffsetFields />
      <RowGroup>
        <ListRow
          leading={<IconDisc icon="leaf" tone="germination" />}
          title={
            window
              ? formatter.formatDateRange(window.startDate, window.endDate)
              : missingText
          }
          detail="Germination window"
        />
        <ListRow
          leading={<IconDisc icon="flag" tone="success" />}
          title={
            transplantDate
              ? formatter.formatShortDate(transplantDate)
              : missingText
          }
          detail="Transplant date"
          accessory={
            <Button
              variant="secondary"
              isSmall
              {...(isSown && sowDate
                ? {
                    label: 'Change date',
                    onPress: () => moveTransplantDate(sowDate),
                  }
                : { label: 'Plan backwards', onPress: deriveSowDate })}
            />
          }
        />
      </RowGroup>
    </>
  );
}
