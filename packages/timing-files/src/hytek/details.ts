// The lines under a row: relay runners, splits, a series of attempts, or bar heights and their tries.
import { LIMITS } from '@tfr/contract/limits';
import type { Attempt, Measure } from '@tfr/rules';
import type { FileRow } from '../model';
import { markOrNone, storedText } from '../text/marks';
import { readWind } from '../text/values';
import type { Heading } from './heading';
import type { TextLine } from './html';
import { readRunners } from './row';

const RUNNERS = /^\s*[1-8]\)/;
const SPLIT = /(?<![\d:.,])[\d:.,]+(?= ?\([\d:.,]+\))/g;
const TRIES = /^[XOP-]{1,3}R?$|^R$/i;
const ATTEMPT = /^([^()]+?)(?:\(([+-]?[\d.,]+|NWI)?\))?$/;

/** Adds the line to the row above it. False if it is no such line. */
export function addDetails(row: FileRow, source: TextLine, measure: Measure, heading: Heading): boolean {
  const text = source.text.trim();
  if (row.relay && RUNNERS.test(text)) {
    row.relay.runners.push(...readRunners(source, row.school, heading));
    return true;
  }
  // A multi's row repeats its parts' marks and points, which the parts' own results give.
  if (measure === 'points') return !/\p{Ll}{2}|\p{L}{5}/u.test(text);
  return measure === 'time' ? addSplits(row, text) : addAttempts(row, text.replace(/ \(/g, '(').split(/\s+/));
}

function addSplits(row: FileRow, text: string): boolean {
  const splits: string[] = [];
  for (const time of text.match(SPLIT) ?? text.split(/\s+/)) {
    const mark = /[:.,]/.test(time) && markOrNone(time, 'time');
    if (!mark || !mark.official) return false;
    splits.push(storedText(time, mark, 'time'));
  }
  (row.splits ??= []).push(...splits);
  return true;
}

function addAttempts(row: FileRow, words: string[]): boolean {
  if ((row.attempts?.length ?? 0) > LIMITS.attemptsPerResult) return false;
  const untried = row.attempts?.filter(({ tries }) => tries === undefined) ?? [];
  if (untried.length && words.every((word) => TRIES.test(word))) {
    // Tries sit under their heights; a height with none under it was never attempted.
    const tried = untried.slice(0, words.length).map(({ mark }, index) => ({
      mark,
      tries: words[index]?.toUpperCase().replace(/^[P-]+$/, 'P'),
    }));
    row.attempts = [...(row.attempts ?? []).filter(({ tries }) => tries !== undefined), ...tried];
    return true;
  }
  const attempts: Attempt[] = [];
  for (const word of words) {
    const attempt = readAttempt(word);
    if (!attempt) return false;
    attempts.push(attempt);
  }
  (row.attempts ??= []).push(...attempts);
  return true;
}

function readAttempt(word: string): Attempt | undefined {
  const [, text = '', reading] = ATTEMPT.exec(word) ?? [];
  if (/^(pass|p+|-+)$/i.test(text)) return { mark: 'PASS' };
  const mark = /^[fx]$/i.test(text) ? 'FOUL' : text && markOrNone(text, 'distance')?.text;
  if (!mark) return undefined;
  const wind = reading ? readWind(reading) : undefined;
  return wind === undefined ? { mark } : { mark, wind };
}
