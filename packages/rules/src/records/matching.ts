import { disciplineOf, METRES_PER_MILE, readDiscipline } from '../marks/discipline';
import type { MeetEvent, RecordStandard } from '../model/entered';
import { groupBy, oncePer } from '../util/collections';
import { plainWords } from '../util/names';

// Wide enough to take 3.1 miles for 5 km, and too narrow to take 3 miles for it.
const SAME_COURSE_TOLERANCE = 0.01;

const disciplineOfStandard = oncePer(({ eventName }: RecordStandard) => readDiscipline(eventName));

const phrase = (name: string): string => ` ${plainWords(name).join(' ')} `;

const divisionsOf = oncePer((events: MeetEvent[]) =>
  // Longest first, so that "Junior Varsity" is not taken for "Varsity".
  [...new Set(events.flatMap(({ division }) => division ?? []))].sort((a, b) => b.length - a.length),
);

const byDiscipline = oncePer((standards: RecordStandard[]) =>
  groupBy(standards, (standard) => disciplineOfStandard(standard).key),
);

/** Standards match by discipline and gender, and by division or course length where they name one. */
export function standardsFor<T extends RecordStandard>(
  event: MeetEvent,
  standards: T[],
  events: MeetEvent[],
): T[] {
  const candidates =
    event.kind === 'xc'
      ? standards
      : (byDiscipline(standards).get(disciplineOf(event).key) as T[] | undefined);
  return candidates?.filter((standard) => standardApplies(standard, event, events)) ?? [];
}

function standardApplies(standard: RecordStandard, event: MeetEvent, events: MeetEvent[]): boolean {
  if (standard.gender !== event.gender || !isSameDiscipline(standard, event)) return false;
  const division =
    standard.division ??
    divisionsOf(events).find((name) => phrase(standard.eventName).includes(phrase(name)));
  return division === undefined || phrase(division) === phrase(event.division ?? '');
}

function isSameDiscipline(standard: RecordStandard, event: MeetEvent): boolean {
  const named = disciplineOfStandard(standard);
  const raced = disciplineOf(event);
  if (event.kind !== 'xc') return named.key === raced.key;

  const metresOf = (miles: number | null, otherwise?: number): number | undefined =>
    miles ? miles * METRES_PER_MILE : otherwise;
  const namedMetres = metresOf(standard.distanceMiles, named.metres);
  const racedMetres = metresOf(event.distanceMiles, raced.metres);
  if (namedMetres === undefined) return named.family === 'cross_country' || named.key === raced.key;
  const isFootRace = ['cross_country', 'run', 'unknown'].includes(named.family);
  return isFootRace && Math.abs((racedMetres ?? 0) / namedMetres - 1) < SAME_COURSE_TOLERANCE;
}
