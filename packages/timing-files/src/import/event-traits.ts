// What makes a file's event and a meet's event the same one.
import {
  disciplineOf,
  isCrossCountryMeet,
  measureOfDiscipline,
  oncePer,
  plainWords,
  readDiscipline,
} from '@tfr/rules';
import type { Discipline, EventGender, MeetEvent } from '@tfr/rules';
import { milesOf } from '@tfr/rules/programme';
import type { FileEvent, FileFormat } from '../model';
import { tidy } from '../text/cells';
import { readTitle, squashed, type Title } from '../text/titles';

export interface Wanted {
  source: FileEvent;
  title: Title;
  discipline: Discipline;
  gender?: EventGender;
  qualifier: string;
  parent?: MeetEvent;
}

const SHORTEST_COURSE_METRES = 1_500;
const DIVISION_WORDS =
  /^(varsity|jv|(jr\.?|junior) varsity|frosh.*|freshm[ae]n|novice|(class|div\.?|division) \w+|\S+ div(\.|ision)?)$/i;

const qualifierKey = (...texts: (string | null | undefined)[]): string =>
  [...new Set(plainWords(texts.join(' ').replace(/\b(jr\.?|junior) varsity/gi, 'jv')))].sort().join(' ');

export function wantedOf(source: FileEvent, parent?: MeetEvent): Wanted {
  const title = readTitle(source.name);
  const genders = new Set(source.rows.flatMap(({ gender }) => gender ?? []));
  const multi = parent ? undefined : (title.multi ?? (source.part && readTitle(source.part.of).name));
  const name = multi ? `${multi} ${title.name}` : title.name;
  return {
    source,
    title: { ...title, name },
    discipline: readDiscipline(title.name),
    gender: parent?.gender ?? source.gender ?? title.gender ?? (genders.size > 1 ? 'mixed' : [...genders][0]),
    qualifier: parent ? '' : qualifierKey(title.qualifier, source.division, multi),
    parent,
  };
}

/** What an event's name and division say beyond its discipline: "jv", "invitational". */
export const qualifierOf = oncePer((event: MeetEvent): string => {
  const { qualifier, multi } = readTitle(event.name);
  return event.parentMultiId ? '' : qualifierKey(qualifier, event.division, multi);
});

export function hasDiscipline(event: MeetEvent, { source, discipline, parent }: Wanted): boolean {
  if (event.parentMultiId !== (parent?.id ?? null)) return false;
  if (event.kind !== 'xc') return disciplineOf(event).key === discipline.key;
  const miles = discipline.metres && milesOf(discipline.metres);
  const isSameLength = !miles || !event.distanceMiles || Math.abs(miles / event.distanceMiles - 1) < 0.05;
  return disciplineOf(event).key === discipline.key
    ? isSameLength
    : (source.crossCountry || isCourse(discipline)) && isSameLength;
}

const isCourse = ({ family, metres = 0 }: Discipline): boolean =>
  family === 'cross_country' || (family === 'run' && metres >= SHORTEST_COURSE_METRES);

/** The fields of a new event that follow from its title. */
export function traitsOf(
  wanted: Wanted,
  format: FileFormat,
  events: MeetEvent[],
): Pick<MeetEvent, 'name' | 'kind' | 'division' | 'relay' | 'parentMultiId' | 'distanceMiles' | 'scoring'> {
  const { source, title, discipline, parent } = wanted;
  const isRace =
    source.crossCountry ||
    discipline.family === 'cross_country' ||
    (isCourse(discipline) && isCrossCountryMeet(events));
  const measure = format === 'lff' ? 'distance' : measureOfDiscipline(discipline);
  const kind = parent
    ? 'multi_part'
    : isRace
      ? 'xc'
      : ({ time: 'track', distance: 'field', points: 'multi' } as const)[measure];
  const division = parent ? parent.division : divisionOf(wanted, events);
  return {
    name: withoutDivision(title, division),
    kind,
    division,
    relay:
      !kind.startsWith('multi') && (discipline.family === 'relay' || source.rows.some(({ relay }) => relay)),
    parentMultiId: parent?.id ?? null,
    distanceMiles:
      isRace && discipline.metres && discipline.metres >= 200 ? milesOf(discipline.metres) : null,
    scoring: source.scoring ?? !(source.part ?? title.multi),
  };
}

function divisionOf({ source, title: { qualifier } }: Wanted, events: MeetEvent[]): string | null {
  if (source.division === null) return null;
  const named = source.division ?? qualifier;
  const known = events.find(({ division }) => division && qualifierKey(division) === qualifierKey(named));
  if (known || source.division) return known?.division ?? named;
  // Where the meet's other events name no division, they are the varsity's.
  const isPlainVarsity = /^varsity$/i.test(named) && events.some(({ division }) => !division);
  return DIVISION_WORDS.test(named) && !isPlainVarsity ? named : null;
}

function withoutDivision({ name, qualifier }: Title, division: string | null): string {
  if (!division) return name;
  const words = squashed(division).startsWith(squashed(qualifier)) ? qualifier : division;
  const at = name.toLowerCase().lastIndexOf(words.toLowerCase());
  return (at < 0 ? name : tidy(name.slice(0, at) + name.slice(at + words.length))) || name;
}

export const GENDER_LABELS: Record<EventGender, string> = { men: 'Men', women: 'Women', mixed: 'Mixed' };

export const eventLabel = ({ gender, name, division, round }: MeetEvent): string =>
  [readTitle(name).gender ? '' : GENDER_LABELS[gender], name, division, round === 'final' ? '' : `(${round})`]
    .filter(Boolean)
    .join(' ');
