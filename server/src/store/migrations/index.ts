import type { Migration } from 'kysely';
import { firstTables } from './001-first-tables';

/** Run in the order of their keys, at every start. */
export const migrations: Record<string, Migration> = {
  '001-first-tables': firstTables,
};
