const PLAIN_INTEGER = /^\d+$/;
const ZERO_FRACTION = /^(\d+)[.,]0*$/;
const SPACED_THOUSANDS = /^\d{1,3}[\s'’]\d{3}$/;
const THOUSANDS_WITH_FRACTION =
  /^(\d{1,3})(?!(.)\d{3}\2)[\s'’.,](\d{3})[.,]0+$/;
const THREE_DIGIT_SUFFIX = /^[1-9]\d{0,2}[.,]\d{3}$/;
const SCIENTIFIC = /^\d(?:[.,](\d+))?e\+?(\d+)$/i;
const UNIT_SUFFIX = /\s?(?:seeds?|sprouts?|pcs|days?)$/i;

export function isPlainInteger(text: string): boolean {
  return PLAIN_INTEGER.test(text);
}

/** `1,200` and `5.000`: the separator can group thousands or start a fraction. */
export function hasAmbiguousSeparator(text: string): boolean {
  return THREE_DIGIT_SUFFIX.test(text);
}

/** `1.2E+03` can be a rounded 1234, so the digits must reach the units. */
function isExactScientific(text: string): boolean {
  const match = SCIENTIFIC.exec(text);
  return match !== null && (match[1] ?? '').length >= Number(match[2]);
}

/**
 * Reads a whole number as a spreadsheet shows it: `12`, `12.0`, `12,0`,
 * `1 200`, `12 seeds`. An ambiguous separator groups thousands. `NaN` for
 * other text.
 */
export function parseIntegerCell(cell: string): number {
  if (isPlainInteger(cell)) return Number(cell);
  if (isExactScientific(cell)) return Number(cell.replace(',', '.'));
  const text = cell.replace(UNIT_SUFFIX, '');
  const digits =
    SPACED_THOUSANDS.test(text) || hasAmbiguousSeparator(text)
      ? text.replace(/\D/, '')
      : text
          .replace(THOUSANDS_WITH_FRACTION, '$1$3')
          .replace(ZERO_FRACTION, '$1');
  return isPlainInteger(digits) ? Number(digits) : NaN;
}
