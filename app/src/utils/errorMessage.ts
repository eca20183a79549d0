import { i18n } from '../i18n';
import { ApiError, hasStatus, isUnreachable } from '../services/api/errors';

/** Any error in words for people: the server's own where it gave a reason. */
export function errorMessage(error: unknown): string {
  if (isUnreachable(error)) return i18n.t('connection.errors.noAnswer');
  return error instanceof ApiError ? error.message : i18n.t('connection.errors.unexpected');
}

/** A link with a mangled id is refused as invalid, which to its reader is the same thing. */
export const isNotFound = (error: unknown): boolean => hasStatus(error, 404, 422);
