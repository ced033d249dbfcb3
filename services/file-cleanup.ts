import type { FileStore, StorageDirectory } from '@/types/files';

/**
 * For files that no row refers to. Never rejects: a file that cannot be
 * deleted now is deleted at the next launch.
 */
export async function deleteUnusedFiles(
  files: FileStore,
  paths: readonly string[]
): Promise<void> {
  for (const path of paths) await files.deleteFile(path).catch(() => undefined);
}

/** Deletes every file in `directory` except `retainedPaths`. */
export async function clearDirectory(
  files: FileStore,
  directory: StorageDirectory,
  retainedPaths: readonly string[] = []
): Promise<void> {
  const retainedPathSet = new Set(retainedPaths);
  const paths = await files.listFiles(directory);
  await deleteUnusedFiles(
    files,
    paths.filter(path => !retainedPathSet.has(path))
  );
}
