import * as fc from 'fast-check';

import { importSpreadsheet } from '@/dev/inspect-file/spreadsheet';
import { loadBatchSummaries } from '@/services/batch-summaries';

import { buildBatchInput, buildObservationInput } from '../../support/builders';
import { createTestServices } from '../../support/test-services';
import { setTimeZone } from '../../support/time-zone';
import { writeDocument } from './import-helpers';

async function exportBytes({ services, platform }, scope = 'allSeasons') {
  await services.batchCsv.exportBatchCsv(scope);
  return platform.shareSheet.sharedFiles.at(-1).bytes;
}

async function exportLines(source, scope) {
  return new TextDecoder()
    .decode(await exportBytes(source, scope))
    .trimEnd()
    .split('\r\n');
}

/** Each batch without its ids and timestamps. */
async function describeBatches({ services, repository }) {
  const summaries = await loadBatchSummaries(
    services.context,
    await repository.findSeasons(),
    await repository.findBatches()
  );
  return summaries.map(({ batch, season, status, latestObservation }) => ({
    ...batch,
    id: null,
    seasonId: null,
    createdAt: null,
    updatedAt: null,
    status,
    seasonName: season.name,
    sproutedCount: latestObservation?.sproutedCount,
    observedAt: latestObservation?.observedAt,
  }));
}

async function expectRoundTrip(source) {
  const target = await createTestServices();
  const document = await writeDocument(
    target.services,
    await exportBytes(source)
  );
  expect(await importSpreadsheet(target.services, document)).toEqual([]);
  expect(await describeBatches(target)).toEqual(await describeBatches(source));
}

describe('exportBatchCsv', () => {
  it('writes the derived dates, the status and the latest count', async () => {
    const source = await createTestServices();
    const { batches, observations } = source.services;
    const { id } = await batches.createBatch(
      buildBatchInput({
        location: 'Shed',
        seedSource: 'Swap',
        nextStep: 'Pot up',
        notes: 'Warm, dark',
      })
    );
    await observations.createObservation(id, buildObservationInput());
    await observations.createObservation(
      id,
      buildObservationInput({
        observedAt: '2027-03-09T07:30:00.000Z',
        sproutedCount: 15,
      })
    );
    expect(await exportLines(source)).toEqual([
      'season,variety,location,seedSource,seedQuantity,sowDate,germStartDays,germEndDays,transplantDays,windowStartDate,windowEndDate,transplantDate,status,archived,sproutedCount,observedAt,germinationRatePct,nextStep,notes',
      '2027,Tomato,Shed,Swap,20,2027-03-01,5,10,42,2027-03-06,2027-03-11,2027-04-12,germinating,no,15,2027-03-09T07:30:00+00:00,75,Pot up,"Warm, dark"',
    ]);
  });

  it('leaves the unknown values of a planned batch empty', async () => {
    const source = await createTestServices();
    await source.services.batches.createBatch(
      buildBatchInput({
        sowDate: null,
        germStartDays: 0,
        germEndDays: 0,
        transplantDays: null,
      })
    );
    expect((await exportLines(source))[1]).toBe(
      '2027,Tomato,,,20,,,,,,,,planned,no,,,,,'
    );
  });

  it('exports only the active season in that scope', async () => {
    const source = await createTestServices();
    await source.services.batches.createBatch(buildBatchInput());
    await source.services.seasons.createSeason('Autumn');
    await source.services.batches.createBatch(
      buildBatchInput({ variety: 'Garlic' })
    );
    expect((await exportLines(source, 'activeSeason')).slice(1)).toEqual([
      expect.stringMatching(/^Autumn,Garlic,/),
    ]);
  });

  it('rejects a scope without batches', async () => {
    await expect(exportBytes(await createTestServices())).rejects.toMatchObject(
      { userMessage: 'There are no batches to export yet.' }
    );
  });
});

describe('importing a batch CSV', () => {
  it('restores done and archived state, offsets, counts and seasons', async () => {
    setTimeZone('America/Los_Angeles');
    const source = await createTestServices();
    const { batches, observations, seasons } = source.services;
    const doneBatch = await batches.createBatch(
      buildBatchInput({ notes: '=1+1\n"Dry", cold' })
    );
    await observations.createObservation(
      doneBatch.id,
      buildObservationInput({ observedAt: '2027-03-07T03:15:20.123Z' })
    );
    await batches.markDone(doneBatch.id, { deleteOpenTasks: false });
    await seasons.createSeason('-Winter-');
    const archivedBatch = await batches.createBatch(
      buildBatchInput({
        sowDate: '2024-11-02',
        germStartDays: 0,
        transplantDays: 0,
      })
    );
    await batches.setArchived(archivedBatch.id, true);
    await batches.createBatch(
      buildBatchInput({ variety: 'Total', sowDate: null })
    );
    await expectRoundTrip(source);
  });

  it('restores the identical planned batches of a succession', async () => {
    const source = await createTestServices();
    await source.services.batches.createSuccession(buildBatchInput(), {
      intervalDays: 14,
      count: 4,
    });
    await expectRoundTrip(source);
  });

  it('restores any typed text', async () => {
    const FRAGMENTS = [...' ,;\t|"\'=+-@1añ🌱', 'Total', 'Variety', 'sep=;'];
    const createText = fragments =>
      fc
        .array(fc.constantFrom(...fragments), { maxLength: 8 })
        .map(parts => parts.join('').trim());
    const line = createText(FRAGMENTS);
    const input = fc.record({
      variety: line.filter(Boolean),
      location: line,
      seedSource: line,
      nextStep: line,
      notes: createText([...FRAGMENTS, '\n']),
      sowDate: fc.constantFrom(null, '2027-02-03'),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(input, { minLength: 1, maxLength: 4 }),
        async inputs => {
          const source = await createTestServices();
          for (const item of inputs)
            await source.services.batches.createBatch(buildBatchInput(item));
          await expectRoundTrip(source);
        }
      ),
      { seed: 7, numRuns: 300 }
    );
  });
});
