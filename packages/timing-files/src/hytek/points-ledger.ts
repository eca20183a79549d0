import { groupBy, sum, XC_SCORERS } from '@tfr/rules';
import type { FileEvent, FileRow, TeamTable } from '../model';
import { readTitle } from '../text/titles';

/** Reports round thirds, and the errors add up. */
const SLACK = 0.2;

/** The line of a cross country race, or a gender and a division. */
type Contest = number | string;

/** Each school's points in the team tables that no row under its name accounts for. They show whom a nickname means. */
export class PointsLedger {
  private readonly contestOf = new Map<FileRow, Contest>();
  private readonly missing = new Map<Contest, Map<string, number>>();

  constructor(events: FileEvent[], tables: TeamTable[]) {
    // A table may be printed twice.
    for (const { gender, division, raceLine, teams } of new Map(
      tables.map((table) => [JSON.stringify(table), table]),
    ).values()) {
      const contest = raceLine ?? `${gender}|${division}`;
      const lacks = this.missing.get(contest) ?? new Map<string, number>();
      for (const { school, points } of teams) lacks.set(school, (lacks.get(school) ?? 0) + points);
      this.missing.set(contest, lacks);
    }
    for (const { name, line, division, crossCountry, rows } of events.filter(({ part }) => !part)) {
      const contest = crossCountry ? line : `${readTitle(name).gender}|${division ?? undefined}`;
      const lacks = this.missing.get(contest);
      for (const [school, squad] of groupBy(rows, (row) => row.school)) {
        const counted = crossCountry ? squad.slice(0, XC_SCORERS) : squad;
        for (const row of counted) this.contestOf.set(row, contest);
        if (lacks?.has(school)) lacks.set(school, (lacks.get(school) ?? 0) - pointsOf(counted));
      }
    }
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
    return [...groupBy(rows, (row) => String(this.contestOf.get(row)).split('|')[0]).values()];
  }

  private scores(rows: FileRow[]): { lacks: Map<string, number>; points: number }[] {
    const scorers = rows.filter((row) => row.points && this.contestOf.has(row));
    return [...groupBy(scorers, (row) => this.contestOf.get(row) ?? '')].flatMap(([contest, inContest]) => {
      const lacks = this.missing.get(contest);
      return lacks ? [{ lacks, points: pointsOf(inContest) }] : [];
    });
  }
}

const pointsOf = (rows: FileRow[]): number => sum(rows.map(({ points = 0 }) => points));
