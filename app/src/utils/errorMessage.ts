import { i18n } from '../i18n';
import { ApiError, isUnreachable } from '../services/api/errors';

/** Any error in words for people: the server's own where it gave a reason. */
export function errorMessage(error: unknown): string {
  if (isUnreachable(error)) return i18n.t('connection.errors.noAnswer');
  return error instanceof ApiError ? error.message : i18n.t('connection.errors.unexpected');
}
