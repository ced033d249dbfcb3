import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDatePicker } from '@/platform/date-picker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    default: (props: object) => <View testID="picker" {...props} />,
    DateTimePickerAndroid: { open: jest.fn() },
  };
});

const VALUE = new Date(2027, 2, 9, 8, 0);
const SELECTED_VALUE = new Date(2027, 2, 12, 8, 0);
const EVENT = {
  nativeEvent: { timestamp: SELECTED_VALUE.getTime(), utcOffset: 0 },
};

const datePicker = createDatePicker({
  languageTag: 'en-GB',
  uses24HourClock: true,
  firstWeekday: 1,
});

it('is a dialog on Android and inline on iOS', () => {
  expect(datePicker.presentation).toBe(
    Platform.OS === 'android' ? 'dialog' : 'inline'
  );
});

if (datePicker.presentation === 'dialog') {
  const openDialog = (mode: 'date' | 'time') => {
    const result = datePicker.openDialog({ mode, value: VALUE });
    const [options] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
    return { result, options };
  };

  it("opens at the value with the phone's clock format", () => {
    expect(openDialog('time').options).toMatchObject({
      mode: 'time',
      value: VALUE,
      is24Hour: true,
    });
  });

  it('resolves with the selected value', async () => {
    const { result, options } = openDialog('date');

    options.onValueChange?.(EVENT, SELECTED_VALUE);

    expect(await result).toEqual(SELECTED_VALUE);
  });

  it('resolves with null when the user cancels', async () => {
    const { result, options } = openDialog('date');

    options.onDismiss?.();

    expect(await result).toBeNull();
  });

  it('rejects when the dialog cannot open', async () => {
    const { result, options } = openDialog('date');

    options.onError?.(new Error('No activity'));

    await expect(result).rejects.toThrow('No activity');
  });
} else {
  const renderPicker = (mode: 'date' | 'time', onChange = jest.fn()) =>
    render(
      <datePicker.Picker
        mode={mode}
        value={VALUE}
        colorScheme="dark"
        accentColor="#7DBCEC"
        onChange={onChange}
      />
    );

  it.each([
    ['date', 'inline'],
    ['time', 'spinner'],
  ] as const)(
    "shows the %s picker as %s in the app's theme",
    (mode, display) => {
      renderPicker(mode);

      expect(screen.getByTestId('picker').props).toMatchObject({
        mode,
        display,
        value: VALUE,
        themeVariant: 'dark',
        accentColor: '#7DBCEC',
      });
    }
  );

  it('passes the selected value to onChange', () => {
    const onChange = jest.fn();
    renderPicker('date', onChange);

    fireEvent(
      screen.getByTestId('picker'),
      'valueChange',
      EVENT,
      SELECTED_VALUE
    );

    expect(onChange.mock.calls).toEqual([[SELECTED_VALUE]]);
  });
}
