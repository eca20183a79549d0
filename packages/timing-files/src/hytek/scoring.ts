import { groupBy, sum, XC_SCORERS, XC_TEAM_SIZE } from '@tfr/rules';
import type { FileEvent, TeamTable } from '../model';
import type { LineProblem } from '../text/problems';
import { readTitle, squashed } from '../text/titles';

/** The team tables show which words of a title are a division that scores by itself. */
export function setDivisions(events: FileEvent[], tables: TeamTable[]): void {
  const trackTables = tables.filter(({ raceLine }) => !raceLine);
  if (!trackTables.length) return;
  const divisions = [...new Set(trackTables.flatMap(({ division }) => division ?? []))].sort(
    (a, b) => b.length - a.length,
  );
  for (const event of events) {
    const title = squashed(event.name);
    const qualifier = squashed(readTitle(event.name).qualifier);
    // A long title is cut short, and its division with it.
    const cutShort = divisions.filter(
      (division) => qualifier.length > 1 && squashed(division).startsWith(qualifier),
    );
    event.division =
      divisions.find((division) => title.endsWith(squashed(division))) ??
      divisions.find((division) => qualifier.includes(squashed(division))) ??
      (cutShort.length === 1 ? cutShort[0] : undefined) ??
      null;
  }
}

const hasPoints = ({ rows, part }: FileEvent): boolean => !part && rows.some(({ points }) => points);

/** An event with no points does not score, unless the report has a team table and hides the points behind it. */
export function setScoring(events: FileEvent[], tables: TeamTable[]): void {
  const hasTables = tables.some(({ raceLine }) => !raceLine);
  for (const group of groupBy(events, ({ name, division }) =>
    [readTitle(name).gender, division].join(),
  ).values()) {
    const { gender } = readTitle(group[0]?.name ?? '');
    const isTabled = tables.some(
      (table) =>
        (table.gender ?? gender) === gender && (!table.division || table.division === group[0]?.division),
    );
    if (hasTables && isTabled && !group.some(hasPoints)) continue;
    for (const event of group) {
      // Where nobody has a place there are no points to print, and a race scores by its own rules.
      const isTelling = event.rows.some(({ place }) => place) && !event.crossCountry && !event.part;
      if (isTelling) event.scoring = hasPoints(event);
    }
  }
}

/** Meet Manager can be set to count other numbers of runners than a meet here does. */
export function racesScoredOtherwise(events: FileEvent[], tables: TeamTable[]): LineProblem[] {
  const races = new Map(events.map((event) => [event.line, event]));
  return tables.flatMap(({ raceLine = 0, teams }) => {
    const scorers = races.get(raceLine)?.rows.filter(({ points }) => points) ?? [];
    const squads = groupBy(scorers, ({ school }) => school);
    const differs = teams.some(({ school, points }) => {
      const places = squads.get(school)?.map((row) => row.points ?? 0);
      return places && (places.length > XC_TEAM_SIZE || sum(places.slice(0, XC_SCORERS)) !== points);
    });
    const message = `The report does not score this race with ${XC_SCORERS} of ${XC_TEAM_SIZE} runners, so its team scores may differ`;
    return differs ? { line: raceLine, message } : [];
  });
}
