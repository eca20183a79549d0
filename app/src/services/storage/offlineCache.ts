import AsyncStorage from '@react-native-async-storage/async-storage';
import { logger } from '../../utils/logger';
import { BoundedCache } from './boundedCache';

/**
 * Android allows 2 MB a row and 6 MB in all, and a browser 5.2 million characters. What is left over
 * is for follows, preferences and unsent rows.
 */
const LIMITS = { total: 3_500_000, row: 500_000, entries: 100 };

export const offlineCache = new BoundedCache(AsyncStorage, LIMITS, (error) =>
  logger.warn('The offline cache failed', error),
);

/** On a full device, cached meets give way: they can be fetched again, and what the user typed cannot. */
export const makeRoom = (): Promise<void> => offlineCache.remove(() => true);

/** A stored answer, and when it was last known to be current. */
export interface Kept<T> {
  data: T;
  updatedAt: number;
}
