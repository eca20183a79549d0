import type { Day, EventStatus, Instant, Level, MeetProgress } from '@tfr/rules';
import type { SearchGroup } from '@tfr/rules/search';
import type { Kysely } from 'kysely';
import type { ItemKind } from '../meets/edits';

interface TimersTable {
  id: string;
  email: string;
  password_hash: string;
}

interface TokensTable {
  hash: string;
  timer_id: string;
  expires_at: Instant;
}

/** A meet's owner and version, and a copy of what lists of meets show and filter by. */
export interface MeetsTable {
  id: string;
  owner_id: string;
  version: number;
  published: 0 | 1;
  progress: MeetProgress;
  name: string;
  level: Level;
  venue: string;
  lat: number;
  lng: number;
  time_zone: string;
  start_date: Day;
  end_date: Day;
}

/** Everything that timers entered, the meet's own fields included. A meet is always read whole. */
export interface ItemsTable {
  kind: ItemKind;
  id: string;
  meet_id: string;
  /** Set for entries and rows. */
  event_id: string | null;
  /** The meet's version when the item last changed. */
  version: number;
  /** JSON. Null once deleted, so that a late save can be told that its row is gone. */
  data: string | null;
}

/** The change log: each item as each version left it. Every version has a line for the meet itself. */
export interface ChangesTable extends ItemsTable {
  at: Instant;
  /** For a row: its JSON before this version. */
  previous: string | null;
  /** For an event: its status, where this version moved it. `event_id` is then its own id. */
  new_status: EventStatus | null;
}

/** The search index of public meets: a line for each term that an event, athlete or school is filed under. */
export interface SearchTermsTable {
  kind: SearchGroup;
  term: string;
  /** The meet's first day. */
  day: Day;
  meet_id: string;
  id: string;
  /** All that it is found by, each word after a space. */
  words: string;
}

export interface Tables {
  timers: TimersTable;
  tokens: TokensTable;
  meets: MeetsTable;
  items: ItemsTable;
  changes: ChangesTable;
  search_terms: SearchTermsTable;
}

/** The store or one of its transactions. Inside a transaction, using the store itself deadlocks SQLite. */
export type Db = Kysely<Tables>;
