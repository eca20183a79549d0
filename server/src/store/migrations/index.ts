import type { Migration } from 'kysely';
import { firstTables } from './001-first-tables';
import { announceVersions } from './002-announce-versions';

/** Run in the order of their keys, at every start. */
export const migrations: Record<string, Migration> = {
  '001-first-tables': firstTables,
  '002-announce-versions': announceVersions,
};
