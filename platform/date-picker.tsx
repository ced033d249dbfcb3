import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import type {
  DatePicker,
  DatePickerRequest,
  InlineDatePickerProps,
} from '@/types/date-picker';
import type { LocaleSettings } from '@/types/platform';

function openAndroidDialog(
  { mode, value }: DatePickerRequest,
  { uses24HourClock }: LocaleSettings
): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      ...(uses24HourClock !== null && { is24Hour: uses24HourClock }),
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

function IosPicker({
  mode,
  value,
  colorScheme,
  accentColor,
  onChange,
}: InlineDatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      display={mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export function createDatePicker(locale: LocaleSettings): DatePicker {
  return Platform.OS === 'android'
    ? {
        presentation: 'dialog',
        openDialog: request => openAndroidDialog(request, locale),
      }
    : { presentation: 'inline', Picker: IosPicker };
}
