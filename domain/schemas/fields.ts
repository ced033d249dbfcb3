// Each range and length is declared here once. Forms, restore and import share
// these schemas, so their messages are in growers' words.
import { z } from 'zod';

import { formatInteger } from '../text';

const MAX_SEED_QUANTITY = 10_000;
const MAX_HEIGHT_MM = 5000;

function createIntegerSchema(minimum: number, maximum: number): z.ZodNumber {
  const error = `Enter a whole number from ${minimum} to ${formatInteger(maximum)}.`;
  return z
    .number({ error })
    .refine(
      value => Number.isInteger(value) && value >= minimum && value <= maximum,
      { error }
    );
}

function createTextSchema(maximumLength: number): z.ZodString {
  return z
    .string({ error: 'Enter text.' })
    .max(
      maximumLength,
      `Use ${formatInteger(maximumLength)} characters or fewer.`
    )
    .refine(text => !text.includes('\0'), 'Remove the unreadable characters.');
}

function createRequiredTextSchema(
  maximumLength: number,
  emptyMessage: string
): z.ZodString {
  return createTextSchema(maximumLength).regex(/\S/, emptyMessage);
}

const DATE_MESSAGE = 'Enter a real date between 1900 and 2999.';

function hasSupportedYear(isoText: string): boolean {
  return isoText >= '1900' && isoText < '3000';
}

export const idSchema = z.guid({ error: 'The id is not a UUID.' });

export const calendarDateSchema = z.iso
  .date({ error: DATE_MESSAGE, abort: true })
  .refine(hasSupportedYear, DATE_MESSAGE);

/** Accepts any UTC offset and returns UTC. */
export const instantSchema = z.iso
  .datetime({ offset: true, error: 'Enter a real date and time.', abort: true })
  .transform(text => new Date(text).toISOString())
  .refine(hasSupportedYear, DATE_MESSAGE);

export const timeOfDaySchema = z.iso.time({
  precision: -1,
  error: 'Enter a time such as 09:00.',
});

export const seasonNameSchema = createRequiredTextSchema(
  60,
  'Enter a name for the season.'
);
export const varietySchema = createRequiredTextSchema(80, 'Enter the variety.');
export const locationSchema = createTextSchema(80);
export const seedSourceSchema = createTextSchema(80);
export const nextStepSchema = createTextSchema(140);
export const notesSchema = createTextSchema(2000);
export const taskTitleSchema = createRequiredTextSchema(
  100,
  'Enter what needs doing.'
);
export const starterOffsetLabelSchema = createRequiredTextSchema(
  60,
  'Enter a name.'
);

export const seedQuantitySchema = createIntegerSchema(1, MAX_SEED_QUANTITY);
export const sproutedCountSchema = createIntegerSchema(0, MAX_SEED_QUANTITY);
export const germinationDaysSchema = createIntegerSchema(0, 365);
export const transplantDaysSchema = createIntegerSchema(0, 730);
export const repeatEveryDaysSchema = createIntegerSchema(1, 60);
export const successionCountSchema = createIntegerSchema(2, 26);

const HEIGHT_MESSAGE = `Enter 0 to ${formatInteger(MAX_HEIGHT_MM)} mm, with one decimal at most.`;

export const heightMmSchema = z
  .number({ error: HEIGHT_MESSAGE })
  .refine(
    value =>
      value >= 0 &&
      value <= MAX_HEIGHT_MM &&
      Number(value.toFixed(1)) === value,
    HEIGHT_MESSAGE
  );
