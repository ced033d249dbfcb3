import { join } from 'node:path';

import { createImportCsv, runImport } from '@/dev/benchmark/import';
import { inspectFile } from '@/dev/inspect-file/inspect-file';

import { createTestServices } from '../support/test-services';

function inspectFixture(name) {
  return inspectFile(join(__dirname, '../fixtures/csv', name), '2027-03-09');
}

describe('inspect-file on a spreadsheet', () => {
  it('reports a rate and no timing for an undated count', async () => {
    expect(await inspectFixture('plain.csv')).toMatchObject({
      errors: [],
      batches: [
        {
          variety: 'Black Krim tomato',
          germinationRatePct: 58,
          meanGerminationDays: null,
        },
        {
          variety: 'Padrón pepper',
          germinationRatePct: 75,
          meanGerminationDays: null,
        },
        { variety: 'Red orach', germinationRatePct: null, status: 'planned' },
      ],
    });
  });

  it('lists a question as an error and imports nothing', async () => {
    expect(await inspectFixture('unsettled-dates.csv')).toMatchObject({
      errors: [
        'Under “Sown”, does 04/05/2026 mean 4 May 2026 or 5 April 2026?',
      ],
      batches: [],
    });
  });

  it('lists the row errors beside the valid rows', async () => {
    expect(await inspectFixture('bad-rows.csv')).toMatchObject({
      errors: [
        'Row 2: Seeds is “a few”. Enter a whole number from 1 to 10,000.',
        'Row 3: Sown is “2026-04-31”. That isn’t a real date.',
        'Row 4: Sprouted is “11”. You sowed 8 seeds, so the count can’t be higher.',
      ],
      batches: [{ variety: 'Turnip', germinationRatePct: 88 }],
    });
  });
});

describe('the import benchmark', () => {
  it('imports every generated row', async () => {
    const { services, repository } = await createTestServices();
    await runImport(services, createImportCsv(500));
    expect(await repository.findBatches()).toHaveLength(500);
  });
});
