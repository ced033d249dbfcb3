import { fileStore } from '@/platform/file-store';
import { StorageFullError } from '@/types/errors';

import { mockDisk } from './mocks/expo-file-system';

jest.mock('expo-file-system', () =>
  jest.requireActual('./mocks/expo-file-system')
);

const BYTES = Uint8Array.of(1, 2, 3, 4, 5);

beforeEach(() => mockDisk.reset());

describe('paths', () => {
  it.each([
    ['photos/a.jpg', 'file:///containers/A/Documents/photos/a.jpg'],
    ['imports/a.jpg', 'file:///containers/A/Caches/imports/a.jpg'],
    ['exports/a.zip', 'file:///containers/A/Caches/exports/a.zip'],
  ])('stores %s at %s', (path, expectedUri) => {
    expect(fileStore.getUri(path)).toBe(expectedUri);
  });

  it('loads photos after the documents directory moves', async () => {
    await fileStore.writeFile('photos/a.jpg', BYTES);

    mockDisk.moveContainer('file:///containers/B');

    expect(mockDisk.readFile(fileStore.getUri('photos/a.jpg'))).toEqual(BYTES);
    expect(await fileStore.listFiles('photos')).toEqual(['photos/a.jpg']);
  });

  it.each([
    'a.jpg',
    'photos/',
    'photos/..',
    'photos/../SQLite/sowbook.db',
    'SQLite/sowbook.db',
    'file:///containers/A/Documents/photos/a.jpg',
  ])('rejects the path %s', async path => {
    await expect(fileStore.deleteFile(path)).rejects.toThrow(
      'Invalid storage path'
    );
  });
});

describe('reads', () => {
  it('lists no files in a missing directory', async () => {
    expect(await fileStore.listFiles('exports')).toEqual([]);
  });

  it('lists names without URI encoding', async () => {
    await fileStore.writeFile('exports/2027 (2).csv', BYTES);

    expect(await fileStore.listFiles('exports')).toEqual([
      'exports/2027 (2).csv',
    ]);
  });

  it('distinguishes a missing file from an empty one', async () => {
    await fileStore.writeFile('photos/empty.jpg', new Uint8Array());

    expect(await fileStore.getFileSize('photos/empty.jpg')).toBe(0);
    expect(await fileStore.getFileSize('photos/missing.jpg')).toBeNull();
  });

  it('reads ranges in any order, up to the end of the file', async () => {
    await fileStore.writeFile('imports/a', BYTES);

    const reader = await fileStore.openReader('imports/a');

    expect(reader.size).toBe(5);
    expect(await reader.readRange(3, 10)).toEqual(Uint8Array.of(4, 5));
    expect(await reader.readRange(0, 2)).toEqual(Uint8Array.of(1, 2));
  });

  it('closes the handle of a reader', async () => {
    await fileStore.writeFile('imports/a', BYTES);

    await (await fileStore.openReader('imports/a')).close();

    expect(mockDisk.openHandleCount).toBe(0);
  });
});

describe('writes', () => {
  it('replaces a longer file', async () => {
    await fileStore.writeFile('photos/a.jpg', BYTES);

    await fileStore.writeFile('photos/a.jpg', Uint8Array.of(9));

    expect(await fileStore.readFile('photos/a.jpg')).toEqual(Uint8Array.of(9));
  });

  it('copies over an existing file and keeps the source', async () => {
    await fileStore.writeFile('imports/a.jpg', BYTES);
    await fileStore.writeFile('photos/a.jpg', Uint8Array.of(9));

    await fileStore.copyFile('imports/a.jpg', 'photos/a.jpg');

    expect(await fileStore.readFile('photos/a.jpg')).toEqual(BYTES);
    expect(await fileStore.readFile('imports/a.jpg')).toEqual(BYTES);
  });

  it('appends to a writer from an empty file', async () => {
    await fileStore.writeFile('exports/a.zip', BYTES);

    const writer = await fileStore.openWriter('exports/a.zip');
    await writer.append(Uint8Array.of(7));
    await writer.append(Uint8Array.of(8, 9));
    await writer.close();

    expect(await fileStore.readFile('exports/a.zip')).toEqual(
      Uint8Array.of(7, 8, 9)
    );
    expect(mockDisk.openHandleCount).toBe(0);
  });

  it('deletes a file, and resolves when it is already missing', async () => {
    await fileStore.writeFile('photos/a.jpg', BYTES);

    await fileStore.deleteFile('photos/a.jpg');
    await fileStore.deleteFile('photos/a.jpg');

    expect(mockDisk.listUris()).toEqual([]);
  });
});

describe('full disk', () => {
  it('keeps the existing file when its replacement cannot fit', async () => {
    mockDisk.capacityBytes = 6;
    await fileStore.writeFile('photos/a.jpg', BYTES);

    await expect(
      fileStore.writeFile('photos/a.jpg', new Uint8Array(10))
    ).rejects.toThrow(StorageFullError);
    expect(await fileStore.readFile('photos/a.jpg')).toEqual(BYTES);
  });

  it('rejects a copy that cannot fit', async () => {
    mockDisk.capacityBytes = 6;
    await fileStore.writeFile('imports/a.jpg', BYTES);

    await expect(
      fileStore.copyFile('imports/a.jpg', 'photos/a.jpg')
    ).rejects.toThrow(StorageFullError);
  });

  it('rejects an append that fills the disk', async () => {
    mockDisk.capacityBytes = 6;
    const writer = await fileStore.openWriter('exports/a.zip');
    await writer.append(BYTES);

    await expect(writer.append(BYTES)).rejects.toThrow(StorageFullError);
  });

  it('recognises ENOSPC when only reserved blocks are free', async () => {
    mockDisk.capacityBytes = 2;
    mockDisk.reservedBytes = 128 * 1024 ** 2;
    mockDisk.noSpaceMessage = 'write failed: ENOSPC (No space left on device)';

    await expect(fileStore.writeFile('photos/a.jpg', BYTES)).rejects.toThrow(
      StorageFullError
    );
  });

  it('leaves no partial file or open handle after a failed write', async () => {
    mockDisk.capacityBytes = 2;
    mockDisk.reservedBytes = 100;

    await expect(fileStore.writeFile('photos/a.jpg', BYTES)).rejects.toThrow();

    expect(mockDisk.listUris()).toEqual([]);
    expect(mockDisk.openHandleCount).toBe(0);
  });

  it('keeps the original error when the disk has space', async () => {
    await expect(
      fileStore.copyFile('imports/missing.jpg', 'photos/a.jpg')
    ).rejects.toThrow('File does not exist');
  });
});
