import { File, Paths } from 'expo-file-system';

import { StorageFullError } from '@/types/errors';

import { deleteIfExists, resolveFile } from './storage-paths';

/** A write can fail this far above zero, because of file system overhead. */
const FREE_SPACE_MARGIN_BYTES = 8 * 1024 * 1024;

// On Android, availableDiskSpace includes blocks that only the system can use.
const NO_SPACE_PATTERN = /ENOSPC|No space left on device/;

/** Runs `operation`, and maps a failure on a full disk to `StorageFullError`. */
export async function detectFullStorage<Result>(
  operation: () => Result | Promise<Result>
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    const availableBytes = Paths.availableDiskSpace;
    if (
      availableBytes < FREE_SPACE_MARGIN_BYTES ||
      NO_SPACE_PATTERN.test(String(error))
    ) {
      throw new StorageFullError(
        `File write failed: availableBytes=${availableBytes}`,
        { cause: error }
      );
    }
    throw error;
  }
}

/**
 * Replaces the file at `path` with the one that `createFile` makes at `target`.
 * A failure leaves no partial file.
 */
export async function replaceFile(
  path: string,
  requiredBytes: number,
  createFile: (target: File) => void | Promise<void>
): Promise<void> {
  const target = resolveFile(path);
  const availableBytes = Paths.availableDiskSpace;
  if (availableBytes < requiredBytes) {
    throw new StorageFullError(
      `Insufficient storage: requiredBytes=${requiredBytes}, availableBytes=${availableBytes}`
    );
  }
  try {
    await detectFullStorage(() => {
      target.parentDirectory.create({ intermediates: true, idempotent: true });
      deleteIfExists(target);
      return createFile(target);
    });
  } catch (error) {
    deleteIfExists(target);
    throw error;
  }
}

/** Moves a library's temporary file to `path`, or deletes it on failure. */
export async function moveTemporaryFile(
  sourceUri: string,
  path: string
): Promise<void> {
  try {
    // A move within one volume needs no free space.
    await replaceFile(path, 0, target => new File(sourceUri).move(target));
  } finally {
    deleteIfExists(new File(sourceUri));
  }
}
