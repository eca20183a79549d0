import { sql, type Kysely, type Migration } from 'kysely';
import { isPostgres } from '../postgres';

/** A trigger, so that every write is announced as it commits, and none that rolls back. */
export const announceVersions: Migration = {
  async up(db: Kysely<unknown>): Promise<void> {
    if (!isPostgres(db)) return;
    await sql`
      create function announce_version() returns trigger language plpgsql as $$
      begin
        perform pg_notify('meet_versions', concat_ws(' ', old.id, new.version));
        return null;
      end $$`.execute(db);
    await sql`
      create trigger announce_version after update of version or delete on meets
      for each row execute function announce_version()`.execute(db);
  },
};
