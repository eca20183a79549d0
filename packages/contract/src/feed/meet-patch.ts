import * as rules from '@tfr/rules';
import { dequal } from 'dequal/lite';
import { changedFields, diffList, patchList, unlessEmpty } from './list-patch';
import type { MeetPatch, MeetSnapshot } from './messages';
import { diffResults, patchResults } from './results-patch';

const { NO_RESULTS } = rules;
const idOf = ({ id }: { id: string }): string => id;
const standingKey = ({ schoolId, division }: rules.Standing): string => `${schoolId}/${division ?? ''}`;

function perEvent<T>(
  events: rules.MeetEvent[],
  valueOf: (eventId: string) => T | undefined,
): Record<string, T> {
  const values: Record<string, T> = {};
  for (const { id } of events) {
    const value = valueOf(id);
    if (value) values[id] = value;
  }
  return values;
}

export function diffMeet(before: MeetSnapshot, after: MeetSnapshot): MeetPatch {
  return {
    type: 'patch',
    from: before.version,
    version: after.version,
    meet: unlessEmpty(changedFields(before.meet, after.meet)),
    sessions: diffList(before.sessions, after.sessions, idOf),
    events: diffList(before.events, after.events, idOf),
    schools: diffList(before.schools, after.schools, idOf),
    athletes: diffList(before.athletes, after.athletes, idOf),
    records: diffList(before.records, after.records, idOf),
    entries: unlessEmpty(
      perEvent(before.entries === after.entries ? [] : after.events, (id) =>
        diffList(before.entries[id] ?? [], after.entries[id] ?? [], idOf),
      ),
    ),
    results: unlessEmpty(
      perEvent(after.events, (id) =>
        diffResults(before.results[id] ?? NO_RESULTS, after.results[id] ?? NO_RESULTS),
      ),
    ),
    standings: unlessEmpty({
      men: diffList(before.standings.men, after.standings.men, standingKey),
      women: diffList(before.standings.women, after.standings.women, standingKey),
    }),
    recordBreaks: dequal(before.recordBreaks, after.recordBreaks) ? undefined : after.recordBreaks,
  };
}

/** The next snapshot, sharing every object that did not change. Null unless the patch starts from this version. */
export function patchMeet(snapshot: MeetSnapshot, patch: MeetPatch): MeetSnapshot | null {
  if (patch.from !== snapshot.version) return null;
  const events = patchList(snapshot.events, patch.events, rules.scheduleOrder);
  const sameEvents = !patch.events?.put && !patch.events?.drop;
  return {
    version: patch.version,
    meet: patch.meet ? { ...snapshot.meet, ...patch.meet } : snapshot.meet,
    sessions: patchList(snapshot.sessions, patch.sessions, rules.sessionOrder),
    events,
    schools: patchList(snapshot.schools, patch.schools, rules.schoolOrder),
    athletes: patchList(snapshot.athletes, patch.athletes, rules.byId),
    records: patchList(snapshot.records, patch.records, rules.recordOrder),
    entries:
      sameEvents && !patch.entries
        ? snapshot.entries
        : perEvent(events, (id) =>
            patchList(snapshot.entries[id] ?? [], patch.entries?.[id], rules.startListOrder),
          ),
    results: perEvent(events, (id) => patchResults(snapshot.results[id] ?? NO_RESULTS, patch.results?.[id])),
    standings: patch.standings
      ? {
          men: patchList(snapshot.standings.men, patch.standings.men, rules.standingOrder),
          women: patchList(snapshot.standings.women, patch.standings.women, rules.standingOrder),
        }
      : snapshot.standings,
    recordBreaks: patch.recordBreaks ?? snapshot.recordBreaks,
  };
}
