import * as fc from 'fast-check';

import { createTestServices } from '../../support/test-services';
import {
  buildRecords,
  loadContent,
  readFixture,
  restoreBytes,
  storeRecords,
  validateBytes,
} from './backup-support';

const MUTATIONS = {
  flipBit: (bytes, index, value) =>
    bytes.with(index, bytes[index] ^ (1 << (value % 8))),
  replaceByte: (bytes, index, value) => bytes.with(index, value),
  maximizeField: (bytes, index) => bytes.slice().fill(0xff, index, index + 4),
  clearField: (bytes, index) => bytes.slice().fill(0, index, index + 4),
  truncate: (bytes, index) => bytes.slice(0, index + 1),
  insertByte: (bytes, index, value) =>
    Uint8Array.from([...bytes].toSpliced(index, 0, value)),
  removeRange: (bytes, index, value) =>
    Uint8Array.from([...bytes].toSpliced(index + 1, value)),
};

const DIRECTORY_BYTES = 400;

// Half of the mutations fall in the central directory, at the end of the file.
const mutation = fc.record({
  name: fc.constantFrom(...Object.keys(MUTATIONS)),
  distanceFromEnd: fc.oneof(fc.nat(DIRECTORY_BYTES), fc.nat()),
  value: fc.nat(255),
});

function applyMutation(bytes, { name, distanceFromEnd, value }) {
  const index = bytes.length - 1 - (distanceFromEnd % bytes.length);
  return MUTATIONS[name](bytes, index, value);
}

it.each([
  'v1/backup.zip',
  'rezipped/data-descriptors.zip',
  'rezipped/zip64.zip',
])(
  'rejects each mutation of %s, or restores exactly the original content',
  async fixturePath => {
    const bytes = readFixture(fixturePath);
    const original = await createTestServices();
    await restoreBytes(original.services, bytes);
    const backupContent = await loadContent(original.platform);

    await fc.assert(
      fc.asyncProperty(
        fc.array(mutation, { minLength: 1, maxLength: 3 }),
        async mutations => {
          const { services, platform } = await createTestServices();
          await storeRecords(platform, buildRecords());
          const previousContent = await loadContent(platform);

          const backup = await validateBytes(
            services,
            mutations.reduce(applyMutation, bytes)
          );
          const isValid = backup.status === 'valid';
          if (isValid) await services.restore.restoreBackup(backup);

          expect(await loadContent(platform)).toEqual(
            isValid ? backupContent : previousContent
          );
        }
      ),
      { seed: 20270309, numRuns: 600 }
    );
  }
);
