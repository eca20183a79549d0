import { findById, isDeciding, isTeam, type MeetEvent, type MeetView } from '@tfr/rules';
import { dequal } from 'dequal';

/** The events that stay official, yet whose published figures differ. A change of name alone is none. */
export function eventsWithAlteredFigures(before: MeetView, after: MeetView): MeetEvent[] {
  const staysOfficial = (event: MeetEvent): boolean => {
    const old = findById(before.events, event.id);
    return old?.status === 'official' && event.status === 'official' && old.correctedAt === event.correctedAt;
  };
  const steady = after.events.filter(staysOfficial);
  // Publishing or reopening one round rightly moves the record that a later round had to beat.
  const compareBreaks =
    before.recordBreaks !== after.recordBreaks &&
    [before, after].every(({ events }) => events.filter(isOfficial).length === steady.length);

  return steady.filter(
    ({ id }) =>
      (before.results[id] !== after.results[id] && !dequal(figuresOf(before, id), figuresOf(after, id))) ||
      (compareBreaks && !dequal(breaksOf(before, id, before), breaksOf(after, id, before))),
  );
}

const isOfficial = (event: MeetEvent): boolean => event.status === 'official';

function figuresOf(view: MeetView, eventId: string): unknown {
  const event = findById(view.events, eventId);
  const results = view.results[eventId];
  if (!event || !results?.rows.length) return null;
  return {
    // Which team table, medal count and MVP column the event counts in.
    table: isDeciding(event) && [event.gender, event.division, event.kind],
    rows: results.rows.map((row) => [
      [row.id, row.schoolId, isTeam(row.schoolId, view)],
      [row.markText, row.markValue, row.place, row.teamPlace, row.points, row.multiPoints],
    ]),
    teams: results.teams,
  };
}

/** Only breaks of standards that `known` has: a standard entered late takes nothing back. */
const breaksOf = (view: MeetView, eventId: string, known: MeetView): string[] =>
  view.recordBreaks
    .filter((broken) => broken.eventId === eventId && findById(known.records, broken.recordId))
    .map(({ recordId, resultId, scope, previousMarkText }) =>
      [recordId, resultId, scope, previousMarkText].join(),
    )
    .sort();
