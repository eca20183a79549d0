import { isTeam, schoolIdOf } from '../model/competitor';
import type { Athlete, Entry, Gender, MeetEvent } from '../model/entered';
import { standingOrder } from '../model/order';
import type { EventResults, MeetView, ResultRow, Standing, Standings } from '../model/view';
import { groupBy, oncePer } from '../util/collections';
import { ranked } from '../util/compare';
import { sumPoints } from './exact-sum';
import { isCrossCountryMeet, isScoring } from './scoring-events';

type Source = Pick<MeetView, 'events' | 'results' | 'entries' | 'schools' | 'athletes'>;

/** The rows that won points, the unattached included. */
export const scoringRows = oncePer(({ rows }: EventResults): ResultRow[] => rows.filter((row) => row.award));

const schoolsWithRows = oncePer(({ rows }: EventResults) => new Set(rows.map((row) => row.schoolId)));

const schoolsEntered = oncePer((athletes: Athlete[]) =>
  oncePer((entries: Entry[]) => new Set(entries.map((entry) => schoolIdOf(entry, { athletes })))),
);

const schoolsByGender = oncePer((athletes: Athlete[]) => {
  const ids = (gender: Gender): Set<string> =>
    new Set(athletes.filter((athlete) => athlete.gender === gender).map(({ schoolId }) => schoolId));
  return { men: ids('men'), women: ids('women') };
});

/** One table for each gender and division. Equal points share a place; teams with none follow, unplaced. */
export function teamStandings(source: Source): Standings {
  const scoring = isCrossCountryMeet(source.events) ? [] : source.events.filter(isScoring);
  const tablesOf = (gender: Gender): Standing[] => {
    const events = scoring.filter((event) => event.gender === gender);
    return [...groupBy(events, (event) => event.division)]
      .flatMap(([division, ofDivision]) => table(source, gender, division, ofDivision))
      .sort(standingOrder);
  };
  return { men: tablesOf('men'), women: tablesOf('women') };
}

/** Whether the tables list the same teams once an event's results change: none leaves it, and none is new to them. */
export function keepsTeams(
  view: MeetView,
  event: MeetEvent,
  before: EventResults,
  after: EventResults,
): boolean {
  if (event.gender === 'mixed') return true;
  const [old, now] = [schoolsWithRows(before), schoolsWithRows(after)];
  const table = view.standings[event.gender].filter(({ division = null }) => division === event.division);
  const isListed = (id: string): boolean => table.some(({ schoolId }) => schoolId === id);
  return [...old].every((id) => now.has(id)) && [...now].every((id) => old.has(id) || isListed(id));
}

function table(source: Source, gender: Gender, division: string | null, events: MeetEvent[]): Standing[] {
  // A roster does not say which division a school competes in.
  const schoolIds = new Set(division === null ? schoolsByGender(source.athletes)[gender] : []);
  const scorers: ResultRow[] = [];
  for (const event of events) {
    for (const schoolId of schoolsEntered(source.athletes)(source.entries[event.id] ?? []))
      schoolIds.add(schoolId);
    const results = source.results[event.id];
    if (!results) continue;
    for (const schoolId of schoolsWithRows(results)) schoolIds.add(schoolId);
    scorers.push(...scoringRows(results));
  }

  const scorersBySchool = groupBy(scorers, (row) => row.schoolId);
  const totals = [...schoolIds]
    .filter((schoolId) => isTeam(schoolId, source))
    .map((schoolId) => ({ schoolId, points: sumPoints(scorersBySchool.get(schoolId) ?? []) }));
  return ranked(totals, (a, b) => b.points - a.points).map(([{ schoolId, points }, rank]) => ({
    schoolId,
    place: points > 0 ? rank : null,
    points,
    ...(division !== null && { division }),
  }));
}
