import type { Day, Meet } from '../model/entered';
import { addDays } from '../status/venue-day';

export const RADIUS_MILES = { min: 5, max: 250, usual: 50 } as const;
export const LOOKBACK_DAYS = { min: 0, max: 60, usual: 7 } as const;

/** A meet that is still running counts, even if it began before the window. `today` is the venue's. */
export const isWithinLookback = (
  { startDate, endDate }: Pick<Meet, 'startDate' | 'endDate'>,
  today: Day,
  lookbackDays: number,
): boolean => startDate >= addDays(today, -lookbackDays) || endDate >= today;
