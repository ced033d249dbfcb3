import { useState, type ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { DateTimeFields } from '@/components/forms/DateTimeFields';
import { FormField } from '@/components/forms/FormField';
import { FormTextField } from '@/components/forms/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useServices } from '@/contexts/ServicesContext';
import type { TaskFormValues } from '@/domain/schemas/task-form';
import { useAction } from '@/hooks/useAction';

import { ReminderBanner } from './ReminderBanner';

const REPEAT_OPTIONS = [
  { value: 'none', label: 'None', days: null },
  { value: 'daily', label: 'Daily', days: '1' },
  { value: 'interval', label: 'Every N days', days: '3' },
] as const;

type RepeatMode = (typeof REPEAT_OPTIONS)[number]['value'];

/** The due time, repeat and reminder of the enclosing task form. A completed task has only the first. */
export function TaskScheduleFields({
  isCompleted,
}: {
  isCompleted: boolean;
}): ReactElement {
  const { context, reminders } = useServices();
  const runAction = useAction();
  const { control, setValue } = useFormContext<TaskFormValues>();
  const {
    field: { value: dueAt, onChange: setDueAt },
    fieldState: dueAtState,
  } = useController({ control, name: 'dueAt' });
  const [repeatEveryDays, reminderOn] = useWatch({
    control,
    name: ['repeatEveryDays', 'reminderOn'],
  });
  // State of its own, so that typing "1" on the way to "14" does not switch to Daily.
  const [repeatMode, setRepeatMode] = useState<RepeatMode>(
    REPEAT_OPTIONS.find(option => option.days === repeatEveryDays)?.value ??
      'interval'
  );

  function changeRepeatMode(mode: RepeatMode): void {
    if (mode === repeatMode) return;
    setRepeatMode(mode);
    const days =
      REPEAT_OPTIONS.find(option => option.value === mode)?.days ?? null;
    setValue('repeatEveryDays', days, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  async function changeReminder(isOn: boolean): Promise<void> {
    // The prompt comes first, so that the warning does not show behind it.
    try {
      if (isOn) await reminders.requestPermission();
    } finally {
      setValue('reminderOn', isOn, { shouldDirty: true });
    }
  }

  function describeReminder(): string {
    if (reminderOn && dueAt <= context.getNow())
      return 'This time has passed, so pick a later one to be reminded.';
    return repeatMode === 'none'
      ? 'A notification at the due time.'
      : 'The next reminder is set when you complete this task.';
  }

  const dueFields = (
    <DateTimeFields
      dateLabel="Due date"
      value={dueAt}
      errorMessage={dueAtState.error?.message}
      onChange={setDueAt}
    />
  );
  if (isCompleted) return dueFields;
  return (
    <>
      {dueFields}
      <FormField label="Repeat">
        <SegmentedControl
          label="Repeat"
          options={REPEAT_OPTIONS}
          value={repeatMode}
          onChange={changeRepeatMode}
        />
      </FormField>
      {repeatMode === 'interval' && (
        <FormTextField
          name="repeatEveryDays"
          label="Repeat every"
          unit="days"
          keyboardType="number-pad"
        />
      )}
      <SwitchRow
        label="Reminder"
        detail={describeReminder()}
        value={reminderOn}
        onChange={isOn => runAction(() => changeReminder(isOn))}
      />
      <ReminderBanner tasks={[{ reminderOn }]} />
    </>
  );
}
