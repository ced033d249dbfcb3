import {
  calculateBatchDates,
  calculateSowDate,
  isInWindow,
  listSuccessionDates,
} from '@/domain/batch-dates';
import { DateFormatter } from '@/domain/date-formatter';
import { addLocalDays, toInstant, toLocalDate } from '@/domain/dates';
import { calculateFirstDueAtFrom } from '@/domain/repeats';

import { FakeClock } from '../fakes/fake-clock';
import { buildBatch } from '../support/builders';
import { setTimeZone } from '../support/time-zone';

describe('calculateBatchDates', () => {
  it.each(['America/Los_Angeles', 'UTC', 'Pacific/Kiritimati'])(
    'gives the same dates in %s',
    timeZone => {
      setTimeZone(timeZone);

      expect(calculateBatchDates(buildBatch())).toEqual({
        window: { startDate: '2027-03-06', endDate: '2027-03-11' },
        transplantDate: '2027-04-12',
      });
    }
  );

  it('gives no dates without a sowDate', () => {
    expect(calculateBatchDates(buildBatch({ sowDate: null }))).toEqual({
      window: null,
      transplantDate: null,
    });
  });

  it('treats a 0–0 window as no window', () => {
    expect(
      calculateBatchDates(buildBatch({ germStartDays: 0, germEndDays: 0 }))
        .window
    ).toBeNull();
  });
});

it('includes both ends in the window', () => {
  expect([4, 5, 10, 11].map(day => isInWindow(buildBatch(), day))).toEqual([
    false,
    true,
    true,
    false,
  ]);
});

it('calculates the sow date from the transplant date, across a leap day', () => {
  expect(calculateSowDate('2028-04-11', 42)).toBe('2028-02-29');
});

it('lists succession dates from the first sowing', () => {
  expect(
    listSuccessionDates('2027-03-20', { intervalDays: 14, count: 3 })
  ).toEqual(['2027-03-20', '2027-04-03', '2027-04-17']);
});

it('converts an instant to the local date', () => {
  setTimeZone('Pacific/Kiritimati');

  expect(toLocalDate('2027-03-09T11:00:00.000Z')).toBe('2027-03-10');
});

describe('addLocalDays', () => {
  it('keeps 09:00 across the Europe/Berlin clock change', () => {
    setTimeZone('Europe/Berlin');

    expect(addLocalDays(toInstant('2027-03-26', '09:00'), 3)).toBe(
      new Date('2027-03-29T09:00+02:00').toISOString()
    );
  });

  it('keeps 09:00 across the Pacific/Auckland clock change', () => {
    setTimeZone('Pacific/Auckland');

    expect(addLocalDays(toInstant('2027-09-25', '09:00'), 1)).toBe(
      new Date('2027-09-26T09:00+13:00').toISOString()
    );
  });
});

it.each([
  ['2027-03-07', '2027-03-07T09:00:00.000Z'],
  ['2027-03-08', '2027-03-10T09:00:00.000Z'],
])('finds the first 3-day occurrence on or after %s', (date, expectedDueAt) => {
  expect(calculateFirstDueAtFrom('2027-03-01T09:00:00.000Z', 3, date)).toBe(
    expectedDueAt
  );
});

describe('DateFormatter', () => {
  const createFormatter = (languageTag, uses24HourClock = null) =>
    new DateFormatter(
      { languageTag, uses24HourClock, firstWeekday: 1 },
      new FakeClock('2027-03-09T08:00')
    );

  it.each([
    ['en-GB', '2027-03-06', '2027-03-11', '6–11 Mar'],
    ['en-US', '2027-03-06', '2027-03-11', 'Mar 6–11'],
    ['ja-JP', '2027-03-01', '2027-03-03', '3月1日 – 3月3日'],
    ['en-GB', '2027-02-28', '2027-03-04', '28 Feb – 4 Mar'],
    ['en-GB', '2026-01-08', '2026-10-30', '8 Jan – 30 Oct 2026'],
    ['en-GB', '2026-12-28', '2027-01-04', '28 Dec 2026 – 4 Jan 2027'],
  ])(
    'formats a range in %s from %s to %s',
    (languageTag, startDate, endDate, expectedText) => {
      expect(
        createFormatter(languageTag).formatDateRange(startDate, endDate)
      ).toBe(expectedText);
    }
  );

  it.each([
    ['en-US', true, /^18:05$/],
    ['en-US', null, /^6:05\sPM$/],
    ['en-GB', false, /^6:05\spm$/],
  ])(
    'formats a time in %s with uses24HourClock=%s',
    (languageTag, uses24HourClock, expectedPattern) => {
      expect(
        createFormatter(languageTag, uses24HourClock).formatTimeOfDay('18:05')
      ).toMatch(expectedPattern);
    }
  );
});
