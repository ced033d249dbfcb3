import { BatchSearch } from '@/domain/search';
import { createSuggestions, filterSuggestions } from '@/domain/suggestions';

import { buildBatch } from '../support/builders';

const batchSearch = new BatchSearch(
  [
    {
      variety: 'Basil',
      location: 'Bottom shelf',
      notes: 'Next to the tomatoes',
    },
    { variety: 'Tomato', location: 'Heat mat', seedSource: 'Seed swap' },
    { variety: 'Potato', location: 'Bottom shelf' },
    {
      variety: 'Jalapeño',
      location: 'Heat mat',
      notes: `${'filler '.repeat(200)}vermiculite`,
    },
    { variety: 'Grønkål' },
    { variety: 'Blumenkohl', location: 'Gewächshaus' },
    { variety: 'Gardener’s Delight', notes: '温室で育てる' },
  ].map(fields => ({ batch: buildBatch(fields) }))
);

function findVarieties(query) {
  return batchSearch.search(query).items.map(item => item.batch.variety);
}

it.each([
  ['folds accents in the text', 'jalapeno', ['Jalapeño']],
  ['folds accents and case in the query', 'BÁSIL', ['Basil']],
  ['folds letters that do not decompose', 'gronkal', ['Grønkål']],
  [
    'ranks variety matches first and skips mid-word matches elsewhere',
    'tom',
    ['Tomato', 'Basil'],
  ],
  ['matches mid-word in the variety', 'kohl', ['Blumenkohl']],
  ['matches the seed source', 'swap', ['Tomato']],
  ['matches a word late in the notes', 'vermic', ['Jalapeño']],
  ['requires every word, in any field', 'heat jal', ['Jalapeño']],
  [
    'matches mid-text in a script without spaces',
    '育て',
    ['Gardener’s Delight'],
  ],
  ['ignores apostrophes', "gardener's", ['Gardener’s Delight']],
])('%s', (_description, query, expectedVarieties) => {
  expect(findVarieties(query)).toEqual(expectedVarieties);
});

it.each([
  '!potato',
  '^potato',
  'potato$',
  '=potato',
  "'potato",
  '"potato"',
  'potato |',
  '(potato*',
])('does not treat the punctuation in %s as an operator', query => {
  expect(findVarieties(query)).toEqual(['Potato']);
});

it('returns every batch for a blank query', () => {
  expect(findVarieties('  ')).toHaveLength(7);
});

it('returns close matches for a typo', () => {
  const result = batchSearch.search('jalapeeno');

  expect(result).toMatchObject({
    isCloseMatch: true,
    items: [{ batch: { variety: 'Jalapeño' } }],
  });
});

it('finds Tomato for "tomatoe"', () => {
  const search = new BatchSearch(
    ['Potato', 'Tomato'].map(variety => ({ batch: buildBatch({ variety }) }))
  );

  expect(
    search.search('tomatoe').items.map(item => item.batch.variety)
  ).toEqual(['Tomato']);
});

it('returns nothing for an unrelated word', () => {
  expect(findVarieties('okra')).toEqual([]);
});

describe('suggestions', () => {
  const suggestions = createSuggestions([
    'Bottom shelf',
    'Top Shelf',
    '',
    'top shelf',
    'Heat mat',
  ]);

  it('merges spellings and ranks word starts first', () => {
    expect(filterSuggestions(suggestions, 'to')).toEqual([
      'Top Shelf',
      'Bottom shelf',
    ]);
  });

  it('leaves out the value that is already typed', () => {
    expect(filterSuggestions(suggestions, 'Heat mat')).toEqual([]);
  });
});
