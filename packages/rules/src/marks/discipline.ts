import type { MeetEvent } from '../model/entered';
import { oncePer } from '../util/collections';
import { plainWords } from '../util/names';
import type { Measure } from './mark';

export type DisciplineFamily =
  | 'run'
  | 'hurdles'
  | 'steeplechase'
  | 'walk'
  | 'relay'
  | 'cross_country'
  | 'horizontal_jump'
  | 'vertical_jump'
  | 'throw'
  | 'multi'
  | 'unknown';

export interface Discipline {
  /** Equal for every spelling of one discipline: "100m", "110m hurdles", "4x400m", "long jump". */
  key: string;
  family: DisciplineFamily;
  /** The whole race's length, where the name gives it. */
  metres?: number;
}

export const METRES_PER_MILE = 1609.344;
const METRES_PER_YARD = 0.9144;

const FIELD_EVENTS: [RegExp, string, DisciplineFamily][] = [
  [/\b(high ?jump|hj)\b/, 'high jump', 'vertical_jump'],
  [/\b(pole ?vault|pv)\b/, 'pole vault', 'vertical_jump'],
  [/\b(long ?jump|lj)\b/, 'long jump', 'horizontal_jump'],
  [/\b(triple ?jump|tj)\b/, 'triple jump', 'horizontal_jump'],
  [/\b(shot(put)?|sp)\b/, 'shot put', 'throw'],
  [/\b(discus|dt)\b/, 'discus', 'throw'],
  [/\b(javelin|jav|jt)\b/, 'javelin', 'throw'],
  [/\b(hammer|ht)\b/, 'hammer', 'throw'],
  [/\b(weight|wt)\b/, 'weight throw', 'throw'],
];

const MEDLEYS: [RegExp, string][] = [
  [/\b(distance medley|dmr)\b/, 'distance medley'],
  [/\b(sprint medley|smr)\b/, 'sprint medley'],
  [/\bshuttle\b/, 'shuttle hurdles'],
];

const RACE_STYLES: [RegExp, DisciplineFamily][] = [
  [/steeple|\dm?sc?\b|\bsc\b/, 'steeplechase'],
  [/hurdle|\d ?m? ?[hil]?h\b/, 'hurdles'],
  [/walk|\brw\b/, 'walk'],
];

const NUMBER_WORDS: Record<string, string> = { one: '1', two: '2', three: '3' };
const LENGTH =
  /(\d+(?:\.\d+)?)[ -]?(k(?:m|ilomet(?:er|re)s?)?\b|mi(?:les?)?\b|y(?:ards?|ds?)?\b|m(?:et(?:er|re)s?)?(?=\b|h|sc))/;
// With no unit, only a multiple of five from 50 up is a distance: "Event 12" and "2027" are not.
const BARE_LENGTH = /(?<![\d.#])([5-9][05]|[1-9]\d[05]|[1-9]\d{1,2}00)(?![\d.g])/;
const SEPARATE_CLASS = /\b(unified|wheelchair|ambulatory|seated|para)\b/;
const GENDER_WORDS = new Set(['men', 'mens', 'women', 'womens', 'boys', 'girls', 'mixed']);

/** Reads the discipline from an event's name. An unknown name is a discipline of its own. */
export function readDiscipline(name: string): Discipline {
  const text = name
    .toLowerCase()
    .replace(/×/g, 'x')
    .replace(/(\d),(\d{3})/g, '$1$2')
    .replace(/\b(one|two|three)(?=[ -]mile)/, (word) => NUMBER_WORDS[word] ?? word);
  const discipline = fieldEvent(text) ?? relay(text) ?? race(text) ?? multi(text);
  if (!discipline) {
    const words = plainWords(name).filter((word) => !GENDER_WORDS.has(word));
    return { key: words.join(' '), family: /throw|jump|vault/.test(text) ? 'throw' : 'unknown' };
  }
  const [separateClass] = SEPARATE_CLASS.exec(text) ?? [];
  return separateClass ? { ...discipline, key: `${discipline.key} ${separateClass}` } : discipline;
}

export const disciplineOf = oncePer((event: Pick<MeetEvent, 'name'>) => readDiscipline(event.name));

export function measureOfDiscipline({ family }: Discipline): Measure {
  if (family === 'multi') return 'points';
  return family === 'throw' || family.endsWith('jump') ? 'distance' : 'time';
}

export function measureOf(event: Pick<MeetEvent, 'name' | 'kind'>): Measure {
  if (event.kind === 'multi') return 'points';
  if (event.kind === 'field') return 'distance';
  const isFieldPart = event.kind === 'multi_part' && measureOfDiscipline(disciplineOf(event)) === 'distance';
  return isFieldPart ? 'distance' : 'time';
}

function fieldEvent(text: string): Discipline | undefined {
  const [, key, family] = FIELD_EVENTS.find(([pattern]) => pattern.test(text)) ?? [];
  return key && family ? { key, family } : undefined;
}

function relay(text: string): Discipline | undefined {
  const [, medley] = MEDLEYS.find(([pattern]) => pattern.test(text)) ?? [];
  if (medley) return { key: medley, family: 'relay' };
  const [, legs, rest = ''] = /\b(\d) ?x ?(.+)/.exec(text) ?? [];
  const leg = legs ? length(rest) : undefined;
  if (leg) return { key: `${legs}x${leg.key}`, family: 'relay', metres: Number(legs) * leg.metres };
  // "1600 Meter Relay" names the total of four legs.
  const total = /\brelay\b/.test(text) ? length(text) : undefined;
  return total && { key: `4x${total.metres / 4}m`, family: 'relay', metres: total.metres };
}

function race(text: string): Discipline | undefined {
  const course = length(text);
  if (/cross[ -]?country|\b(xc|cc)\b/.test(text)) {
    return { key: 'cross country', family: 'cross_country', metres: course?.metres };
  }
  if (!course) return undefined;
  const [, family] = RACE_STYLES.find(([pattern]) => pattern.test(text)) ?? [];
  return {
    key: family ? `${course.key} ${family}` : course.key,
    family: family ?? 'run',
    metres: course.metres,
  };
}

function multi(text: string): Discipline | undefined {
  const [key] = /\b[a-z]+athlon/.exec(text) ?? [];
  return key ? { key, family: 'multi' } : undefined;
}

function length(text: string): { key: string; metres: number } | undefined {
  const impliedMile = /\bmile\b/.test(text) ? ['', '1', 'mile'] : undefined;
  const [, digits, unit = 'm'] = LENGTH.exec(text) ?? impliedMile ?? BARE_LENGTH.exec(text) ?? [];
  if (!digits) return undefined;
  const amount = Number(digits);
  if (unit.startsWith('mi')) return { key: `${amount} mile`, metres: amount * METRES_PER_MILE };
  if (unit.startsWith('y')) return { key: `${amount}y`, metres: amount * METRES_PER_YARD };
  const metres = unit.startsWith('k') ? Math.round(amount * 1000) : amount;
  return { key: `${metres}m`, metres };
}
