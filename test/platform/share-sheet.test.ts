import { shareAsync } from 'expo-sharing';

import { shareSheet } from '@/platform/share-sheet';

import { mockDisk } from './mocks/expo-file-system';

jest.mock('expo-file-system', () =>
  jest.requireActual('./mocks/expo-file-system')
);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => mockDisk.reset());

it.each([
  ['zip', 'application/zip'],
  ['csv', 'text/csv'],
] as const)('shares a %s file by URI as %s', async (fileType, mimeType) => {
  await shareSheet.shareFile(`exports/a.${fileType}`, fileType);

  expect(shareAsync).toHaveBeenLastCalledWith(
    `file:///containers/A/Caches/exports/a.${fileType}`,
    { mimeType }
  );
});
