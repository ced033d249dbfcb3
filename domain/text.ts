import { groupBy } from './collections';

/** Letters that Unicode normalisation does not decompose. */
const LETTER_FOLDS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  ß: 'ss',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
};
const FOLDED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_FOLDS).join('')}]`,
  'g'
);

/** Removes case, accents and extra whitespace, for comparing what users typed. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(FOLDED_LETTERS, letter => LETTER_FOLDS[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** Groups `items` by `foldText` of their text, folding each distinct text once. */
export function groupByFoldedText<Item>(
  items: readonly Item[],
  getText: (item: Item) => string
): Map<string, Item[]> {
  const foldedTexts = new Map(
    [...new Set(items.map(getText))].map(text => [text, foldText(text)])
  );
  return groupBy(items, item => foldedTexts.get(getText(item)) ?? '');
}

/** Groups thousands as English text does: 10,000. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "1 batch", "2 batches". */
export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`
): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatBatchCount(count: number): string {
  return formatCount(count, 'batch', 'batches');
}

/** "75%", or "—" when there is no rate. */
export function formatRate(ratePct: number | null): string {
  return ratePct === null ? '—' : `${ratePct}%`;
}

export function describeRate(ratePct: number | null): string {
  return ratePct === null ? 'Not counted yet' : `${ratePct}% sprouted`;
}

/** "+3" or "−3". */
export function formatCountChange(change: number): string {
  return change < 0 ? `−${-change}` : `+${change}`;
}

/** "today", "tomorrow", "in 3 days", "yesterday", "3 days ago". */
export function formatDayDistance(days: number): string {
  if (days === 0) return 'today';
  if (days === 1) return 'tomorrow';
  if (days === -1) return 'yesterday';
  return days > 0 ? `in ${days} days` : `${-days} days ago`;
}

/** One line of at most `maximumLength` characters, then an ellipsis if `text` has more. */
export function abbreviateText(text: string, maximumLength: number): string {
  const characters = [...text.replace(/\s+/g, ' ')];
  const line = characters.slice(0, maximumLength).join('');
  return characters.length > maximumLength ? `${line}…` : line;
}

/** Replaces spaces with no-break spaces, so that a short phrase wraps as a whole. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

/** "a", "a and b", "a, b and c". */
export function formatList(items: readonly string[]): string {
  return items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

type OptionalText = string | null | undefined | false;

/** Joins the non-empty parts with commas, at which a screen reader pauses. */
export function joinLabelParts(parts: readonly OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}
