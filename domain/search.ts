import Fuse from 'fuse.js';

import type { Batch } from '@/types/records';

import { groupBy } from './collections';
import { foldText } from './text';

/** Thai, Lao, Myanmar, Khmer, kana and Han: scripts written without spaces. */
const UNSPACED_SCRIPT =
  /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff]/;
/** Shorter words are one edit away from too many others. */
const MIN_TYPO_WORD_LENGTH = 4;
const EXACT_OPTIONS = {
  useExtendedSearch: true,
  isCaseSensitive: true,
  shouldSort: false,
};
const TYPO_OPTIONS = {
  ...EXACT_OPTIONS,
  shouldSort: true,
  threshold: 0.3,
  ignoreLocation: true,
};

export interface SearchResult<Item> {
  items: Item[];
  /** True when nothing matched exactly and `items` holds likely typos. */
  isCloseMatch: boolean;
}

/** Folded words, each after one space. No punctuation is left to act as a Fuse operator. */
function toSearchText(text: string): string {
  return ` ${foldText(text).replace(/['’]/g, '')}`.replace(
    /[^\p{L}\p{N}]+/gu,
    ' '
  );
}

/** Finds items by one text each. Fuse sees each distinct text once. */
class TextIndex {
  private readonly indexLists: number[][];
  private readonly fuse: Fuse<string>;

  constructor(texts: readonly string[], options: typeof EXACT_OPTIONS) {
    const groups = groupBy([...texts.keys()], index => texts[index] ?? '');
    this.indexLists = [...groups.values()];
    this.fuse = new Fuse([...groups.keys()].map(toSearchText), options);
  }

  /** The indexes of the texts that match the extended-search `pattern`. */
  findIndexes(pattern: string): number[] {
    return this.fuse
      .search(pattern)
      .flatMap(result => this.indexLists[result.refIndex] ?? []);
  }
}

export class BatchSearch<Item extends { batch: Batch }> {
  private readonly varieties: TextIndex;
  private readonly otherFields: TextIndex[];
  private readonly typoFields: TextIndex;

  constructor(private readonly items: readonly Item[]) {
    const createIndex = (
      getText: (batch: Batch) => string,
      options = EXACT_OPTIONS
    ): TextIndex =>
      new TextIndex(
        items.map(item => getText(item.batch)),
        options
      );
    this.varieties = createIndex(batch => batch.variety);
    this.otherFields = [
      createIndex(batch => `${batch.location} ${batch.seedSource}`),
      createIndex(batch => batch.notes),
    ];
    this.typoFields = createIndex(
      batch => `${batch.variety} ${batch.location}`,
      TYPO_OPTIONS
    );
  }

  /** Variety matches come first; otherwise the order of the items is kept. */
  search(query: string): SearchResult<Item> {
    const words = [...new Set(toSearchText(query).split(' ').filter(Boolean))];
    if (words.length === 0)
      return { items: [...this.items], isCloseMatch: false };
    const items = this.findExactMatches(words);
    if (items.length > 0) return { items, isCloseMatch: false };
    return { items: this.findCloseMatches(words), isCloseMatch: true };
  }

  private findExactMatches(words: readonly string[]): Item[] {
    const varietyMatchSets = words.map(
      word => new Set(this.varieties.findIndexes(`'${word}`))
    );
    const otherMatchSets = words.map(word => {
      const pattern = UNSPACED_SCRIPT.test(word) ? `'${word}` : `'" ${word}"`;
      return new Set(
        this.otherFields.flatMap(field => field.findIndexes(pattern))
      );
    });
    const varietyMatches: Item[] = [];
    const otherMatches: Item[] = [];
    this.items.forEach((item, index) => {
      let hasVarietyMatch = false;
      for (let wordIndex = 0; wordIndex < words.length; wordIndex += 1) {
        if (varietyMatchSets[wordIndex]?.has(index)) hasVarietyMatch = true;
        else if (!otherMatchSets[wordIndex]?.has(index)) return;
      }
      (hasVarietyMatch ? varietyMatches : otherMatches).push(item);
    });
    return [...varietyMatches, ...otherMatches];
  }

  private findCloseMatches(words: readonly string[]): Item[] {
    const pattern = words
      .map(word => (word.length >= MIN_TYPO_WORD_LENGTH ? word : `'" ${word}"`))
      .join(' ');
    return this.typoFields
      .findIndexes(pattern)
      .flatMap(index => this.items[index] ?? []);
  }
}
