import { competitorKey, schoolIdOf } from '../model/competitor';
import type { Entry, MeetEvent } from '../model/entered';
import type { MeetView, ResultRow } from '../model/view';

export interface Entrant extends Entry {
  result?: ResultRow;
}

/** A part with no start list of its own has its multi's athletes, but not their heats and lanes. */
export function startListOf({ entries }: Pick<MeetView, 'entries'>, event: MeetEvent): Entry[] {
  const own = entries[event.id] ?? [];
  if (own.length > 0 || !event.parentMultiId) return own;
  return (entries[event.parentMultiId] ?? []).map(({ id, athleteId }) => ({ id, athleteId }));
}

/** A school's athletes and relays in an event: those with results in their order, then the rest of its start list. */
export function schoolEntrants(view: MeetView, event: MeetEvent, schoolId: string): Entrant[] {
  const waiting = new Map(
    startListOf(view, event)
      .filter((entry) => schoolIdOf(entry, view) === schoolId)
      .map((entry) => [competitorKey(entry), entry]),
  );
  const results = view.results[event.id]?.rows.filter((row) => row.schoolId === schoolId) ?? [];
  const finished = results.map((result): Entrant => {
    const { id, athleteId, relay } = result;
    const entry = waiting.get(competitorKey(result));
    waiting.delete(competitorKey(result));
    return {
      id,
      athleteId,
      relay,
      heat: result.heat ?? entry?.heat,
      lane: result.lane ?? entry?.lane,
      result,
    };
  });
  return [...finished, ...waiting.values()];
}
