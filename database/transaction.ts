import { StorageFullError } from '@/types/errors';
import type { SqlConnection } from '@/types/sql';

// expo-sqlite gives every failure the same error code, so only the text tells.
const DISK_FULL_MESSAGE = 'database or disk is full';

/**
 * Commits `operation`, or rolls it back and throws its error. The caller must
 * keep other statements off `connection` meanwhile.
 */
export async function runTransaction(
  connection: SqlConnection,
  operation: () => Promise<void>
): Promise<void> {
  try {
    await connection.executeScript('BEGIN IMMEDIATE');
    await operation();
    await connection.executeScript('COMMIT');
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back, as on a full disk.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    if (String(error).includes(DISK_FULL_MESSAGE)) {
      throw new StorageFullError(`Transaction failed: ${DISK_FULL_MESSAGE}`, {
        cause: error,
      });
    }
    throw error;
  }
}
