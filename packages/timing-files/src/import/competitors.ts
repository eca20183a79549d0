import { competitorKey, competitorName, type Competitor, type MeetEvent } from '@tfr/rules';
import type { FileRow } from '../model';
import { readEach, Unreadable } from '../text/problems';
import type { Athletes } from './athletes';
import { eventLabel } from './event-traits';
import { LEAVE_OUT, type Planning } from './planning';
import type { Schools } from './schools';

export interface Named {
  line: number;
  source: FileRow;
  competitor: Competitor;
}

export class Competitors {
  constructor(
    private readonly planning: Planning,
    private readonly schools: Schools,
    private readonly athletes: Athletes,
  ) {}

  /** Who each row is. Rows that cannot be told are reported and left out. */
  of(event: MeetEvent, rows: FileRow[]): Named[] {
    const taken = new Set<string>();
    const seen = new Map<string, number>();
    return readEach(rows, this.planning.problems, (source): Named[] => {
      const competitor = this.identify(event, source, taken);
      if (!competitor) return [];
      const earlier = seen.get(competitorKey(competitor));
      if (earlier)
        throw new Unreadable(`This ${event.relay ? 'team' : 'athlete'} is already on line ${earlier}`);
      seen.set(competitorKey(competitor), source.line);
      return [{ line: source.line, source, competitor }];
    }).flat();
  }

  private identify(event: MeetEvent, row: FileRow, taken: Set<string>): Competitor | undefined {
    if (!row.last && !row.school && (!row.bib || event.relay)) return this.inLane(event, row);
    if (!event.relay) return { athleteId: this.athletes.find(row, { gender: event.gender, taken }) };

    const schoolId = this.schools.find(row.last && !row.first ? { school: row.last } : row);
    const legs = { gender: event.gender, schoolId, taken: new Set<string>() };
    const athleteIds = (row.relay?.runners ?? []).map((runner) => this.athletes.find(runner, legs));
    return { relay: { schoolId, letter: row.relay?.letter ?? 'A', athleteIds } };
  }

  /** A race timed with no start list has lanes and no names. */
  private inLane(event: MeetEvent, { lane, heat, mark, line }: FileRow): Competitor | undefined {
    const { meet } = this.planning.input;
    const entrants = (meet.entries[event.id] ?? []).map(({ athleteId, relay, ...draw }) => ({
      ...draw,
      competitor: relay ? { relay } : { athleteId },
    }));
    const [drawn, rival] = entrants.filter(
      (entry) => lane && entry.lane === lane && (!heat || (entry.heat ?? 1) === heat),
    );
    if (drawn && !rival) return drawn.competitor;
    if (!mark) return undefined;

    const candidates: Competitor[] =
      entrants.length || !event.relay
        ? entrants.map(({ competitor }) => competitor)
        : meet.schools.map(({ id }) => ({ relay: { schoolId: id, letter: 'A', athleteIds: [] } }));
    if (!candidates.length)
      throw new Unreadable('The line names nobody; give the event a start list with lanes');
    const answer = this.planning.ask(
      `lane|${eventLabel(event)}|${line}`,
      `Who had ${mark}${lane ? ` in lane ${lane}` : ''}?`,
      [
        ...candidates.map((candidate) => ({
          id: competitorKey(candidate),
          label: competitorName(candidate, meet),
        })),
        LEAVE_OUT,
      ],
    );
    return candidates.find((candidate) => competitorKey(candidate) === answer);
  }
}
