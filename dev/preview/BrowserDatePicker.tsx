import type { ReactElement } from 'react';

import { toLocalDate, toLocalTime } from '@/domain/dates';
import type { InlineDatePickerProps } from '@/types/date-picker';

export function BrowserDatePicker({
  mode,
  value,
  colorScheme,
  onChange,
}: InlineDatePickerProps): ReactElement {
  const date = toLocalDate(value);
  const time = toLocalTime(value);
  return (
    <input
      type={mode}
      aria-label={`Picked ${mode}`}
      defaultValue={mode === 'date' ? date : time}
      onChange={({ target: { value: text } }) => {
        if (text)
          onChange(
            new Date(mode === 'date' ? `${text}T${time}` : `${date}T${text}`)
          );
      }}
      style={{ colorScheme, margin: 24, padding: 12, fontSize: 20 }}
    />
  );
}
