import { groupBy, sum, XC_SCORERS } from '@tfr/rules';
import type { FileEvent, FileRow, TeamTable } from '../model';
import { readTitle } from '../text/titles';
import { impliedPoints } from './implied-points';
import { isScoredIn } from './team-tables';

/** Reports round thirds, and the errors add up. */
const SLACK = 0.2;

/** One team table. */
interface Contest {
  /** Each school's points that no row under its name accounts for. */
  lacks: Map<string, number>;
  pointsOf: Map<FileRow, number>;
}

/** Sets the team tables against the rows' points. What a school lacks shows whom a nickname means. */
export class PointsLedger {
  private readonly contests: Contest[];
  private readonly genderOf = new Map<FileRow, string | undefined>();

  constructor(events: FileEvent[], tables: TeamTable[]) {
    // A table may be printed twice, or run over a page.
    const pages = new Map(tables.map((table) => [JSON.stringify(table), table])).values();
    const byContest = groupBy(pages, ({ gender, division, raceLine }) => raceLine ?? `${gender}|${division}`);
    this.contests = [...byContest.values()].map((parts) => {
      const teams = parts.flatMap((table) => table.teams);
      const lacks = new Map<string, number>();
      for (const { school, points } of teams) lacks.set(school, (lacks.get(school) ?? 0) + points);
      const scored = events.filter((event) => parts.some((table) => isScoredIn(table, event)));
      return { lacks, pointsOf: rowPoints(scored, sum([...lacks.values()])) };
    });
    for (const { name, rows } of events) {
      const { gender } = readTitle(name);
      for (const row of rows) this.genderOf.set(row, gender);
    }
    for (const [school, rows] of groupBy(this.genderOf.keys(), (row) => row.school))
      this.credit(school, rows);
  }

  credit(school: string, rows: FileRow[]): void {
    for (const { lacks, points } of this.scores(rows))
      if (lacks.has(school)) lacks.set(school, (lacks.get(school) ?? 0) - points);
  }

  /** The schools that lack just what these rows scored: in each table that they scored in, or else in one. */
  schoolsOwed(rows: FileRow[]): string[] {
    const owed = this.scores(rows).map(({ lacks, points }) =>
      [...lacks].flatMap(([school, lack]) => (Math.abs(lack - points) < SLACK ? school : [])),
    );
    const inAny = [...new Set(owed.flat())];
    const inEach = inAny.filter((school) => owed.every((schools) => schools.includes(school)));
    return inEach.length ? inEach : inAny;
  }

  /** False where the school's points are all accounted for without these rows'. */
  hasRoomFor(school: string, rows: FileRow[]): boolean {
    return this.scores(rows).every(({ lacks }) => (lacks.get(school) ?? Infinity) > SLACK);
  }

  byGender(rows: FileRow[]): FileRow[][] {
    return [...groupBy(rows, (row) => this.genderOf.get(row)).values()];
  }

  private scores(rows: FileRow[]): { lacks: Map<string, number>; points: number }[] {
    return this.contests
      .map(({ lacks, pointsOf }) => ({ lacks, points: sum(rows.map((row) => pointsOf.get(row) ?? 0)) }))
      .filter(({ points }) => points);
  }
}

function rowPoints(events: FileEvent[], total: number): Map<FileRow, number> {
  const scorers = events.flatMap(({ rows, crossCountry }) =>
    [...groupBy(rows, ({ school }) => school).values()]
      .flatMap((squad) => (crossCountry ? squad.slice(0, XC_SCORERS) : squad))
      .filter(({ points }) => points),
  );
  if (!scorers.length && !events[0]?.crossCountry) return impliedPoints(events, total);
  return new Map(scorers.map((row) => [row, row.points ?? 0]));
}
