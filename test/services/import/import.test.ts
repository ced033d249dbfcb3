import { DEFAULT_IMPORT_OPTIONS } from '@/domain/import/import-plan';
import {
  batchSchema,
  observationSchema,
  seasonSchema,
} from '@/domain/schemas/records';
import { StorageFullError } from '@/types/errors';

import { buildBatchInput } from '../../support/builders';
import {
  createSqlRepository,
  createTestServices,
} from '../../support/test-services';
import { setTimeZone } from '../../support/time-zone';
import {
  importContent,
  parseContent,
  planContent,
  readCsvFixture,
  writeDocument,
} from './import-helpers';

let services, platform, repository;

beforeEach(async () => {
  ({ services, platform, repository } = await createTestServices({
    repository: await createSqlRepository(),
  }));
});

async function listBatchSeasonNames() {
  const seasons = await repository.findSeasons();
  return (await repository.findBatches()).map(
    batch => seasons.find(season => season.id === batch.seasonId).name
  );
}

describe('readDocument', () => {
  it.each([
    ['Windows-1252', Buffer.from('Variety,Seeds\nPadrón,3', 'latin1')],
    [
      'UTF-16 with a byte-order mark',
      Buffer.from('\uFEFFVariety,Seeds\nKale,3', 'utf16le'),
    ],
    [
      'UTF-16 without a byte-order mark',
      Buffer.from('Variety,Seeds\nKale,3', 'utf16le'),
    ],
    ['a workbook', Uint8Array.from([0x50, 0x4b, 3, 4, 0x14, 0, 6, 0])],
  ])('asks for CSV UTF-8 in place of %s', async (_description, bytes) => {
    await expect(parseContent(services, bytes)).rejects.toMatchObject({
      userMessage: expect.stringContaining('save it as “CSV UTF-8”'),
    });
  });

  it('refuses a file over 10 MB without reading it', async () => {
    const document = await writeDocument(
      services,
      new Uint8Array(10 * 1024 * 1024 + 1)
    );
    const readFile = jest.spyOn(platform.files, 'readFile');
    await expect(services.imports.readDocument(document)).rejects.toMatchObject(
      {
        userMessage: expect.stringContaining('larger than 10 MB'),
      }
    );
    expect(readFile).not.toHaveBeenCalled();
  });

  it('deletes the picked copy', async () => {
    await parseContent(services, 'Variety,Seeds\nKale,3');
    expect(await platform.files.listFiles('imports')).toEqual([]);
  });
});

describe('commitImport', () => {
  it.each(['plain.csv', 'european-with-title.csv', 'american-reordered.tsv'])(
    'imports the batches of %s in file order',
    async name => {
      await importContent(services, readCsvFixture(name));
      expect(await repository.findBatches()).toMatchObject([
        {
          variety: 'Black Krim tomato',
          location: 'Propagator',
          seedQuantity: 40,
          sowDate: '2026-02-03',
          notes: 'Lid on, vents shut',
          status: 'germinating',
        },
        {
          variety: 'Padrón pepper',
          location: 'Propagator',
          seedQuantity: 16,
          sowDate: '2026-01-19',
          notes: '',
          status: 'germinating',
        },
        {
          variety: 'Red orach',
          location: 'Windowsill',
          seedQuantity: 25,
          sowDate: null,
          notes: 'Waiting for compost',
          status: 'planned',
        },
      ]);
      expect(await repository.findObservations()).toMatchObject([
        { sproutedCount: 12 },
        { sproutedCount: 23 },
      ]);
    }
  );

  it('creates records that pass the record schemas', async () => {
    const { records } = await importContent(
      services,
      readCsvFixture('several-years.csv')
    );
    expect({
      seasons: seasonSchema.array().parse(records.seasons),
      batches: batchSchema.array().parse(records.batches),
      observations: observationSchema.array().parse(records.observations),
    }).toEqual(records);
  });

  it('imports the valid rows of a file with row errors', async () => {
    const receipt = await importContent(
      services,
      readCsvFixture('bad-rows.csv')
    );
    expect(await repository.findBatches()).toMatchObject([
      { variety: 'Turnip' },
    ]);
    expect(receipt.omittedRowCount).toBe(3);
  });

  it('adds nothing when the commit fails', async () => {
    jest
      .spyOn(repository, 'commitChanges')
      .mockRejectedValueOnce(new StorageFullError('Disk full'));
    await expect(
      importContent(services, readCsvFixture('plain.csv'))
    ).rejects.toThrow(StorageFullError);
    expect(await repository.countRecords()).toMatchObject({
      seasons: 1,
      batches: 0,
      observations: 0,
    });
  });

  it('imports once when it is called twice', async () => {
    const rows = await parseContent(services, readCsvFixture('plain.csv'));
    await Promise.allSettled(
      [1, 2].map(() =>
        services.imports.commitImport(rows, DEFAULT_IMPORT_OPTIONS)
      )
    );
    expect(await repository.findBatches()).toHaveLength(3);
  });
});

describe('counts', () => {
  async function importObservedAt(cells) {
    await importContent(
      services,
      `Variety,Seeds,Sown,Sprouted,Count date\nKale,10,${cells}`
    );
    return (await repository.findObservations())[0].observedAt;
  }

  it('dates an undated count at local noon on the sow date', async () => {
    setTimeZone('Pacific/Auckland');
    expect(await importObservedAt('2026-03-01,5,')).toBe(
      '2026-02-28T23:00:00.000Z'
    );
  });

  it('dates a count by its own column', async () => {
    expect(await importObservedAt('2026-06-01,5,9 Jun 2026')).toBe(
      '2026-06-09T11:00:00.000Z'
    );
  });

  it('accepts a dated count without a sow date', async () => {
    expect(await importObservedAt(',5,2026-03-09')).toBe(
      '2026-03-09T12:00:00.000Z'
    );
  });

  it('does not date a count later today', async () => {
    expect(await importObservedAt('2027-03-01,5,2027-03-09')).toBe(
      '2027-03-09T08:00:00.000Z'
    );
  });
});

describe('seasons', () => {
  it('uses the season column, then the sow year, then the active season', async () => {
    await services.seasons.createSeason('Spring');
    await importContent(
      services,
      'Variety,Seeds,Sown,Season\nGarlic,9,2025-10-20,Winter\nKale,3,2025-04-01,\nLeek,3,2027-02-01,\nPea,3,,'
    );
    expect(await listBatchSeasonNames()).toEqual([
      'Winter',
      '2025',
      '2027',
      'Spring',
    ]);
  });

  it('creates a missing season open and inactive, starting at its first sowing', async () => {
    await importContent(services, readCsvFixture('plain.csv'));
    expect(await repository.findSeasons()).toMatchObject([
      { name: '2027', isActive: true },
      {
        name: '2026',
        isActive: false,
        archivedAt: null,
        startedAt: '2026-01-19',
      },
    ]);
  });

  it('creates one season for names that differ in case', async () => {
    await importContent(
      services,
      'Variety,Seeds,Season\nKale,3,Été\nLeek,3,ete'
    );
    expect(await listBatchSeasonNames()).toEqual(['Été', 'Été']);
  });

  it('reports a row of an archived season', async () => {
    const [season] = await repository.findSeasons();
    await services.seasons.archiveSeason(season.id);
    const plan = await planContent(
      services,
      'Variety,Seeds,Sown\nKale,3,2027-02-01'
    );
    expect(plan.invalidRows).toMatchObject([
      {
        rowNumber: 2,
        causes: [
          'The season “2027” is archived. Restore it in Seasons first, then import this row.',
        ],
      },
    ]);
  });

  it('does not write to a season that was archived after the preview', async () => {
    const rows = await parseContent(
      services,
      'Variety,Seeds,Sown\nKale,3,2027-02-01'
    );
    await services.seasons.archiveSeason(
      (await repository.findSeasons())[0].id
    );
    await expect(
      services.imports.commitImport(rows, DEFAULT_IMPORT_OPTIONS)
    ).rejects.toMatchObject({
      userMessage: 'None of these rows can be imported.',
    });
  });
});

describe('duplicates', () => {
  const CONTENT =
    'Variety,Location,Seeds,Sown\nTOMATO,,20,2027-03-01\nTomato,Shed,20,2027-03-01\nTomato,,21,2027-03-01\nTomato,,20,2027-03-02';

  beforeEach(() => services.batches.createBatch(buildBatchInput()));

  it('skips only the row that repeats variety, location, quantity and sow date', async () => {
    const plan = await planContent(services, CONTENT);
    expect(plan.skippedRows.map(row => row.source.rowNumber)).toEqual([2]);
  });

  it('imports a duplicate on request', async () => {
    await importContent(services, CONTENT, { includesDuplicates: true });
    expect(await repository.findBatches()).toHaveLength(5);
  });

  it('keeps identical rows of one file', async () => {
    const plan = await planContent(services, 'Variety,Seeds\nKale,3\nKale,3');
    expect(plan.plannedRows).toHaveLength(2);
  });
});

describe('old rows', () => {
  const CONTENT =
    'Variety,Seeds,Sown,Status\nKale,3,2026-03-08,\nLeek,3,2026-03-09,\nPea,3,,\nDill,3,2025-05-01,done';

  it('counts the unfinished rows sown more than a year ago', async () => {
    expect((await planContent(services, CONTENT)).oldRowCount).toBe(1);
  });

  it.each([
    [false, ['sown', 'sown', 'planned', 'done']],
    [true, ['done', 'sown', 'planned', 'done']],
  ])(
    'with marksOldRowsDone=%s gives the statuses %j',
    async (marksOldRowsDone, statuses) => {
      await importContent(services, CONTENT, { marksOldRowsDone });
      expect(
        (await repository.findBatches()).map(batch => batch.status)
      ).toEqual(statuses);
    }
  );
});
