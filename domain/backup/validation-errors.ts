import { formatCount } from '../text';

const MAX_LISTED_COUNT = 5;
/** Bounds the time that a file of millions of invalid records can take. */
const MAX_ERROR_COUNT = 10_000;

/** Counts the errors in a backup and keeps the messages of the first few. */
export class ValidationErrors {
  /** Shown on screen. */
  readonly messages: string[] = [];
  private errorCount = 0;

  get isEmpty(): boolean {
    return this.errorCount === 0;
  }

  /** Validation stops when this is true. */
  get isFull(): boolean {
    return this.errorCount >= MAX_ERROR_COUNT;
  }

  /** `createMessage` runs only for a listed error, because formatting a date is slow. */
  add(createMessage: () => string): void {
    this.errorCount += 1;
    if (this.messages.length < MAX_LISTED_COUNT) {
      this.messages.push(createMessage());
    }
  }

  /** "And 3 more problems.", or `null` when every error is listed. */
  describeUnlisted(): string | null {
    const unlistedCount = this.errorCount - this.messages.length;
    if (unlistedCount === 0) return null;
    const count = formatCount(unlistedCount, 'more problem');
    return this.isFull ? `And at least ${count}.` : `And ${count}.`;
  }
}
