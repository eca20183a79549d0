import { groupBy, markOf, partsOf, readDiscipline, sum, type MeetEvent } from '@tfr/rules';
import type { FileEvent, FileRow } from '../model';
import { readEach } from '../text/problems';
import { readTitle, squashed } from '../text/titles';
import { eventLabel, wantedOf, type Wanted } from './event-traits';
import type { Events } from './events';
import type { Planning } from './planning';

export interface Target {
  event: MeetEvent;
  /** The file's heats of it, or its one whole listing. */
  sources: FileEvent[];
}

const multiOf = ({ part, name }: FileEvent): string | undefined => part?.of ?? readTitle(name).multi;

/** The meet's event for each of the file's, multis before their parts. */
export function matchEvents(planning: Planning, events: Events): Target[] {
  const { file, meet } = planning.input;
  const found = new Map<FileEvent, string>();
  const listings = new Map<string, number>();
  const findAll = (wanted: Wanted[]): void => {
    const twins = new Map(wanted.map((each) => [each, twinNumber(each.source, listings)]));
    const exact = new Set(meet.events.length ? wanted.filter((each) => events.hasExactly(each)) : []);
    const inOrder = [...exact, ...wanted.filter((each) => !exact.has(each))];
    readEach(
      inOrder.map((each) => ({ line: each.source.line, each })),
      planning.problems,
      ({ each }) => {
        const event = events.find(each, twins.get(each) ?? 0);
        if (event) found.set(each.source, event.id);
      },
    );
  };

  const wholes = file.events.filter((source) => !multiOf(source)).map((source) => wantedOf(source));
  findAll(wholes);

  const contestOf = (source: FileEvent): string => {
    const { gender, qualifier } = readTitle(source.name);
    return [
      source.gender ?? gender,
      readDiscipline(multiOf(source) ?? source.name).key,
      source.division ?? squashed(qualifier),
    ].join('|');
  };
  for (const [contest, parts] of groupBy(file.events.filter(multiOf), contestOf)) {
    const totals = wholes.find(({ source }) => contestOf(source) === contest)?.source;
    const multi = totals ? events.get(found.get(totals)) : findMulti(parts);
    if (!multi) continue;
    // Totals that the parts do not add up to must be kept as typed, and then the parts stand on their own.
    const isSumOfParts =
      partsOf(multi, meet.events).length > 0 || (!meet.rows[multi.id] && addsUp(totals?.rows ?? [], parts));
    const inOrder = parts.toSorted((a, b) => (a.part?.order ?? 0) - (b.part?.order ?? 0));
    findAll(inOrder.map((source) => wantedOf(source, isSumOfParts ? multi : undefined)));
  }

  function findMulti([part]: FileEvent[]): MeetEvent | undefined {
    if (!part) return undefined;
    const { gender, title } = wantedOf(part);
    const name = `${multiOf(part)} ${title.qualifier}`.trim();
    const source: FileEvent = {
      line: part.line,
      name,
      gender,
      division: part.division,
      round: 'final',
      placesAre: 'none',
      rows: [],
    };
    return readEach([source], planning.problems, () => events.find(wantedOf(source), 0))[0];
  }

  return [...groupBy(found, ([, id]) => id)].flatMap(([id, pairs]) => {
    const event = events.get(id);
    const sources = pairs.map(([source]) => source);
    return event
      ? [{ event: withPrintedScoring(planning, events, event, sources[0]?.scoring), sources }]
      : [];
  });
}

/** 0 for the first whole listing under a title, 1 for a second event of the same name, and so on. */
function twinNumber(
  { heat, number, name, round, gender, division, part }: FileEvent,
  listings: Map<string, number>,
): number {
  if (heat !== undefined) return 0;
  const key = [number, name, round, gender, division, part?.of].join('|');
  const earlier = listings.get(key) ?? 0;
  listings.set(key, earlier + 1);
  return earlier;
}

function addsUp(totals: FileRow[], parts: FileEvent[]): boolean {
  const who = ({ first, last }: FileRow): string => squashed(`${first} ${last}`);
  const started = parts
    .flatMap(({ rows }) => rows)
    .filter(({ mark }) => markOf(mark, 'time').status !== 'dns');
  const byAthlete = groupBy(started, who);
  return totals.every((total) => {
    const rows = byAthlete.get(who(total)) ?? [];
    const isComplete = rows.length === parts.length;
    return /^\d/.test(total.mark)
      ? isComplete && sum(rows.map(({ points = 0 }) => points)) === Number(total.mark)
      : !isComplete;
  });
}

/** A report decides whether an event scores, unless the timer made the event or has changed that since. */
function withPrintedScoring(
  planning: Planning,
  events: Events,
  event: MeetEvent,
  scoring?: boolean,
): MeetEvent {
  if (scoring === undefined || scoring === event.scoring || event.round !== 'final') return event;
  const key = `scoring|${event.id}`;
  if (planning.recall(key) !== String(event.scoring) || event.status === 'official') {
    const text = scoring
      ? 'The report scores this event, and the meet does not'
      : 'The report gives no points here, and the meet does';
    planning.tell('kept', 'event', text, eventLabel(event));
    return event;
  }
  planning.remember(key, String(scoring));
  return events.edit(
    event,
    { scoring },
    scoring ? 'Now scored, as in the report' : 'No longer scored, as in the report',
  );
}
