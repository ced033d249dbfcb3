import { addDays, getYear } from '@/domain/dates';
import type { CalendarDate, RecordSet, Season } from '@/types/records';

import { createRandom } from './random';
import { RecordSetBuilder, type BatchSample } from './record-set-builder';

const CROPS = [
  'tomato',
  'pepper',
  'basil',
  'lettuce',
  'kale',
  'onion',
  'leek',
  'cucumber',
  'squash',
  'cosmos',
  'zinnia',
  'Grünkohl',
];
const STRAINS = [
  'Early',
  'Golden',
  'Purple',
  'Dwarf',
  'Giant',
  'Winter',
  'Striped',
  'Sweet',
  'Frühe',
  'Red',
];
const LOCATIONS = [
  'Heat mat',
  'Top shelf',
  'Bottom shelf',
  'Windowsill',
  'Cold frame',
  'Greenhouse',
];
const NOTE_WORDS =
  'soaked overnight covered with vermiculite under the lamp fresh compost thinned watered from below leggy saved seed dome'.split(
    ' '
  );
const TASK_TITLES = [
  'Water',
  'Feed',
  'Pot up',
  'Harden off',
  'Check for sprouts',
];
const OBSERVATIONS_PER_BATCH = 15;
const TASKS_PER_BATCH = 18.75;
const SOWING_PERIOD_DAYS = 110;

export interface GeneratedSeasonOptions {
  /** 80 makes a usual season: 1,200 observations and 1,500 tasks. */
  batchCount: number;
  /** Each is a usual season. */
  archivedSeasonCount?: number;
  /** The fraction of the observations that refer to a photo. */
  photoFraction?: number;
}

const USUAL_BATCH_COUNT = 80;

function fillSeason(
  builder: RecordSetBuilder,
  season: Season,
  batchCount: number,
  photoFraction: number
): void {
  const getRandom = createRandom(Number(getYear(season.startedAt)));
  const getInteger = (limit: number): number => Math.floor(getRandom() * limit);
  const pickItem = (items: readonly string[]): string =>
    items[getInteger(items.length)] ?? '';
  const createNotes = (wordLimit: number): string =>
    Array.from({ length: getInteger(wordLimit) }, () =>
      pickItem(NOTE_WORDS)
    ).join(' ');

  for (let index = 0; index < batchCount; index += 1) {
    const sowDate = addDays(season.startedAt, getInteger(SOWING_PERIOD_DAYS));
    const seedQuantity = 10 + getInteger(50);
    const startDay = 3 + getInteger(10);
    const finalCount = getInteger(seedQuantity);
    const counts: BatchSample['counts'] = Array.from(
      { length: OBSERVATIONS_PER_BATCH },
      (_, step) => [
        step + 1,
        Math.round(
          finalCount * Math.min(1, Math.max(0, step + 2 - startDay) / 4)
        ),
        step > 10 ? step * 2 : null,
        createNotes(5),
        getRandom() < photoFraction,
      ]
    );
    const transplantDays = 28 + getInteger(40);
    const isDone = addDays(sowDate, transplantDays + 7) < builder.today;
    const batch = builder.addBatch(season, sowDate, {
      variety: `${pickItem(STRAINS)} ${pickItem(CROPS)}`,
      location: pickItem(LOCATIONS),
      notes: createNotes(25),
      seedQuantity,
      offsets: [startDay, startDay + 8, transplantDays],
      status: isDone ? 'done' : 'sown',
      counts,
    });

    const taskCount =
      Math.round((index + 1) * TASKS_PER_BATCH) -
      Math.round(index * TASKS_PER_BATCH);
    for (let step = 0; step < taskCount; step += 1) {
      const date = addDays(sowDate, step * 2);
      const isCompleted = date < builder.today;
      const repeatEveryDays = step === taskCount - 1 ? 3 : null;
      builder.addTask(batch, pickItem(TASK_TITLES), date, {
        isCompleted,
        repeatEveryDays,
        reminderOn: step % 2 === 0,
      });
    }
  }
}

/** Seeded pseudo-random seasons of any size. The active one is in progress on `today`. */
export function generateSeasons(
  today: CalendarDate,
  {
    batchCount,
    archivedSeasonCount = 0,
    photoFraction = 0,
  }: GeneratedSeasonOptions
): RecordSet {
  const builder = new RecordSetBuilder(today);
  for (let age = archivedSeasonCount; age > 0; age -= 1) {
    fillSeason(
      builder,
      builder.addArchivedSeason(Number(getYear(today)) - age),
      USUAL_BATCH_COUNT,
      photoFraction
    );
  }
  builder.activeSeason.startedAt = builder.getDate(
    -SOWING_PERIOD_DAYS - OBSERVATIONS_PER_BATCH
  );
  fillSeason(builder, builder.activeSeason, batchCount, photoFraction);
  return builder.records;
}
