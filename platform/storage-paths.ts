import { Directory, File, Paths } from 'expo-file-system';

import type { StorageDirectory } from '@/types/files';

const PATH_PATTERN = /^(photos|imports|exports)\/(?!\.\.?$)([^/\\]+)$/;

export function resolveDirectory(name: StorageDirectory): Directory {
  return new Directory(name === 'photos' ? Paths.document : Paths.cache, name);
}

/** Throws unless `path` is `<StorageDirectory>/<file name>`. */
export function resolveFile(path: string): File {
  const [, directoryName, fileName] = PATH_PATTERN.exec(path) ?? [];
  if (fileName === undefined) {
    throw new Error(`Invalid storage path: path=${path}`);
  }
  return new File(
    resolveDirectory(directoryName as StorageDirectory),
    fileName
  );
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
