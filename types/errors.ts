/** A database or file write failed because the disk is full. */
export class StorageFullError extends Error {
  override readonly name = 'StorageFullError';
}

/** The database was written by a release with a later schema version. */
export class NewerDatabaseError extends Error {
  override readonly name = 'NewerDatabaseError';
}
