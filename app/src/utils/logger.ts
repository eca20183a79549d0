/** Never give it a password, a token or a position. */
export const logger = {
  warn: (message: string, cause?: unknown): void => console.warn(message, cause ?? ''),
  error: (message: string, cause?: unknown): void => console.error(message, cause ?? ''),
};
