import type { ComponentType } from 'react';

export interface DatePickerRequest {
  mode: 'date' | 'time';
  /** Only the local date or the local time is used, according to `mode`. */
  value: Date;
}

export interface InlineDatePickerProps extends DatePickerRequest {
  colorScheme: 'light' | 'dark';
  accentColor: string;
  onChange: (value: Date) => void;
}

/** Android opens a dialog of its own; on iOS the app hosts the picker in a sheet. */
export type DatePicker =
  | {
      presentation: 'dialog';
      /** `null` when the user cancels. */
      openDialog(request: DatePickerRequest): Promise<Date | null>;
    }
  | { presentation: 'inline'; Picker: ComponentType<InlineDatePickerProps> };
