import { OperationCancelledError } from '@/services/backup/operation-monitor';

import { PHOTO_BYTES } from '../../fakes/fake-pickers';
import { createTestServices } from '../../support/test-services';
import {
  buildBackupData,
  buildBackupZip,
  listBackupEntries,
  loadContent,
  readFixture,
  restoreBytes,
  validateBytes,
} from './backup-support';
import { buildZip } from './zip-builder';

const [DATA_ENTRY, PHOTO_ENTRY] = listBackupEntries(buildBackupData());

async function listErrors(bytes) {
  const { services } = await createTestServices();
  return (await validateBytes(services, bytes)).errors?.messages ?? [];
}

function flipBit(bytes, content) {
  const index = Buffer.from(bytes).indexOf(content);
  return bytes.with(index, bytes[index] ^ 1);
}

describe('invalid archives', () => {
  const NOT_ZIP_MESSAGE =
    'This file isn’t a Sowbook backup. A backup is a .zip file.';
  const DAMAGED_PHOTO_MESSAGE =
    'The observation on 9 March has a damaged photo.';
  const UNREADABLE_DATA_MESSAGE =
    'The records in this backup (data.json) can’t be read.';
  const UNSAFE_NAME_MESSAGE =
    'This backup holds a file whose name points outside the backup.';
  const buildZipWithPhoto = overrides =>
    buildZip([DATA_ENTRY, { ...PHOTO_ENTRY, ...overrides }]);
  const buildZipWithData = overrides =>
    buildZip([{ ...DATA_ENTRY, ...overrides }, PHOTO_ENTRY]);
  const buildZipWithExtra = overrides =>
    buildZip([DATA_ENTRY, PHOTO_ENTRY, { content: '', ...overrides }]);

  it.each([
    ['an empty file', () => new Uint8Array(), NOT_ZIP_MESSAGE],
    [
      'a text file',
      () => new TextEncoder().encode('variety,seeds\nTomato,20\nBasil,12\n'),
      NOT_ZIP_MESSAGE,
    ],
    [
      'a truncated zip',
      () => buildBackupZip().slice(0, -1),
      'The end of this file is missing. It may not have finished copying or downloading.',
    ],
    [
      'a flipped bit in a photo',
      () => flipBit(buildBackupZip(), PHOTO_BYTES),
      DAMAGED_PHOTO_MESSAGE,
    ],
    [
      'a flipped bit in data.json',
      () => flipBit(buildBackupZip(), 'Tomato'),
      'This file is damaged.',
    ],
    [
      'a zip without data.json',
      () => buildZip([PHOTO_ENTRY]),
      'This zip isn’t a Sowbook backup: it has no data.json file.',
    ],
    [
      'a data.json that is not JSON',
      () => buildZipWithData({ content: '{"schemaVersion": 1,' }),
      UNREADABLE_DATA_MESSAGE,
    ],
    [
      'a data.json that is not UTF-8',
      () =>
        buildZipWithData({
          content: Buffer.from(
            DATA_ENTRY.content.replace('Tomato', 'Jalapeño'),
            'latin1'
          ),
        }),
      UNREADABLE_DATA_MESSAGE,
    ],
    [
      'duplicate entry names',
      () => buildZipWithExtra(PHOTO_ENTRY),
      'This backup holds two files with the same name.',
    ],
    [
      '../ in a name',
      () => buildZipWithExtra({ name: 'photos/../../database.sqlite' }),
      UNSAFE_NAME_MESSAGE,
    ],
    [
      '..\\ in a name',
      () => buildZipWithExtra({ name: '..\\photo.jpg' }),
      UNSAFE_NAME_MESSAGE,
    ],
    [
      'an absolute name',
      () => buildZipWithExtra({ name: '/photo.jpg' }),
      UNSAFE_NAME_MESSAGE,
    ],
    [
      'a photo that inflates past 25 MB',
      () =>
        buildZipWithPhoto({
          content: Buffer.alloc(25_000_001),
          isDeflated: true,
        }),
      'The observation on 9 March has a photo larger than the limit of 25 MB.',
    ],
    [
      'a photo that inflates past 25 MB and declares 1 KB',
      () =>
        buildZipWithPhoto({
          content: Buffer.alloc(26_000_000),
          isDeflated: true,
          declaredSize: 1000,
        }),
      DAMAGED_PHOTO_MESSAGE,
    ],
    [
      'a photo that inflates past 25 MB and declares 1 MB',
      () =>
        buildZipWithPhoto({
          content: Buffer.alloc(26_000_000),
          isDeflated: true,
          declaredSize: 1_000_000,
        }),
      DAMAGED_PHOTO_MESSAGE,
    ],
    [
      'a photo that inflates to less than it declares',
      () => buildZipWithPhoto({ isDeflated: true, declaredSize: 1000 }),
      DAMAGED_PHOTO_MESSAGE,
    ],
    [
      'a data.json past 100 MB',
      () => buildZipWithData({ isDeflated: true, declaredSize: 100_000_001 }),
      'The records in this backup are larger than the limit of 100 MB.',
    ],
    [
      'entries that inflate past 4 GiB in total',
      () => buildZipWithExtra({ name: 'large', declaredSize: 4_294_967_000 }),
      'This file holds more than the 4 GB that a backup can.',
    ],
    [
      '65,001 entries',
      () =>
        buildZip(
          Array.from({ length: 65_001 }, (_, index) => ({
            name: String(index),
            content: '',
          }))
        ),
      'This file holds more than the 65,000 files that a backup can.',
    ],
    [
      'a zip with a password',
      () => readFixture('rezipped/encrypted.zip'),
      'This file is locked with a password. Zip it again without one.',
    ],
    [
      'bzip2 compression',
      () => readFixture('rezipped/bzip2.zip'),
      'This file is compressed in a way that Sowbook can’t read. Zip it again with the standard settings.',
    ],
  ])('rejects %s', async (_title, createBytes, expectedMessage) => {
    expect(await listErrors(createBytes())).toEqual([expectedMessage]);
  });

  it('rejects a file past 4 GiB without reading it', async () => {
    const { services, platform } = await createTestServices();
    const readRange = jest.fn();
    platform.files.openReader = async () => ({
      size: 4_294_967_296,
      readRange,
      close: async () => undefined,
    });

    const { errors } = await validateBytes(services, new Uint8Array());

    expect(errors.messages).toEqual([
      'This file holds more than the 4 GB that a backup can.',
    ]);
    expect(readRange).not.toHaveBeenCalled();
  });
});

describe('archives from other tools', () => {
  // Info-ZIP 3.0 made these from v1/backup.zip. The last also has __MACOSX
  // entries and a byte-order mark.
  it.each(['data-descriptors.zip', 'zip64.zip', 'enclosing-directory.zip'])(
    'restores %s to the same content as the original',
    async fileName => {
      const original = await createTestServices();
      await restoreBytes(original.services, readFixture('v1/backup.zip'));
      const { services, platform } = await createTestServices();

      await restoreBytes(services, readFixture(`rezipped/${fileName}`));

      expect(await loadContent(platform)).toEqual(
        await loadContent(original.platform)
      );
    }
  );

  it('accepts backslashes in entry names', async () => {
    const name = PHOTO_ENTRY.name.replace('/', '\\');

    expect(
      await listErrors(buildZip([DATA_ENTRY, { ...PHOTO_ENTRY, name }]))
    ).toEqual([]);
  });

  it('accepts an archive comment', async () => {
    const bytes = buildZip([DATA_ENTRY, PHOTO_ENTRY], { comment: 'Spring' });

    expect(await listErrors(bytes)).toEqual([]);
  });

  it('inflates a photo of many blocks', async () => {
    const content = Uint8Array.from(
      { length: 700_000 },
      (_, index) => (Math.sin(index) * 1e6) & 0xff
    );
    const { services, platform } = await createTestServices();

    await restoreBytes(
      services,
      buildZip([DATA_ENTRY, { ...PHOTO_ENTRY, content, isDeflated: true }])
    );

    const [{ photo }] = (await loadContent(platform)).observations;
    expect(Buffer.compare(photo, content)).toBe(0);
  });
});

it('stops validating when cancelled', async () => {
  const { services } = await createTestServices();
  const controller = new AbortController();

  await expect(
    validateBytes(
      services,
      buildBackupZip(buildBackupData({ photoCount: 2 })),
      {
        signal: controller.signal,
        onProgress: () => controller.abort(),
      }
    )
  ).rejects.toThrow(OperationCancelledError);
});
