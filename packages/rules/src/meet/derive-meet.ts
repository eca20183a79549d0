import { dequal } from 'dequal/lite';
import type { Day, EnteredMeet, EnteredRow, Entry, MeetEvent, ScoringSettings } from '../model/entered';
import { byId, recordOrder, scheduleOrder, schoolOrder, sessionOrder, startListOrder } from '../model/order';
import { NO_RESULTS, type EventResults, type MeetView } from '../model/view';
import { partsOf } from '../multi/parts';
import { multiTotals } from '../multi/totals';
import { keepsTeams, teamStandings } from '../points/standings';
import { applyRecords } from '../records/breaks';
import { meetProgress, meetStatus } from '../status/meet-status';
import { findById, oncePer } from '../util/collections';
import { deriveEvent } from './derive-event';

export interface DerivedMeet {
  entered: EnteredMeet;
  view: MeetView;
}

const NO_ROWS: EnteredRow[] = [];
const NO_ENTRIES: Entry[] = [];

const isPart = (event: MeetEvent): boolean => event.parentMultiId !== null;

const sorter = <T extends object>(order: (a: T, b: T) => number): ((items: T[]) => T[]) =>
  oncePer((items: T[]) => [...items].sort(order));
const sortedSessions = sorter(sessionOrder);
const sortedEvents = sorter(scheduleOrder);
const sortedSchools = sorter(schoolOrder);
const sortedRecords = sorter(recordOrder);
const sortedEntries = sorter(startListOrder);
const sortedAthletes = sorter<EnteredMeet['athletes'][number]>(byId);

/**
 * Everything that spectators see, from what timers entered. `today` is the day at the venue. Given the
 * `previous` derivation, it redoes only what changed and keeps the same objects for the rest.
 */
export function deriveMeet(entered: EnteredMeet, today: Day, previous?: DerivedMeet): DerivedMeet {
  const reusable = previous && scoresAlike(previous.entered, entered) ? previous : undefined;
  const events = sortedEvents(entered.events);

  const base = {
    sessions: sortedSessions(entered.sessions),
    events,
    schools: sortedSchools(entered.schools),
    athletes: sortedAthletes(entered.athletes),
    entries: deriveEntries(entered, events, previous),
    results: deriveResults(entered, events, reusable),
  };
  const meet = { ...entered.meet, status: meetStatus(entered.meet, meetProgress(base), today) };
  const { standings, records, recordBreaks } =
    reusable && totalsUnchanged(reusable, entered, base.results)
      ? reusable.view
      : { standings: teamStandings(base), ...applyRecords(sortedRecords(entered.records), base) };
  return { entered, view: { meet, ...base, standings, records, recordBreaks } };
}

function deriveEntries(
  entered: EnteredMeet,
  events: MeetEvent[],
  previous?: DerivedMeet,
): MeetView['entries'] {
  const unchanged =
    previous?.entered.entries === entered.entries &&
    previous.view.events.length === events.length &&
    previous.view.events.every(({ id }, index) => id === events[index]?.id);
  if (unchanged) return previous.view.entries;
  return Object.fromEntries(events.map(({ id }) => [id, sortedEntries(entered.entries[id] ?? NO_ENTRIES)]));
}

function deriveResults(
  entered: EnteredMeet,
  events: MeetEvent[],
  previous?: DerivedMeet,
): MeetView['results'] {
  const results: MeetView['results'] = {};
  const earlier = (event: MeetEvent): EventResults | undefined =>
    previous &&
    findById(previous.view.events, event.id) === event &&
    previous.entered.rows[event.id] === entered.rows[event.id]
      ? previous.view.results[event.id]
      : undefined;
  const derive = (event: MeetEvent, rows = entered.rows[event.id] ?? NO_ROWS): EventResults =>
    deriveEvent(event, rows, entered.meet, entered);

  for (const event of events) if (event.kind !== 'multi') results[event.id] = earlier(event) ?? derive(event);

  const [allParts, earlierParts] = [events.filter(isPart), previous?.view.events.filter(isPart) ?? []];
  for (const multi of events.filter((event) => event.kind === 'multi')) {
    const parts = partsOf(multi, allParts);
    const partsUnchanged = parts.every(earlier) && partsOf(multi, earlierParts).length === parts.length;
    const totals = (): EnteredRow[] =>
      multiTotals(
        multi,
        parts.map((part) => ({ part, results: results[part.id] ?? NO_RESULTS })),
      );
    results[multi.id] =
      (partsUnchanged && earlier(multi)) || derive(multi, parts.length ? totals() : undefined);
  }
  return results;
}

/** Whether unchanged rows would score as before: the same settings, and nobody changed teams. */
function scoresAlike(before: EnteredMeet, after: EnteredMeet): boolean {
  const keeps = <T extends { id: string }>(old: T[], now: T[], field: keyof T): boolean =>
    old === now || old.every((item) => findById(now, item.id)?.[field] === item[field]);
  return (
    dequal(settingsOf(before.meet), settingsOf(after.meet)) &&
    keeps(before.athletes, after.athletes, 'schoolId') &&
    keeps(before.schools, after.schools, 'unattached')
  );
}

const settingsOf = (meet: ScoringSettings): ScoringSettings => ({
  scoringPlaces: meet.scoringPlaces,
  relayScoringPlaces: meet.relayScoringPlaces,
  scorersPerSchool: meet.scorersPerSchool,
  onlyARelayScores: meet.onlyARelayScores,
  xcTieBreak: meet.xcTieBreak,
});

/** True for the usual save: marks in an event that is not official, for schools already in its table. */
function totalsUnchanged(
  { entered: before, view }: DerivedMeet,
  after: EnteredMeet,
  results: MeetView['results'],
): boolean {
  const lists = ['sessions', 'schools', 'athletes', 'records', 'entries'] as const;
  if (lists.some((list) => before[list] !== after[list]) || before.events.length !== after.events.length)
    return false;

  return after.events.every((event) => {
    const [oldResults, newResults] = [view.results[event.id], results[event.id]];
    if (oldResults === newResults) return true;
    const old = findById(view.events, event.id);
    if (!old || !oldResults || !newResults || old.status === 'official' || event.status === 'official')
      return false;
    const { status, startedAt, version } = event;
    return (
      dequal({ ...old, status, startedAt, version }, event) && keepsTeams(view, event, oldResults, newResults)
    );
  });
}
