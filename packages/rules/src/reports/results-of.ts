import { schoolIdOf } from '../model/competitor';
import type { Competitor, Entry, MeetEvent } from '../model/entered';
import type { MeetView } from '../model/view';
import type { ResultLine } from './filter';

export interface EnteredIn {
  event: MeetEvent;
  entry: Entry;
}

const includes = ({ athleteId, relay }: Competitor, id: string): boolean =>
  athleteId === id || (relay?.athleteIds.includes(id) ?? false);

const resultsWhere = (view: MeetView, matches: (competitor: Competitor) => boolean): ResultLine[] =>
  view.events.flatMap((event) =>
    (view.results[event.id]?.rows ?? []).filter(matches).map((row) => ({ event, row })),
  );

/** A school's results across all events, in schedule order. */
export const schoolResults = (view: MeetView, schoolId: string): ResultLine[] =>
  resultsWhere(view, (row) => schoolIdOf(row, view) === schoolId);

/** An athlete's results, relays included, in schedule order. */
export const athleteResults = (view: MeetView, athleteId: string): ResultLine[] =>
  resultsWhere(view, (row) => includes(row, athleteId));

/** The open events that an athlete is entered in and has no result in yet. */
export const athleteEntries = (view: MeetView, athleteId: string): EnteredIn[] =>
  view.events.flatMap((event) => {
    const isIn = (competitor: Competitor): boolean => includes(competitor, athleteId);
    if (event.status === 'official' || view.results[event.id]?.rows.some(isIn)) return [];
    return (view.entries[event.id] ?? []).filter(isIn).map((entry) => ({ event, entry }));
  });
