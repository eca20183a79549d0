import type { Accounts } from './auth/accounts';
import type { Feed } from './feed/feed';
import type { Access } from './http/access';
import type { ReadCache } from './http/read-cache';
import type { Meets } from './meets/meets';
import type { Db } from './store/schema';

/** What routes work with. There is one of each in a server. */
export interface Services {
  db: Db;
  accounts: Accounts;
  access: Access;
  meets: Meets;
  feed: Feed;
  reads: ReadCache;
  now: () => number;
}
