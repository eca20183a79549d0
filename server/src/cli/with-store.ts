import { readSettings } from '../settings';
import { openStore, type StoreLocation } from '../store/open';
import type { Db } from '../store/schema';

/** Runs a command's job on the store that the settings name. A server may be using it meanwhile. */
export async function withStore<T>(
  job: (db: Db) => Promise<T>,
  location: StoreLocation = readSettings(),
): Promise<T> {
  const db = await openStore(location);
  try {
    return await job(db);
  } finally {
    await db.destroy();
  }
}
