import type { ResultStatus } from '../model/view';
import { readDistance } from './distance';
import { isUnreadable, MICRO, type Mark, type Measure, type UnreadableMark } from './mark';
import { readTime } from './time';

const LABELS = new Map<string, ResultStatus>([
  ['', 'pending'],
  ['DNF', 'dnf'],
  ['DNS', 'dns'],
  ['SCR', 'dns'],
  ['DQ', 'dq'],
  ['DSQ', 'dq'],
  ['FS', 'dq'],
  ['NH', 'no_mark'],
  ['NM', 'no_mark'],
  ['ND', 'no_mark'],
  ['FOUL', 'no_mark'],
  // A finisher whose time was missed: it can hold a typed place.
  ['NT', 'ok'],
]);

const READERS: Record<Measure, (text: string) => Mark | UnreadableMark> = {
  time: readTime,
  distance: readDistance,
  points: readTotal,
};

/** Reads a mark in any accepted spelling, or says why it cannot. */
export function readMark(typed: string, measure: Measure): Mark | UnreadableMark {
  const refuse = (problem: string): UnreadableMark => ({ problem: `"${typed.trim()}" ${problem}` });
  // Closing up "6 10" would silently make it 610.
  if (/\d\s+\d/.test(typed)) return refuse('has a space between digits; use a point, a colon or a dash');

  const text = /^[\d:.-]*$/.test(typed) ? typed : tidy(typed);
  const label = text.toUpperCase();
  const status = LABELS.get(label);
  if (status) return { status, text: label, official: null, exact: null };

  const reading = READERS[measure](text);
  return isUnreadable(reading) ? refuse(reading.problem) : reading;
}

/** For marks that were checked when saved. One that no longer reads counts as no mark. */
export function markOf(typed: string, measure: Measure): Mark {
  const reading = readMark(typed, measure);
  return isUnreadable(reading) ? { status: 'no_mark', text: typed, official: null, exact: null } : reading;
}

// Phone keyboards turn quotes and hyphens into their typographic twins.
const tidy = (typed: string): string =>
  typed
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/,/g, '.')
    .replace(/[‘’′]/g, "'")
    .replace(/[“”″]/g, '"')
    .replace(/[–—−]/g, '-');

function readTotal(text: string): Mark | UnreadableMark {
  if (!/^\d{1,5}$/.test(text)) return { problem: 'is not a points total; type a whole number like 4395' };
  const total = Number(text);
  return { status: 'ok', text: String(total), official: total * MICRO, exact: total * MICRO };
}
