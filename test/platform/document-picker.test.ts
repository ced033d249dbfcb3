import { getDocumentAsync } from 'expo-document-picker';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { documentPicker } from '@/platform/document-picker';
import { fileStore } from '@/platform/file-store';
import { StorageFullError } from '@/types/errors';

import { mockDisk } from './mocks/expo-file-system';

jest.mock('expo-file-system', () =>
  jest.requireActual('./mocks/expo-file-system')
);
jest.mock('expo-file-system/legacy', () => ({ copyAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid' }));

const BYTES = Uint8Array.of(1, 2, 3);
const CONTENT_URI = 'content://provider/document/1';

/** Android returns the provider's URI; iOS returns a copy in the app's inbox. */
function selectDocument(name: string) {
  const uri =
    Platform.OS === 'android'
      ? CONTENT_URI
      : mockDisk.addFile('file:///containers/A/tmp/Inbox/copy', BYTES);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri, name, size: BYTES.length, lastModified: 0 }],
  });
}

beforeEach(() => {
  mockDisk.reset();
  jest.mocked(copyAsync).mockImplementation(async ({ from, to }) => {
    if (from !== CONTENT_URI) throw new Error(`Unknown document: from=${from}`);
    mockDisk.writeFile(to, BYTES);
  });
});

it('stores the document in imports under a generated name', async () => {
  selectDocument('Seeds [2027].csv');

  expect(await documentPicker.pickDocument()).toEqual({
    name: 'Seeds [2027].csv',
    path: 'imports/uuid',
  });
  expect(await fileStore.readFile('imports/uuid')).toEqual(BYTES);
});

it('leaves no other copy', async () => {
  selectDocument('backup.zip');

  await documentPicker.pickDocument();

  expect(mockDisk.listUris()).toEqual([fileStore.getUri('imports/uuid')]);
});

it("accepts any file type and disables the picker's cache copy", async () => {
  selectDocument('backup.zip');

  await documentPicker.pickDocument();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: '*/*',
    copyToCacheDirectory: false,
  });
});

it('returns null when the user cancels', async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocument()).toBeNull();
});

if (Platform.OS === 'android') {
  it('rejects with StorageFullError when the copy cannot fit', async () => {
    selectDocument('backup.zip');
    mockDisk.capacityBytes = 2;

    await expect(documentPicker.pickDocument()).rejects.toThrow(
      StorageFullError
    );
  });
}
