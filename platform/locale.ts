import { getCalendars, getLocales, Weekday } from 'expo-localization';

import type { LocaleSettings } from '@/types/platform';

export function readLocaleSettings(): LocaleSettings {
  const [{ languageTag }] = getLocales();
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return {
    languageTag,
    uses24HourClock: uses24hourClock,
    // The library counts from Sunday = 1.
    firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  };
}
