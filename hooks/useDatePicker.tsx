import { DatePickerSheet } from '@/components/modals/DatePickerSheet';
import { useOverlay } from '@/contexts/OverlayContext';
import { usePlatform, useToday } from '@/contexts/ServicesContext';
import { toInstant, toLocalDate, toLocalTime } from '@/domain/dates';
import type { DatePickerRequest } from '@/types/date-picker';
import type { CalendarDate, TimeOfDay } from '@/types/records';

/** Each function resolves with `null` when the user cancels. */
interface DatePickerControls {
  pickDate: (
    title: string,
    initialDate: CalendarDate
  ) => Promise<CalendarDate | null>;
  pickTime: (
    title: string,
    initialTime: TimeOfDay
  ) => Promise<TimeOfDay | null>;
}

export function useDatePicker(): DatePickerControls {
  const { datePicker } = usePlatform();
  const showOverlay = useOverlay();
  const today = useToday();

  function openPicker(
    title: string,
    request: DatePickerRequest
  ): Promise<Date | null> {
    if (datePicker.presentation === 'dialog')
      return datePicker.openDialog(request);
    return showOverlay<Date>(close => (
      <DatePickerSheet
        title={title}
        request={request}
        Picker={datePicker.Picker}
        onClose={close}
      />
    ));
  }

  return {
    async pickDate(title, initialDate) {
      const value = new Date(toInstant(initialDate, '12:00'));
      const result = await openPicker(title, { mode: 'date', value });
      return result && toLocalDate(result);
    },
    async pickTime(title, initialTime) {
      const value = new Date(toInstant(today, initialTime));
      const result = await openPicker(title, { mode: 'time', value });
      return result && toLocalTime(result);
    },
  };
}
