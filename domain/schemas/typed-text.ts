// Turns the text of a form field into the value that a field schema checks.
import { z } from 'zod';

/** `NaN` unless `text` is digits only. */
export function parseIntegerText(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

/** Accepts a decimal point or comma. `NaN` for anything else. */
export function parseDecimalText(text: string): number {
  // Two decimals at most: "1,200" may mean twelve hundred, and must not become 1.2.
  const isDecimal = /^(\d+[.,]?\d{0,2}|[.,]\d{1,2})$/.test(text.trim());
  return isDecimal ? Number(text.replace(',', '.')) : NaN;
}

export function createTrimmedText(
  schema: z.ZodString
): z.ZodType<string, string> {
  return z.string().trim().pipe(schema);
}

export function createIntegerText(
  schema: z.ZodNumber
): z.ZodType<number, string> {
  return z.string().transform(parseIntegerText).pipe(schema);
}

/** Blank text becomes `null`. */
export function createOptionalNumberText(
  schema: z.ZodNumber,
  parseText: (text: string) => number = parseIntegerText
): z.ZodType<number | null, string> {
  return z
    .string()
    .transform(text => (text.trim() === '' ? null : parseText(text)))
    .pipe(schema.nullable());
}

export function toFieldText(value: number | null): string {
  return value === null ? '' : String(value);
}
