// Plans an import: a file, a meet and the timer's answers give the changes, a preview and any questions.
import type { ImportPreview, PreviewLine } from '@tfr/contract';
import { LIMITS } from '@tfr/contract/limits';
import { athleteName, findById, groupBy, sum, type Athlete, type MeetEvent, type Session } from '@tfr/rules';
import { FileRefused } from '../model';
import { readEach } from '../text/problems';
import { Athletes } from './athletes';
import { checkTeamTables } from './check-team-tables';
import { Competitors } from './competitors';
import { Events } from './events';
import { matchEvents } from './match-events';
import { EventPlanner, type EventPlan, type NamedTarget } from './plan-event';
import { Planning, type ImportInput } from './planning';
import { applyRunningOrder } from './running-order';
import { Schools, type PlannedSchool } from './schools';

export interface ImportPlan {
  setup: { sessions: Session[]; events: MeetEvent[]; schools: PlannedSchool[]; athletes: Athlete[] };
  results: EventPlan[];
  /** For the next import's `recall`. An empty value forgets. */
  remembered: Map<string, string>;
  preview: Omit<ImportPreview, 'id'>;
}

const MOST_HEATS = 5_000;
const MOST_LINES = 5_000;
const MOST_PROBLEMS = 1_000;

/** The changes hold only once every question in the preview has an answer. */
export function planImport(input: ImportInput): ImportPlan {
  const { file, meet } = input;
  refusePastLimits(input);
  const planning = new Planning(input);
  const events = new Events(planning);
  const schools = new Schools(planning);
  const athletes = new Athletes(planning, schools);
  const competitors = new Competitors(planning, schools, athletes);

  readEach(file.schools ?? [], planning.problems, ({ name, abbrev, colour }) =>
    schools.describe(name, { abbrev, colour }),
  );
  readEach(file.roster ?? [], planning.problems, (person) => athletes.find(person, {}));
  const targets = matchEvents(planning, events).map(({ event, sources }): NamedTarget => {
    const named = competitors.of(
      event,
      sources.flatMap(({ rows }) => rows),
    );
    const byRow = new Map(named.map((each) => [each.source, each]));
    return {
      event,
      sources: sources.map((source) => ({
        source,
        named: source.rows.flatMap((row) => byRow.get(row) ?? []),
      })),
    };
  });
  applyRunningOrder(planning, events);

  const planner = new EventPlanner(planning, events.all(), {
    schools: schools.all(),
    athletes: athletes.all(),
  });
  const results = targets.flatMap((target) => planner.plan(target));
  checkTeamTables(planning, schools, planner.scored);
  for (const athlete of athletes.changed.values()) {
    const kind = findById(meet.athletes, athlete.id) ? 'changed' : 'added';
    const details = [
      athleteName(athlete),
      schools.nameOf(athlete.schoolId),
      athlete.bib && `bib ${athlete.bib}`,
    ];
    planning.tell(kind, 'athlete', details.filter(Boolean).join(', '));
  }

  return {
    setup: {
      sessions: events.newSessions,
      events: [...events.changed.values()],
      schools: [...schools.changed.values()],
      athletes: [...athletes.changed.values()],
    },
    results,
    remembered: planning.remembered,
    preview: previewOf(planning),
  };
}

function refusePastLimits({ file: { events, roster = [] } }: ImportInput): void {
  const sizes = events.map(({ rows }) => rows.length);
  const limits: [count: number, limit: number, text: string][] = [
    [sum(sizes), LIMITS.resultsPerMeet, 'A meet holds at most # results'],
    [sizes.reduce((a, b) => Math.max(a, b), 0), LIMITS.resultsPerEvent, 'An event holds at most # results'],
    [roster.length, LIMITS.athletesPerMeet, 'A meet holds at most # athletes'],
    [events.length, MOST_HEATS, 'A file holds at most # heats'],
  ];
  for (const [count, limit, text] of limits) {
    if (count > limit) throw new FileRefused(text.replace('#', limit.toLocaleString('en-US')));
  }
}

/** What needs a look comes first. */
const KIND_ORDER: PreviewLine['kind'][] = ['note', 'kept', 'removed', 'changed', 'added'];

function previewOf({ input, lines, problems, questions }: Planning): ImportPlan['preview'] {
  const inOrder = lines.toSorted((a, b) => KIND_ORDER.indexOf(a.kind) - KIND_ORDER.indexOf(b.kind));
  const groups = [...groupBy(inOrder, ({ kind, what }) => `${kind} ${what}`).values()];
  return {
    format: input.file.format,
    counts: groups.flatMap((group) =>
      group.slice(0, 1).map(({ kind, what }) => ({ kind, what, count: group.length })),
    ),
    lines: inOrder.slice(0, MOST_LINES),
    problems: problems.toSorted((a, b) => a.line - b.line).slice(0, MOST_PROBLEMS),
    problemCount: problems.length,
    questions: [...questions.values()],
  };
}
