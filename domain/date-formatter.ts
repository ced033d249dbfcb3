import { DateTime } from 'luxon';

import type { Clock, LocaleSettings } from '@/types/platform';
import type { CalendarDate, Instant, TimeOfDay } from '@/types/records';

import {
  countDaysBetween,
  getYear,
  parseCalendarDate,
  toLocalDate,
  toLocalTime,
} from './dates';
import { capitalizeText, formatDayDistance } from './text';

const SHORT_DATE = { day: 'numeric', month: 'short' } as const;

/** Formats for the phone's locale. A date shows its year only outside the current year. */
export class DateFormatter {
  constructor(
    private readonly locale: LocaleSettings,
    private readonly clock: Clock
  ) {}

  /** "1 Mar". */
  formatShortDate(date: CalendarDate): string {
    return this.formatWithYear(date, SHORT_DATE);
  }

  /** "1 March". */
  formatLongDate(date: CalendarDate): string {
    return this.formatWithYear(date, { day: 'numeric', month: 'long' });
  }

  /** "Monday 1 March". */
  formatFullDate(date: CalendarDate): string {
    return this.formatWithYear(date, {
      weekday: 'long',
      day: 'numeric',
      month: 'long',
    });
  }

  /** "Today", "Tomorrow", "Yesterday", otherwise the short date. */
  formatRelativeDate(date: CalendarDate): string {
    const days = countDaysBetween(this.getToday(), date);
    return Math.abs(days) <= 1
      ? capitalizeText(formatDayDistance(days))
      : this.formatShortDate(date);
  }

  /** "6–11 Mar", or "28 Feb – 4 Mar" across months. */
  formatDateRange(startDate: CalendarDate, endDate: CalendarDate): string {
    if (getYear(startDate) !== getYear(endDate)) {
      return [startDate, endDate]
        .map(date =>
          this.format(parseCalendarDate(date), {
            ...SHORT_DATE,
            year: 'numeric',
          })
        )
        .join(' – ');
    }
    const endText = this.formatShortDate(endDate);
    if (startDate === endDate) return endText;
    if (startDate.slice(0, 7) === endDate.slice(0, 7)) {
      // Hermes has no formatRange, so the day number in `endText` is widened.
      const [startDay, endDay] = [startDate, endDate].map(date =>
        Number(date.slice(8))
      );
      const parts = endText.split(new RegExp(`\\b${endDay}\\b`));
      if (parts.length === 2) return parts.join(`${startDay}–${endDay}`);
    }
    const startText = this.format(parseCalendarDate(startDate), SHORT_DATE);
    return `${startText} – ${endText}`;
  }

  /** "March 2027". */
  formatMonthYear(date: CalendarDate): string {
    return this.format(parseCalendarDate(date), {
      month: 'long',
      year: 'numeric',
    });
  }

  /** "Mar". */
  formatMonth(date: CalendarDate): string {
    return this.format(parseCalendarDate(date), { month: 'short' });
  }

  /** "Mon", or "M" when narrow. */
  formatWeekday(date: CalendarDate, width: 'short' | 'narrow'): string {
    return this.format(parseCalendarDate(date), { weekday: width });
  }

  /** "09:00" or "9:00 AM". */
  formatTimeOfDay(time: TimeOfDay): string {
    const { uses24HourClock } = this.locale;
    const dateTime = DateTime.fromISO(`2000-01-01T${time}`, { zone: 'utc' });
    if (uses24HourClock) return dateTime.toFormat('HH:mm');
    return this.format(dateTime, {
      ...DateTime.TIME_SIMPLE,
      ...(uses24HourClock === false && { hourCycle: 'h12' }),
    });
  }

  formatTime(instant: Instant): string {
    return this.formatTimeOfDay(toLocalTime(instant));
  }

  /** "Today, 08:10". */
  formatDateTime(instant: Instant): string {
    return `${this.formatRelativeDate(toLocalDate(instant))}, ${this.formatTime(instant)}`;
  }

  private getToday(): CalendarDate {
    return toLocalDate(this.clock.getCurrentTime());
  }

  private formatWithYear(
    date: CalendarDate,
    options: Intl.DateTimeFormatOptions
  ): string {
    const isCurrentYear = getYear(date) === getYear(this.getToday());
    return this.format(
      parseCalendarDate(date),
      isCurrentYear ? options : { ...options, year: 'numeric' }
    );
  }

  /** Always Gregorian, like the calendar grid and the stored dates. */
  private format(
    dateTime: DateTime,
    options: Intl.DateTimeFormatOptions
  ): string {
    return dateTime.toLocaleString(
      { ...options, calendar: 'gregory' },
      {
        locale: this.locale.languageTag,
      }
    );
  }
}
