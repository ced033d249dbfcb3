import { addDays, getYear } from '@/domain/dates';
import type { Batch, CalendarDate, RecordSet } from '@/types/records';

import { RecordSetBuilder, type BatchSample } from './record-set-builder';

/** Month and day of sowing, and the batch. */
const PREVIOUS_SOWINGS: [string, BatchSample][] = [
  [
    '01-10',
    {
      variety: 'Spring onion',
      location: 'Shelf 2',
      seedQuantity: 48,
      offsets: [7, 14, 58],
      counts: [
        [8, 20],
        [11, 42, 30, 'Loops unfolding', true],
      ],
    },
  ],
  [
    '01-20',
    {
      variety: 'Jalapeño',
      location: 'Heat mat',
      seedQuantity: 10,
      offsets: [10, 21, 84],
      counts: [
        [12, 3],
        [16, 7, 14],
      ],
    },
  ],
  [
    '02-12',
    {
      variety: 'Flat-leaf parsley',
      location: 'Windowsill',
      seedQuantity: 40,
      offsets: [14, 28, 56],
      counts: [
        [19, 9],
        [26, 22],
      ],
    },
  ],
  [
    '02-20',
    {
      variety: 'Little Gem lettuce',
      location: 'Cold frame',
      seedQuantity: 24,
      offsets: [3, 8, 28],
      counts: [
        [4, 18],
        [6, 22, 12, '', true],
      ],
    },
  ],
  [
    '03-05',
    {
      variety: 'Sungold tomato',
      location: 'Heat mat',
      seedQuantity: 20,
      offsets: [5, 10, 42],
      counts: [
        [9, 11],
        [11, 16, 20, 'Slow start without the dome'],
      ],
    },
  ],
  [
    '03-12',
    {
      variety: 'Genovese basil',
      location: 'Heat mat',
      seedQuantity: 30,
      offsets: [5, 10, 42],
      counts: [
        [6, 15],
        [9, 24],
      ],
    },
  ],
  [
    '04-14',
    {
      variety: 'Marketmore cucumber',
      location: 'Greenhouse',
      seedQuantity: 6,
      offsets: [4, 9, 28],
      counts: [
        [5, 4],
        [7, 5, 35, '', true],
      ],
    },
  ],
];

function addPreviousSeason(builder: RecordSetBuilder): void {
  const year = Number(getYear(builder.today)) - 1;
  const season = builder.addArchivedSeason(year);
  for (const [monthAndDay, sample] of PREVIOUS_SOWINGS) {
    const sowDate = `${year}-${monthAndDay}`;
    const batch = builder.addBatch(season, sowDate, sample);
    builder.addTask(
      batch,
      'Harden off',
      addDays(sowDate, (batch.transplantDays ?? 0) - 7),
      { isCompleted: true }
    );
  }
}

function addCurrentSeason(builder: RecordSetBuilder): void {
  const season = builder.activeSeason;
  season.startedAt = builder.getDate(-60);
  const addBatch = (day: number | null, sample: BatchSample): Batch =>
    builder.addBatch(
      season,
      day === null ? null : builder.getDate(day),
      sample
    );

  const tomato = addBatch(-8, {
    variety: 'Sungold tomato',
    location: 'Heat mat',
    seedSource: 'Last year’s packet',
    seedQuantity: 20,
    offsets: [5, 10, 42],
    nextStep: 'Take off the dome',
    notes: 'Two seeds per cell, 5 mm deep. Mat at 24 °C.',
    counts: [
      [4, 0],
      [5, 3, null, 'First loops', true],
      [6, 8, 9],
      [7, 12, 15],
      [8, 15, 22, 'Seed leaves open', true],
    ],
  });
  const onion = addBatch(-58, {
    variety: 'Spring onion',
    location: 'Shelf 2',
    seedQuantity: 48,
    offsets: [7, 14, 63],
    nextStep: 'Harden off',
    counts: [
      [8, 17],
      [10, 36],
      [13, 42, 35],
      [30, 42, 90],
      [51, 42, 140, 'Trimmed to 10 cm'],
    ],
  });
  const pepper = addBatch(-44, {
    variety: 'Jalapeño',
    location: 'Heat mat',
    seedQuantity: 12,
    offsets: [10, 21, 84],
    counts: [
      [11, 2],
      [14, 7],
      [18, 9, 18],
      [38, 9, 55, 'Second true leaves', true],
    ],
  });
  addBatch(-31, {
    variety: 'Flat-leaf parsley',
    location: 'Windowsill',
    seedQuantity: 40,
    offsets: [14, 28, 56],
    counts: [
      [20, 0],
      [29, 0, null, 'Old seed?'],
    ],
  });
  addBatch(-25, {
    variety: 'Little Gem lettuce',
    location: 'Cold frame',
    seedQuantity: 24,
    offsets: [3, 8, 28],
    counts: [
      [4, 15],
      [6, 22, 10],
      [20, 22, 48],
    ],
  });
  const basil = addBatch(-5, {
    variety: 'Genovese basil',
    location: 'Heat mat',
    seedQuantity: 30,
    offsets: [5, 10, 42],
  });
  addBatch(-40, {
    variety: 'Cress',
    location: 'Windowsill',
    seedQuantity: 200,
    offsets: [1, 3, null],
    status: 'done',
    counts: [
      [2, 160],
      [3, 188],
    ],
  });
  addBatch(-50, {
    variety: 'Sweet pea',
    location: 'Cold frame',
    seedQuantity: 16,
    offsets: [10, 21, 70],
    archived: true,
    counts: [[15, 5]],
  });
  const cucumber = addBatch(null, {
    variety: 'Marketmore cucumber',
    location: 'Greenhouse',
    seedQuantity: 6,
    offsets: [4, 9, 28],
  });

  builder.addTask(pepper, 'Pot up peppers', builder.getDate(-1));
  builder.addTask(null, 'Water the trays', builder.today, {
    repeatEveryDays: 2,
    reminderOn: true,
  });
  builder.addTask(tomato, 'Take off the dome', builder.today, {
    time: '18:00',
    reminderOn: true,
  });
  builder.addTask(basil, 'Check for sprouts', builder.getDate(1), {
    type: 'observation',
  });
  builder.addTask(onion, 'Feed the onions', builder.getDate(2), {
    time: '08:00',
  });
  builder.addTask(tomato, 'Pot up', builder.getDate(16));
  builder.addTask(cucumber, 'Sow Marketmore cucumber', builder.getDate(33));
  builder.addTask(tomato, 'Mist the surface', builder.getDate(-5), {
    isCompleted: true,
  });
  builder.addTask(null, 'Water the trays', builder.getDate(-2), {
    repeatEveryDays: 2,
    isCompleted: true,
  });
}

/** A season in progress on `today`, and the archived one before it. */
export function createSampleSeasons(today: CalendarDate): RecordSet {
  const builder = new RecordSetBuilder(today);
  addPreviousSeason(builder);
  addCurrentSeason(builder);
  return builder.records;
}
