import { t } from 'i18next';
import { ApiError, isUnreachable } from '../services/api/errors';

/** Any error in words for people: the server's own where it gave a reason. */
export function errorMessage(error: unknown): string {
  if (isUnreachable(error)) return t('connection:errors.noAnswer');
  return error instanceof ApiError ? error.message : t('connection:errors.unexpected');
}
