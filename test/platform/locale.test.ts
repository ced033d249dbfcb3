import { getCalendars, type Calendar } from 'expo-localization';

import { readLocaleSettings } from '@/platform/locale';

jest.mock('expo-localization', () => ({
  Weekday: { SUNDAY: 1, MONDAY: 2 },
  getLocales: () => [{ languageTag: 'de-CH' }, { languageTag: 'en-US' }],
  getCalendars: jest.fn(),
}));

function setCalendar(firstWeekday: number | null) {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ uses24hourClock: true, firstWeekday } as Calendar]);
}

it('reads the preferred language and the clock format', () => {
  setCalendar(2);

  expect(readLocaleSettings()).toMatchObject({
    languageTag: 'de-CH',
    uses24HourClock: true,
  });
});

it.each([
  [1, 0],
  [2, 1],
  [7, 6],
  [null, 1],
])("converts the library's weekday %s to %i", (weekday, expectedWeekday) => {
  setCalendar(weekday);

  expect(readLocaleSettings().firstWeekday).toBe(expectedWeekday);
});
