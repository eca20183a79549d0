import { measureOf, METRES_PER_MILE } from '../marks/discipline';
import { isUnreadable, MICRO, type Measure } from '../marks/mark';
import { markOf, readMark } from '../marks/read-mark';
import type { TypedRow } from '../model/entered';
import { distanceSpellings, timeSpellings, type LengthUnit, type Spellings } from './keypad-spellings';
import { possibleMarks, possibleTimes, type Contest, type MarkRange } from './possible-marks';

/** What bare digits stand for: a unit of length, or times from a stopwatch. */
export type KeyedUnit = LengthUnit | 'hand';

/** Every `markText` and choice is a spelling that `readMark` takes. */
export type KeyedMark =
  | { kind: 'read'; markText: string }
  /** The keys make more than one possible mark, or one only by a stretch. */
  | { kind: 'ambiguous'; choices: string[] }
  /** It reads as `markText`, which nobody could do in this event. The choices are what may have been meant. */
  | { kind: 'impossible'; markText: string; choices: string[] }
  | { kind: 'unreadable'; problem: string };

const KEYPAD = /^\d+(\.\d+)*$/;

/** Reads what a timer keyed: 45512 is 4:55.12 in the 1600m, and 210425 is 21-04.25 in the long jump. */
export const readKeyedMark = (typed: string, contest: Contest, unit?: KeyedUnit): KeyedMark =>
  readKeys(typed, measureOf(contest), possibleMarks(contest), unit);

export const readKeyedSplit = (typed: string, mile: number): KeyedMark =>
  readKeys(typed, 'time', possibleTimes(mile * METRES_PER_MILE));

/** The unit that all of an event's distances so far are in, if there is one. */
export function unitInUse(rows: Pick<TypedRow, 'markText'>[]): LengthUnit | undefined {
  const distances = rows.map((row) => markOf(row.markText, 'distance')).filter((mark) => mark.official);
  const units = new Set(distances.map(({ text }): LengthUnit => (text.includes('-') ? 'feet' : 'metres')));
  return units.size === 1 ? [...units][0] : undefined;
}

function readKeys(typed: string, measure: Measure, [least, most]: MarkRange, unit?: KeyedUnit): KeyedMark {
  const text = typed.trim().replace(/\d$/, unit === 'hand' ? '$&h' : '$&');
  const possible = (spellings: string[]): string[] => {
    const byValue = new Map<number, string>();
    for (const spelling of spellings) {
      const { exact, text: tidied } = markOf(spelling, measure);
      if (exact === null || exact < least * MICRO || exact > most * MICRO || byValue.has(exact)) continue;
      // A time keeps its spelling, since its thousandths order equal marks.
      byValue.set(exact, measure === 'time' ? spelling.replace(/^[0:]+(?=\d)/, '') : tidied);
    }
    return [...byValue.values()];
  };

  const { likely, unlikely } = spellingsOf(text, measure, unit);
  const choices = possible(likely);
  if (choices.length > 1) return { kind: 'ambiguous', choices };
  if (choices[0]) return { kind: 'read', markText: choices[0] };

  const offered = possible(unlikely);
  // 1675 is no clock time, so it is more likely a slip than 1,675 seconds.
  if (possible([text]).length) return { kind: 'ambiguous', choices: [...new Set([text, ...offered])] };

  const markText = [...likely, text].find((spelling) => markOf(spelling, measure).exact !== null);
  if (markText) return { kind: 'impossible', markText, choices: offered };
  const label = readMark(text, measure);
  return isUnreadable(label)
    ? { kind: 'unreadable', problem: label.problem }
    : { kind: 'read', markText: label.text };
}

function spellingsOf(text: string, measure: Measure, unit: KeyedUnit | undefined): Spellings {
  if (measure === 'time' && /\dh$/i.test(text)) {
    const { likely, unlikely } = spellingsOf(text.slice(0, -1), measure, undefined);
    return { likely: likely.map((time) => `${time}h`), unlikely: unlikely.map((time) => `${time}h`) };
  }
  const keys = text.replaceAll(',', '.');
  if (measure === 'points' || !KEYPAD.test(keys)) return { likely: [text], unlikely: [] };
  return measure === 'time'
    ? timeSpellings(keys)
    : distanceSpellings(keys, unit === 'hand' ? undefined : unit);
}
