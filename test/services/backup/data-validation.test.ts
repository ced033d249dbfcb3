import { PHOTO_BYTES } from '../../fakes/fake-pickers';
import {
  buildObservation,
  buildSeason,
  createTestId,
} from '../../support/builders';
import { createTestServices } from '../../support/test-services';
import { buildBackupData, validateBytes } from './backup-support';
import { buildZip } from './zip-builder';

const UNKNOWN_ID = 'ffffffff-0000-4000-8000-000000000000';

async function validateJson(json, photoPath = 'photos/unused.jpg') {
  const { services } = await createTestServices();
  const bytes = buildZip([
    { name: 'data.json', content: JSON.stringify(json) },
    { name: photoPath, content: PHOTO_BYTES },
  ]);
  return validateBytes(services, bytes);
}

/** Validates a valid backup after `mutateData` has changed it. */
function validateMutation(mutateData) {
  const data = buildBackupData();
  const { photoPath } = data.observations[0];
  mutateData(data);
  return validateJson(data, photoPath);
}

async function listErrors(mutateData) {
  return (await validateMutation(mutateData)).errors?.messages ?? [];
}

describe('field rules', () => {
  // prettier-ignore
  it.each([
    ['seasons', 'name', '', 'Season 1 has no name.'],
    ['seasons', 'startedAt', '2027-02-30', 'The season “2027” has an invalid start date (“2027-02-30”).'],
    ['seasons', 'archivedAt', 5, 'The season “2027” has an invalid archive date (5).'],
    ['seasons', 'isActive', 1, 'The season “2027” has an invalid active setting (1).'],
    ['batches', 'variety', ' ', 'Batch 1 has an invalid variety (“ ”).'],
    ['batches', 'location', null, 'The batch “Tomato” has no location.'],
    ['batches', 'seedQuantity', 0, 'The batch “Tomato” has an invalid seed quantity (0).'],
    ['batches', 'seedQuantity', 10_001, 'The batch “Tomato” has an invalid seed quantity (10001).'],
    ['batches', 'seedQuantity', 20.5, 'The batch “Tomato” has an invalid seed quantity (20.5).'],
    ['batches', 'seedQuantity', '20', 'The batch “Tomato” has an invalid seed quantity (“20”).'],
    ['batches', 'seedQuantity', undefined, 'The batch “Tomato” has no seed quantity.'],
    ['batches', 'sowDate', '1/3/2027', 'The batch “Tomato” has an invalid sow date (“1/3/2027”).'],
    ['batches', 'germStartDays', -1, 'The batch “Tomato” has an invalid window start (-1).'],
    ['batches', 'germEndDays', 366, 'The batch “Tomato” has an invalid window end (366).'],
    ['batches', 'germEndDays', 4, 'The batch “Tomato” has an invalid window end (4).'],
    ['batches', 'transplantDays', 731, 'The batch “Tomato” has an invalid transplant target (731).'],
    ['batches', 'status', 'lost', 'The batch “Tomato” has an invalid status (“lost”).'],
    ['batches', 'archived', {}, 'The batch “Tomato” has an invalid archive setting.'],
    ['batches', 'createdAt', 'soon', 'The batch “Tomato” has an invalid creation date (“soon”).'],
    ['observations', 'id', '7', 'The observation on 9 March has an invalid ID (“7”).'],
    ['observations', 'observedAt', '2027-03-09T08:00', 'Observation 1 has an invalid date (“2027-03-09T08:00”).'],
    ['observations', 'sproutedCount', -1, 'The observation on 9 March has an invalid sprouted count (-1).'],
    ['observations', 'heightMm', 5000.1, 'The observation on 9 March has an invalid height (5000.1).'],
    ['observations', 'heightMm', 1.25, 'The observation on 9 March has an invalid height (1.25).'],
    ['tasks', 'title', '', 'Task 1 has no title.'],
    ['tasks', 'type', 'chore', 'The task “Water” has an invalid type (“chore”).'],
    ['tasks', 'dueAt', null, 'The task “Water” has no due date.'],
    ['tasks', 'repeatEveryDays', 0, 'The task “Water” has an invalid repeat (0).'],
    ['tasks', 'repeatEveryDays', 61, 'The task “Water” has an invalid repeat (61).'],
    ['tasks', 'completedAt', true, 'The task “Water” has an invalid completion date (true).'],
    ['starterOffsets', 'germEndDays', 1, 'The starter offset “Quick” has an invalid window end (1).'],
  ])('rejects %s.%s = %j', async (listName, fieldName, value, expectedMessage) => {
    expect(
      await listErrors(data => (data[listName][0][fieldName] = value))
    ).toEqual([expectedMessage]);
  });

  it.each([
    ['seasons', 'name', 60],
    ['batches', 'variety', 80],
    ['batches', 'location', 80],
    ['batches', 'seedSource', 80],
    ['batches', 'nextStep', 140],
    ['batches', 'notes', 2000],
    ['observations', 'notes', 2000],
    ['tasks', 'title', 100],
    ['starterOffsets', 'label', 60],
  ])('limits %s.%s to %i characters', async (listName, fieldName, length) => {
    const listErrorsAtLength = count =>
      listErrors(data => (data[listName][0][fieldName] = 'x'.repeat(count)));

    expect(await listErrorsAtLength(length)).toEqual([]);
    expect(await listErrorsAtLength(length + 1)).toHaveLength(1);
  });
});

describe('rules between records', () => {
  it.each([
    [
      'a batch without its season',
      data => (data.batches[0].seasonId = UNKNOWN_ID),
      'The batch “Tomato” belongs to a season that isn’t in this backup.',
    ],
    [
      'an observation without its batch',
      data => (data.observations[0].batchId = UNKNOWN_ID),
      'The observation on 9 March belongs to a batch that isn’t in this backup.',
    ],
    [
      'a reference to a record of another type',
      data => (data.tasks[0].batchId = data.seasons[0].id),
      'The task “Water” belongs to a batch that isn’t in this backup.',
    ],
    [
      'a task without its season',
      data => (data.tasks[0].seasonId = UNKNOWN_ID),
      'The task “Water” belongs to a season that isn’t in this backup.',
    ],
    [
      'a duplicate id within a list',
      data => data.batches.push({ ...data.batches[0], variety: 'Basil' }),
      'The batch “Basil” has the same ID as another record.',
    ],
    [
      'a duplicate id across lists',
      data => (data.tasks[0].id = data.batches[0].id),
      'The task “Water” has the same ID as another record.',
    ],
    [
      'sproutedCount above seedQuantity',
      data => (data.observations[0].sproutedCount = 21),
      'The observation on 9 March counts 21 sprouts, but “Tomato” has only 20 seeds.',
    ],
    [
      'a photoPath without an entry',
      data => (data.observations[0].photoPath = 'photos/other.jpg'),
      'The observation on 9 March has a photo that isn’t in this backup.',
    ],
    [
      'a photoPath that names data.json',
      data => (data.observations[0].photoPath = 'data.json'),
      'The observation on 9 March has a photo that isn’t in this backup.',
    ],
    [
      'no active season',
      data => (data.seasons[0].isActive = false),
      'The backup has no active season.',
    ],
    [
      'two active seasons',
      data => data.seasons.push(buildSeason()),
      'The backup has 2 active seasons instead of one.',
    ],
    [
      'an archived active season',
      data => (data.seasons[0].archivedAt = '2027-03-01'),
      'The season “2027” is both active and archived.',
    ],
  ])('rejects %s', async (_title, mutateData, expectedMessage) => {
    expect(await listErrors(mutateData)).toEqual([expectedMessage]);
  });
});

describe('document rules', () => {
  const UNKNOWN_VERSION_MESSAGE =
    'This file isn’t a Sowbook backup: it has no version that Sowbook knows.';

  it.each([
    [
      'a newer schemaVersion',
      data => Object.assign(data, { schemaVersion: 2, batches: 'new format' }),
      'Update Sowbook to open this backup. It was made by a newer version.',
    ],
    [
      'a missing schemaVersion',
      data => delete data.schemaVersion,
      UNKNOWN_VERSION_MESSAGE,
    ],
    [
      'a missing exportedAt',
      data => delete data.exportedAt,
      'The backup has no export date.',
    ],
    [
      'a missing list',
      data => delete data.starterOffsets,
      'The backup has no list of starter offsets.',
    ],
    [
      'a record that is not an object',
      data => data.tasks.push(null),
      'Task 2 can’t be read.',
    ],
    [
      'missing settings',
      data => delete data.settings,
      'The settings section can’t be read.',
    ],
    [
      'an invalid reminderDefaultTime',
      data => (data.settings.reminderDefaultTime = '25:00'),
      'The settings section has an invalid default reminder time (“25:00”).',
    ],
  ])('rejects %s', async (_title, mutateData, expectedMessage) => {
    expect(await listErrors(mutateData)).toEqual([expectedMessage]);
  });

  it.each([[null], [[]], ['text'], [1]])('rejects the JSON %j', async json => {
    expect((await validateJson(json)).errors.messages).toEqual([
      UNKNOWN_VERSION_MESSAGE,
    ]);
  });

  it('gives seedSource a default', async () => {
    const backup = await validateMutation(
      data => delete data.batches[0].seedSource
    );

    expect(backup.data.batches[0].seedSource).toBe('');
  });

  it('converts an instant with an offset to UTC', async () => {
    const backup = await validateMutation(
      data => (data.tasks[0].dueAt = '2027-03-09T09:00:00-05:00')
    );

    expect(backup.data.tasks[0].dueAt).toBe('2027-03-09T14:00:00.000Z');
  });

  it('lists the first 5 errors and counts the rest', async () => {
    const { errors } = await validateMutation(data => {
      data.observations = Array.from({ length: 8 }, () =>
        buildObservation({ batchId: createTestId() })
      );
    });

    expect(errors.messages).toHaveLength(5);
    expect(errors.describeUnlisted()).toBe('And 3 more problems.');
  });

  it('stops at 10,000 errors', async () => {
    const { errors } = await validateMutation(
      data => (data.observations = Array(1_000_000).fill(0))
    );

    expect(errors.describeUnlisted()).toBe('And at least 9,995 more problems.');
  });
});
