import type { MeetSummary } from '@tfr/contract';
import { meetStatus, venueDay } from '@tfr/rules';
import type { MeetsTable } from './schema';

export function toSummary(row: MeetsTable, nowMs: number): MeetSummary {
  const { id, name, level, venue, time_zone: timeZone, start_date: startDate, end_date: endDate } = row;
  const status = meetStatus(
    { published: row.published === 1, endDate },
    row.progress,
    venueDay(nowMs, timeZone),
  );
  return { id, name, level, venue, timeZone, startDate, endDate, status };
}
