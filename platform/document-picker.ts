import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import type { DocumentPicker } from '@/types/files';

import { moveTemporaryFile, replaceFile } from './storage-writes';

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    const result = await getDocumentAsync({
      // Providers label zip and CSV files inconsistently.
      type: '*/*',
      // On Android the picker copies on the main thread, into a directory that
      // Expo Go cannot read. On iOS the system has already made a copy.
      copyToCacheDirectory: false,
    });
    const asset = result.assets?.[0];
    if (!asset) return null;

    const path = `imports/${randomUUID()}`;
    if (Platform.OS === 'android') {
      // File.copy trusts the descriptor's size, which is 0 when a provider
      // streams the document through a pipe. copyAsync reads to the end.
      await replaceFile(path, asset.size ?? 0, target =>
        copyAsync({ from: asset.uri, to: target.uri })
      );
    } else {
      await moveTemporaryFile(asset.uri, path);
    }
    return { name: asset.name, path };
  },
};
