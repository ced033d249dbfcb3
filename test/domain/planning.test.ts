import { summarizeBatch } from '@/domain/batch-summary';
import {
  describeNextStep,
  describeSowing,
  describeWindowComparison,
} from '@/domain/batch-text';
import { buildCalendarMonth } from '@/domain/calendar';
import { DateFormatter } from '@/domain/date-formatter';
import { groupBatchesByLocation } from '@/domain/location-groups';
import { calculateMonthAxis } from '@/domain/month-axis';
import { groupByDueDate } from '@/domain/task-list';

import { FakeClock } from '../fakes/fake-clock';
import { buildBatch, buildSeason, buildTask } from '../support/builders';

const createItem = (date, overrides) => ({
  task: buildTask({ dueAt: `${date}T09:00:00.000Z`, ...overrides }),
  batch: null,
});
const createSummary = (fields, today = '2027-03-09') =>
  summarizeBatch(buildBatch(fields), buildSeason(), [], today);

describe('buildCalendarMonth', () => {
  function listDays(
    kind,
    { monthStart = '2027-03-01', items = [], batches = [] }
  ) {
    return buildCalendarMonth(monthStart, '2027-03-09', items, batches)
      .filter(day => day.entries.some(entry => entry.kind === kind))
      .map(day => Number(day.date.slice(8)));
  }

  it('marks every day of a germination window', () => {
    expect(listDays('window', { batches: [buildBatch()] })).toEqual([
      6, 7, 8, 9, 10, 11,
    ]);
  });

  it('marks the sow date', () => {
    expect(
      listDays('sowing', { batches: [buildBatch({ sowDate: '2027-03-20' })] })
    ).toEqual([20]);
  });

  it('marks a transplant date in a later month', () => {
    expect(
      listDays('transplant', {
        monthStart: '2027-04-01',
        batches: [buildBatch()],
      })
    ).toEqual([12]);
  });

  it('projects repeats after the open task', () => {
    expect(
      listDays('repeat', {
        items: [createItem('2027-03-10', { repeatEveryDays: 7 })],
      })
    ).toEqual([17, 24, 31]);
  });

  it('projects no repeats before today for an overdue task', () => {
    expect(
      listDays('repeat', {
        items: [createItem('2027-02-20', { repeatEveryDays: 10 })],
      })
    ).toEqual([12, 22]);
  });

  it('projects no repeats for a completed task', () => {
    const items = [
      createItem('2027-03-10', {
        repeatEveryDays: 7,
        completedAt: '2027-03-09T08:00:00.000Z',
      }),
    ];

    expect(listDays('repeat', { items })).toEqual([]);
  });
});

it.each([
  [1, ['overdue', 'today', 'tomorrow', 'thisWeek']],
  [0, ['overdue', 'today', 'tomorrow', 'later']],
])(
  'groups a Sunday task by firstWeekday=%i',
  (firstWeekday, expectedGroups) => {
    const items = ['2027-03-08', '2027-03-09', '2027-03-10', '2027-03-14'].map(
      date => createItem(date)
    );

    expect([
      ...groupByDueDate(items, '2027-03-09', firstWeekday).keys(),
    ]).toEqual(expectedGroups);
  }
);

describe('calculateMonthAxis', () => {
  it('continues across New Year', () => {
    const batches = [
      buildBatch({ sowDate: '2027-01-05' }),
      buildBatch({ sowDate: '2026-11-20' }),
    ];

    expect(calculateMonthAxis(batches, null)).toEqual({
      startDate: '2026-11-01',
      dayCount: 120,
      ticks: [
        { date: '2026-11-01', dayIndex: 0 },
        { date: '2026-12-01', dayIndex: 30 },
        { date: '2027-01-01', dayIndex: 61 },
        { date: '2027-02-01', dayIndex: 92 },
      ],
    });
  });

  it('extends to today and labels at most six months', () => {
    const axis = calculateMonthAxis([buildBatch()], '2028-02-10');

    expect(axis.dayCount).toBe(366);
    expect(axis.ticks).toHaveLength(6);
  });

  it('is null when nothing is sown', () => {
    expect(
      calculateMonthAxis([buildBatch({ sowDate: null })], '2027-03-09')
    ).toBeNull();
  });
});

it('groups batches by location, those in their window first', () => {
  const groups = groupBatchesByLocation([
    createSummary({
      variety: 'Leek',
      location: 'Shelf',
      sowDate: '2027-01-01',
    }),
    createSummary({
      variety: 'Pepper',
      location: 'heat mat',
      sowDate: '2027-01-01',
    }),
    createSummary({ variety: 'Tomato', location: 'Heat mat' }),
  ]);

  expect(
    groups.map(group => [
      group.location,
      group.summaries.map(item => item.batch.variety),
    ])
  ).toEqual([
    ['Heat mat', ['Tomato', 'Pepper']],
    ['Shelf', ['Leek']],
  ]);
});

describe('batch text', () => {
  const formatter = new DateFormatter(
    { languageTag: 'en-GB', uses24HourClock: true },
    new FakeClock('2027-03-02T08:00')
  );

  it.each([
    ['the user’s text', { nextStep: 'Thin out' }, buildTask(), 'Thin out'],
    ['the earliest open task', {}, buildTask(), 'Water · 9 Mar'],
    ['a hint from the status', {}, null, 'Look for sprouts from 6 Mar'],
  ])('uses %s as the next step', (_description, fields, task, expectedText) => {
    expect(
      describeNextStep(createSummary(fields, '2027-03-02'), task, formatter)
    ).toBe(expectedText);
  });

  it('counts down to a future sow date', () => {
    expect(
      describeSowing(createSummary({ sowDate: '2027-03-21' }), formatter)
    ).toBe('Sowing in 12 days');
  });

  it.each([
    [3.2, /2 days earlier/],
    [10.4, /inside your window/],
    [11, /1 day later/],
  ])(
    'compares a mean of %d days with the window',
    (meanDays, expectedPattern) => {
      expect(describeWindowComparison(buildBatch(), meanDays)).toMatch(
        expectedPattern
      );
    }
  );
});
