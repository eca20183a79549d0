import { isUnreadable, measureOfDiscipline, readDiscipline, readMark } from '@tfr/rules';
import type { Mark, Measure } from '@tfr/rules';
import { Unreadable } from './problems';

// Statuses that timing software spells in its own way, German Lynx included.
const STATUS_SPELLINGS = new Map([
  ['aufg', 'DNF'],
  ['disq', 'DQ'],
  ['na', 'DNS'],
  ['ns', 'DNS'],
  ['abg', 'SCR'],
  ['fail', 'NM'],
  ['pass', 'NM'],
  ['ogv', 'NM'],
]);

export const withKnownStatus = (text: string): string =>
  /\d/.test(text) ? text : (STATUS_SPELLINGS.get(text.toLowerCase().replace(/\./g, '')) ?? text);

export const measureOfTitle = (title: string): Measure => measureOfDiscipline(readDiscipline(title));

export function markOrNone(text: string, measure: Measure): Mark | undefined {
  const reading = readMark(withKnownStatus(text), measure);
  return isUnreadable(reading) ? undefined : reading;
}

/** The text to store for a mark: as the rules show it, but with any thousandths kept for tie-breaks. */
export const storedText = (text: string, mark: Mark, measure: Measure): string =>
  measure === 'time' && /[.,]\d{3}/.test(text) ? text.replace(',', '.').replace(/ /g, '') : mark.text;

export function checkedMark(text: string, measure: Measure): string {
  const reading = readMark(withKnownStatus(text), measure);
  if (isUnreadable(reading)) throw new Unreadable(reading.problem);
  return storedText(text, reading, measure);
}
