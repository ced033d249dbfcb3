import {
  buildBatch,
  buildObservation,
  buildRecordSet,
  buildSeason,
} from '../../support/builders';
import { createTestServices } from '../../support/test-services';
import { setTimeZone } from '../../support/time-zone';

/** The active season has the given records; an archived one has a Basil observation. */
async function exportCsv(scope, batchFields, ...observationFields) {
  const { services, platform, repository } = await createTestServices();
  const seasons = [
    buildSeason({ name: '2026', isActive: false, archivedAt: '2026-10-01' }),
    buildSeason(),
  ];
  const batches = [
    buildBatch({ seasonId: seasons[0].id, variety: 'Basil', sowDate: null }),
    buildBatch({ seasonId: seasons[1].id, ...batchFields }),
  ];
  const observations = [
    buildObservation({
      batchId: batches[0].id,
      observedAt: '2026-06-01T08:00:00.000Z',
    }),
    ...observationFields.map(fields =>
      buildObservation({ batchId: batches[1].id, ...fields })
    ),
  ];
  await repository.replaceAllRecords(
    buildRecordSet({ seasons, batches, observations })
  );
  await services.observationCsv.exportObservationCsv(scope);
  const [file] = platform.shareSheet.sharedFiles;
  const lines = new TextDecoder().decode(file.bytes).split('\r\n');
  return { file, header: lines[0], rows: lines.slice(1, -1) };
}

it('shares a dated file with the ten columns', async () => {
  const { file, header } = await exportCsv('activeSeason', {}, {});

  expect(file).toMatchObject({
    name: 'sowbook-observations-2027-03-09.csv',
    fileType: 'csv',
  });
  expect(header).toBe(
    'season,variety,location,seedQuantity,sowDate,observedAt,sproutedCount,heightMm,germinationRatePct,notes'
  );
});

it('gives each row of the active season its own rate', async () => {
  const { rows } = await exportCsv(
    'activeSeason',
    { seedQuantity: 40, location: 'Shelf' },
    {
      observedAt: '2027-03-09T07:00:00.000Z',
      sproutedCount: 23,
      heightMm: 2.5,
    },
    { observedAt: '2027-03-07T07:00:00.000Z', sproutedCount: 0 }
  );

  expect(rows).toEqual([
    '2027,Tomato,Shelf,40,2027-03-01,2027-03-07T07:00:00+00:00,0,,0,',
    '2027,Tomato,Shelf,40,2027-03-01,2027-03-09T07:00:00+00:00,23,2.5,58,',
  ]);
});

it('includes archived seasons for allSeasons', async () => {
  const { rows } = await exportCsv('allSeasons', {}, {});

  expect(rows).toEqual([
    '2026,Basil,,20,,2026-06-01T09:00:00+01:00,8,,40,',
    '2027,Tomato,,20,2027-03-01,2027-03-07T08:00:00+00:00,8,,40,',
  ]);
});

it('writes observedAt with the local UTC offset', async () => {
  setTimeZone('America/St_Johns');

  const { rows } = await exportCsv('activeSeason', {}, {});

  expect(rows[0]).toContain(',2027-03-07T04:30:00-03:30,');
});

it('keeps commas, quotes, line breaks and accents, and escapes a formula', async () => {
  const { rows } = await exportCsv(
    'activeSeason',
    { variety: 'Jalapeño', location: 'Shelf 2, left' },
    { notes: '=2 "leggy"\nseedlings' }
  );

  expect(rows).toEqual([
    `2027,Jalapeño,"Shelf 2, left",20,2027-03-01,2027-03-07T08:00:00+00:00,8,,40,"'=2 ""leggy""\nseedlings"`,
  ]);
});

it('refuses to share a file without rows', async () => {
  await expect(exportCsv('activeSeason', {})).rejects.toMatchObject({
    userMessage: 'There are no observations to export yet.',
  });
});
