import * as fc from 'fast-check';

import { createTestId } from '../../support/builders';
import {
  createSqlRepository,
  createTestServices,
} from '../../support/test-services';
import { loadContent, restoreBytes } from './backup-support';

const generateText = maxLength =>
  fc
    .string({ unit: 'binary', maxLength: maxLength / 2 })
    .filter(text => !text.includes('\0'));
const generateName = maxLength =>
  generateText(maxLength).filter(text => /\S/.test(text));
const generateInteger = (min, max) => fc.integer({ min, max });
const generateRecord = shape => fc.record(shape, { noNullPrototype: true });

const instant = fc
  .date({
    min: new Date('1900-01-01T00:00:00Z'),
    max: new Date('2999-12-31T00:00:00Z'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString());
const calendarDate = instant.map(text => text.slice(0, 10));
const offsets = {
  germStartDays: generateInteger(0, 100),
  germEndDays: generateInteger(100, 365),
  transplantDays: fc.option(generateInteger(0, 730)),
};
const photo = fc.oneof(
  fc.uint8Array({ maxLength: 200 }),
  fc.uint8Array({ minLength: 16_000, maxLength: 40_000, size: 'max' }),
  // The signature of a zip's end record.
  fc.constant(Uint8Array.from([0x50, 0x4b, 5, 6, ...Array(18).fill(0)]))
);

const task = generateRecord({
  title: generateName(100),
  type: fc.constantFrom('care', 'observation'),
  dueAt: instant,
  repeatEveryDays: fc.option(generateInteger(1, 60)),
  reminderOn: fc.boolean(),
  completedAt: fc.option(instant),
});
const observation = generateRecord({
  observedAt: instant,
  sproutedCount: generateInteger(0, 50),
  heightMm: fc.option(generateInteger(0, 50_000).map(tenths => tenths / 10)),
  notes: generateText(2000),
  createdAt: instant,
  photo: fc.option(photo, { freq: 2 }),
});
const batch = generateRecord({
  variety: generateName(80),
  location: generateText(80),
  seedSource: generateText(80),
  seedQuantity: generateInteger(50, 10_000),
  sowDate: fc.option(calendarDate),
  ...offsets,
  nextStep: generateText(140),
  notes: generateText(2000),
  status: fc.constantFrom('planned', 'done'),
  archived: fc.boolean(),
  createdAt: instant,
  updatedAt: instant,
  observations: fc.array(observation, { maxLength: 4 }),
  tasks: fc.array(task, { maxLength: 2 }),
});
const season = generateRecord({
  name: generateName(60),
  startedAt: calendarDate,
  archivedAt: fc.option(calendarDate),
  batches: fc.array(batch, { maxLength: 3 }),
  tasks: fc.array(task, { maxLength: 2 }),
});
const dataSet = generateRecord({
  seasons: fc.array(season, { minLength: 1, maxLength: 3 }),
  starterOffsets: fc.array(
    generateRecord({ label: generateName(60), ...offsets })
  ),
  reminderDefaultTime: instant.map(text => text.slice(11, 16)),
});

/** Flattens the generated tree into rows and files. The first season is the active one. */
async function storeDataSet({ repository, files }, tree) {
  const lists = {
    seasons: [],
    batches: [],
    observations: [],
    tasks: [],
    starterOffsets: [],
  };
  function addRecord(listName, fields) {
    const id = createTestId();
    lists[listName].push({ ...fields, id });
    return id;
  }
  const addTasks = (tasks, seasonId, batchId) =>
    tasks.forEach(fields =>
      addRecord('tasks', { ...fields, seasonId, batchId, notificationId: null })
    );

  for (const [index, seasonNode] of tree.seasons.entries()) {
    const seasonId = addRecord('seasons', {
      ...seasonNode,
      isActive: index === 0,
      archivedAt: index === 0 ? null : seasonNode.archivedAt,
    });
    addTasks(seasonNode.tasks, seasonId, null);
    for (const batchNode of seasonNode.batches) {
      const batchId = addRecord('batches', { ...batchNode, seasonId });
      addTasks(batchNode.tasks, seasonId, batchId);
      for (const node of batchNode.observations) {
        const photoPath = node.photo && `photos/${createTestId()}.jpg`;
        if (photoPath) await files.writeFile(photoPath, node.photo);
        addRecord('observations', { ...node, batchId, photoPath });
      }
    }
  }
  tree.starterOffsets.forEach(fields => addRecord('starterOffsets', fields));
  const { reminderDefaultTime } = tree;
  await repository.replaceAllRecords({
    ...lists,
    settings: { reminderDefaultTime, backupSchemaVersion: 1 },
  });
}

/** Only `done` is a stored fact: a restore derives every other status. */
async function loadComparableContent(platform) {
  const content = await loadContent(platform);
  return {
    ...content,
    batches: content.batches.map(item => ({
      ...item,
      status: item.status === 'done',
    })),
    observations: content.observations.map(item => ({
      ...item,
      photo: item.photo && Buffer.from(item.photo).toString('base64'),
    })),
  };
}

async function createSqlServices() {
  return createTestServices({ repository: await createSqlRepository() });
}

it('restores equal records and identical photos for random data sets', async () => {
  await fc.assert(
    fc.asyncProperty(dataSet, async tree => {
      const source = await createSqlServices();
      await storeDataSet(source.platform, tree);
      await source.services.backups.exportBackup();
      const [{ bytes }] = source.platform.shareSheet.sharedFiles;
      const target = await createSqlServices();

      await restoreBytes(target.services, bytes);

      expect(await loadComparableContent(target.platform)).toEqual(
        await loadComparableContent(source.platform)
      );
    }),
    { seed: 20270309, numRuns: 50 }
  );
});
