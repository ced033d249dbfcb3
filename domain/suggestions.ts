import { foldText } from './text';

const MAX_SUGGESTION_COUNT = 5;

export interface Suggestion {
  text: string;
  foldedText: string;
}

/** Keeps the first spelling of each value, in the order of `values`. */
export function createSuggestions(values: readonly string[]): Suggestion[] {
  const suggestionsByFoldedText = new Map<string, Suggestion>();
  for (const text of new Set(values)) {
    const foldedText = foldText(text);
    if (foldedText === '' || suggestionsByFoldedText.has(foldedText)) continue;
    suggestionsByFoldedText.set(foldedText, { text, foldedText });
  }
  return [...suggestionsByFoldedText.values()];
}

/** The values that contain `typedText`, those with a word that starts with it first. */
export function filterSuggestions(
  suggestions: readonly Suggestion[],
  typedText: string
): string[] {
  const query = foldText(typedText);
  const matches = suggestions.filter(
    ({ text, foldedText }) => text !== typedText && foldedText.includes(query)
  );
  const getRank = ({ foldedText }: Suggestion): number =>
    ` ${foldedText}`.includes(` ${query}`) ? 0 : 1;
  return matches
    .sort((first, second) => getRank(first) - getRank(second))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(suggestion => suggestion.text);
}
