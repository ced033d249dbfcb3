import { shareAsync } from 'expo-sharing';

import type { ExportFileType, ShareSheet } from '@/types/files';

import { resolveFile } from './storage-paths';

// Android only: iOS takes the type from the file name's extension.
const MIME_TYPES: Record<ExportFileType, string> = {
  zip: 'application/zip',
  csv: 'text/csv',
};

export const shareSheet: ShareSheet = {
  async shareFile(path, fileType) {
    await shareAsync(resolveFile(path).uri, { mimeType: MIME_TYPES[fileType] });
  },
};
