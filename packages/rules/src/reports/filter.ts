import type { Gender, MeetEvent } from '../model/entered';
import type { MeetView, ResultRow } from '../model/view';
import { awardsMedals, isDeciding } from '../points/scoring-events';

export interface ReportFilter {
  /** Left out: combined. */
  gender?: Gender;
  /** Null: the events that name no division. Left out: every event. */
  division?: string | null;
}

export interface ResultLine {
  event: MeetEvent;
  row: ResultRow;
}

export const passesFilter = (event: MeetEvent, { gender, division }: ReportFilter): boolean =>
  (gender === undefined || event.gender === gender) &&
  (division === undefined || event.division === division);

export const officialFinals = (view: MeetView, filter: ReportFilter): MeetEvent[] =>
  view.events.filter((event) => awardsMedals(event) && passesFilter(event, filter));

/** The divisions to choose from, in schedule order; null stands for events with none. Empty when none is named. */
export function divisionsIn(events: MeetEvent[]): (string | null)[] {
  const divisions = [...new Set(events.filter(isDeciding).map((event) => event.division))];
  return divisions.some((division) => division !== null) ? divisions : [];
}
