import { ZodError } from 'zod';

import { StorageFullError } from '@/types/errors';

/** A product rule rejected the request. `message` is for programmers. */
export class RuleError extends Error {
  override readonly name = 'RuleError';

  constructor(
    message: string,
    /** Shown on screen. */
    readonly userMessage: string,
    /** The form field that the message belongs beside. */
    readonly fieldName?: string
  ) {
    super(message);
  }
}

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';

export function getUserMessage(error: unknown): string {
  if (error instanceof RuleError) return error.userMessage;
  if (error instanceof StorageFullError) {
    return 'Not enough space. Free up some storage on your phone and try again.';
  }
  if (error instanceof ZodError) {
    return error.issues[0]?.message ?? UNEXPECTED_ERROR_MESSAGE;
  }
  return UNEXPECTED_ERROR_MESSAGE;
}
