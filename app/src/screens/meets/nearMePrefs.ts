import { LOOKBACK_DAYS, RADIUS_MILES } from '@tfr/rules/near-me';
import { persistedStore } from '../../services/storage/persistedStore';

export const nearMePrefs = persistedStore<{ radiusMi: number; lookbackDays: number }>({
  name: 'near-me',
  version: 1,
  initial: { radiusMi: RADIUS_MILES.usual, lookbackDays: LOOKBACK_DAYS.usual },
});
