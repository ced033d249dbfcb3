import type { ReactElement } from 'react';

import { useFormatter } from '@/contexts/ServicesContext';
import {
  toInstant,
  toLocalDate,
  toLocalTime,
  moveToDate,
} from '@/domain/dates';
import { useDatePicker } from '@/hooks/useDatePicker';
import type { Instant } from '@/types/records';

import { FieldRow } from './FieldRow';
import { PickerField } from './PickerField';

interface DateTimeFieldsProps {
  dateLabel: string;
  value: Instant;
  errorMessage: string | undefined;
  onChange: (value: Instant) => void;
}

/** Two fields, because Android has no combined date and time picker. */
export function DateTimeFields({
  dateLabel,
  value,
  errorMessage,
  onChange,
}: DateTimeFieldsProps): ReactElement {
  const formatter = useFormatter();
  const { pickDate, pickTime } = useDatePicker();

  async function changeDate(): Promise<void> {
    const date = await pickDate(dateLabel, toLocalDate(value));
    if (date) onChange(moveToDate(value, date));
  }

  async function changeTime(): Promise<void> {
    const time = await pickTime('Time', toLocalTime(value));
    if (time) onChange(toInstant(toLocalDate(value), time));
  }

  return (
    <FieldRow>
      <PickerField
        label={dateLabel}
        icon="calendar-outline"
        text={formatter.formatRelativeDate(toLocalDate(value))}
        errorMessage={errorMessage}
        onPress={changeDate}
      />
      <PickerField
        label="Time"
        icon="time-outline"
        text={formatter.formatTime(value)}
        onPress={changeTime}
      />
    </FieldRow>
  );
}
