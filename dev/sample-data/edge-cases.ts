import { toInstant } from '@/domain/dates';
import type { CalendarDate, RecordSet } from '@/types/records';

import { RecordSetBuilder, type BatchSample } from './record-set-builder';
import { createSampleSeasons } from './sample-seasons';

const FILLER =
  ' from the seed swap, saved from the best plant of the greenhouse border and kept dry over the winter in the old biscuit tin by the door';

function extendText(text: string, length: number): string {
  return text === '' ? '' : `${text}${FILLER}`.slice(0, length).trim();
}

/** The sample seasons, with texts at their maximum length and large counts. */
export function createLongTextSeasons(today: CalendarDate): RecordSet {
  const records = createSampleSeasons(today);
  for (const season of records.seasons)
    season.name = extendText(season.name, 60);
  for (const task of records.tasks) task.title = extendText(task.title, 100);
  for (const starterOffset of records.starterOffsets)
    starterOffset.label = extendText(starterOffset.label, 60);
  for (const batch of records.batches) {
    batch.variety = extendText(batch.variety, 80);
    batch.location = extendText(batch.location, 80);
    batch.nextStep = extendText(batch.nextStep, 140);
    batch.seedQuantity *= 50;
  }
  for (const observation of records.observations) {
    observation.notes = extendText(observation.notes, 2000);
    observation.sproutedCount *= 50;
  }
  return records;
}

const CHART_CASES: Record<string, NonNullable<BatchSample['counts']>> = {
  'No observations': [],
  'One observation': [[7, 30]],
  'Two observations': [
    [6, 12, 4],
    [9, 44, 19],
  ],
  '200 observations': Array.from({ length: 200 }, (_, index) => [
    index + 1,
    Math.round(47 / (1 + Math.exp(3 - index / 6))),
    index * 2,
  ]),
  'Falling count': [
    [5, 10],
    [7, 41],
    [10, 38],
    [15, 20],
  ],
  'Zero before sowing': [
    [-3, 0],
    [6, 20],
    [8, 35],
  ],
  'Sprouts before sowing': [
    [-3, 5],
    [6, 20],
  ],
};

/** One batch for each shape of data that the charts must handle, in a season that spans New Year. */
export function createChartCases(today: CalendarDate): RecordSet {
  const builder = new RecordSetBuilder(today);
  for (const [index, [variety, counts]] of Object.entries(
    CHART_CASES
  ).entries()) {
    const sowDate = builder.getDate(-Math.max(20 + index * 15, counts.length));
    builder.addBatch(builder.activeSeason, sowDate, {
      variety,
      seedQuantity: 50,
      offsets: [5, 10, 42],
      counts,
    });
  }
  return builder.records;
}

/** One sown batch and nothing due. */
export function createNothingDue(today: CalendarDate): RecordSet {
  const builder = new RecordSetBuilder(today);
  builder.addBatch(builder.activeSeason, builder.getDate(-1), {
    variety: 'Sungold tomato',
    seedQuantity: 20,
    offsets: [5, 10, 42],
  });
  return builder.records;
}

/** A sowing planned for today, and transplants that are late and due today. */
export function createDueBatches(today: CalendarDate): RecordSet {
  const builder = new RecordSetBuilder(today);
  const season = builder.activeSeason;
  builder.addBatch(season, today, {
    variety: 'Runner bean',
    location: 'Greenhouse',
    seedQuantity: 12,
    offsets: [5, 10, 28],
    updatedAt: toInstant(builder.getDate(-7), '12:00'),
  });
  for (const [variety, sowDay] of [
    ['Little Gem lettuce', -31],
    ['Kale', -28],
  ] as const) {
    builder.addBatch(season, builder.getDate(sowDay), {
      variety,
      location: 'Cold frame',
      seedQuantity: 24,
      offsets: [3, 8, 28],
      counts: [[5, 20]],
    });
  }
  return builder.records;
}
