const PLAIN_INTEGER = /^\d+$/;
const ZERO_FRACTION = /^(\d+)[.,](?:0{0,2}|0{4,})$/;
const SPACED_THOUSANDS = /^\d{1,3}[\s'’]\d{3}$/;
const THOUSANDS_WITH_FRACTION =
  /^(\d{1,3})(?!(.)\d{3}\2)[\s'’.,](\d{3})[.,]0+$/;
const THREE_DIGIT_SUFFIX = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNIT_SUFFIX = /\s*(?:seeds?|sprouts?|pcs|days?)$/i;

export function isPlainInteger(text: string): boolean {
  return PLAIN_INTEGER.test(text);
}

/** `1,200` and `5.000`: the separator can group thousands or start a fraction. */
export function hasAmbiguousSeparator(text: string): boolean {
  return THREE_DIGIT_SUFFIX.test(text);
}

/**
 * Reads a whole number as a spreadsheet shows it: `12`, `12.0`, `12,0`,
 * `1 200`, `12 seeds`. An ambiguous separator groups thousands. `NaN` for
 * anything else.
 */
export function parseIntegerCell(cell: string): number {
  if (isPlainInteger(cell)) return Number(cell);
  const text = cell.replace(UNIT_SUFFIX, '');
  const digits =
    SPACED_THOUSANDS.test(text) || hasAmbiguousSeparator(text)
      ? text.replace(/\D/, '')
      : text
          .replace(THOUSANDS_WITH_FRACTION, '$1$3')
          .replace(ZERO_FRACTION, '$1');
  return isPlainInteger(digits) ? Number(digits) : NaN;
}
