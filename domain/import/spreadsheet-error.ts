/** The file as a whole cannot be imported. `message` is for programmers. */
export class SpreadsheetError extends Error {
  override readonly name = 'SpreadsheetError';

  constructor(
    message: string,
    /** Shown on screen. */
    readonly userMessage: string
  ) {
    super(message);
  }
}
