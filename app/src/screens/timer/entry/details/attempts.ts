// A field event's attempts as one line of text, and back: "6.12 X 6.30(+1.2) P", or "1.70 O 1.75 XXO".
import { LIMITS } from '@tfr/contract/limits';
import { disciplineOf, formatWind, markOf, measureOf, type Attempt, type MeetEvent } from '@tfr/rules';
import { readKeyedMark, readKeyedWind, type KeyedUnit } from '@tfr/rules/entry';
import type { TFunction } from 'i18next';
import { doubtAbout } from '../wording';

const FOUL = /^(x|f|foul)$/i;
const PASS = /^(p|pass|-+)$/i;
const TRIES = /^(x{0,2}[op-]|x{1,3}|x{0,2}r)$/i;
const WITH_WIND = /^(.+)\((.*)\)$/;

export const takesAttempts = (event: MeetEvent): boolean => measureOf(event) === 'distance';
export const hasBar = (event: MeetEvent): boolean => disciplineOf(event).family === 'vertical_jump';

export const attemptsText = (attempts: Attempt[] = []): string =>
  attempts
    .map(({ mark, wind, tries }) =>
      `${mark}${wind === undefined ? '' : `(${formatWind(wind)})`} ${tries ?? ''}`.trim(),
    )
    .join(' ');

/** The attempts, or what is wrong with the text. */
export function readAttempts(
  text: string,
  event: MeetEvent,
  unit: KeyedUnit | undefined,
  t: TFunction,
): Attempt[] | string {
  const words = text
    .replace(/\s+\(/g, '(')
    .split(/[,;]?\s+|[,;]$/)
    .filter(Boolean);
  const attempts: Attempt[] = [];
  for (const word of words) {
    const bar = hasBar(event) ? attempts.at(-1) : undefined;
    if (bar && !bar.tries && TRIES.test(word)) bar.tries = word.toUpperCase().replace('-', 'P');
    else {
      const attempt = readAttempt(word, event, unit, t);
      if (typeof attempt === 'string') return attempt;
      attempts.push(attempt);
    }
  }
  const untried = hasBar(event) && attempts.find(({ tries }) => !tries);
  if (untried) return t('entry.attempts.triesNeeded', { mark: untried.mark });
  const most = LIMITS.attemptsPerResult;
  return attempts.length > most ? t('entry.attempts.tooMany', { most }) : attempts;
}

function readAttempt(
  word: string,
  event: MeetEvent,
  unit: KeyedUnit | undefined,
  t: TFunction,
): Attempt | string {
  const [, keys = word, windText] = WITH_WIND.exec(word) ?? [];
  const wind = readKeyedWind(windText ?? '');
  if (windText !== undefined && wind === undefined) return t('entry.attempts.wind', { word });
  const label = !hasBar(event) && (FOUL.test(keys) ? 'FOUL' : PASS.test(keys) && 'PASS');
  if (label) return { mark: label };

  const reading = readKeyedMark(keys, event, unit);
  if (reading.kind !== 'read') return doubtAbout(reading, 'distance', t) ?? '';
  if (!markOf(reading.markText, 'distance').official) return t('entry.attempts.noAttempt', { word });
  return wind === undefined ? { mark: reading.markText } : { mark: reading.markText, wind };
}
