import { ApiError } from '@tfr/contract/client';

export { ApiError };

/** The request timed out, the network failed, or something other than the server answered. */
export class NoAnswerError extends Error {
  constructor(cause?: unknown) {
    super('The server did not answer', { cause });
    this.name = 'NoAnswerError';
  }
}

export const hasStatus = (error: unknown, ...statuses: number[]): error is ApiError =>
  error instanceof ApiError && statuses.includes(error.status);

/** A 502 or 504 is a proxy saying that it could not reach the server either. */
export const isUnreachable = (error: unknown): boolean =>
  error instanceof NoAnswerError || hasStatus(error, 502, 504);
