export type ZipErrorCode =
  | 'notZip'
  | 'truncated'
  | 'corrupt'
  | 'encrypted'
  | 'unsupportedMethod'
  | 'archiveTooLarge'
  | 'tooManyEntries'
  | 'duplicateName'
  | 'unsafeName'
  | 'entryTooLarge';

/** The file's content is at fault, as opposed to the storage that holds it. */
export class ZipError extends Error {
  override readonly name = 'ZipError';

  constructor(
    readonly code: ZipErrorCode,
    details: string
  ) {
    super(`Invalid zip: code=${code}, ${details}`);
  }
}
