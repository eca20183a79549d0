// A row's details as the text of a form, and back.
import { formatWind, markOf, type EnteredRow } from '@tfr/rules';
import { bestAttempt, readKeyedSplit, readKeyedWind } from '@tfr/rules/entry';
import type { TFunction } from 'i18next';
import { NO_TIME, type Desk } from '../desk/desk';
import { readWholeNumber } from '../wholeNumber';
import { doubtAbout } from '../wording';
import { attemptsText, readAttempts } from './attempts';

export type DetailTexts = Record<string, string>;

const LEAST = { place: 1, heat: 1, lane: 1, multiPoints: 0 } as const;
const WHOLE_NUMBERS = Object.keys(LEAST) as (keyof typeof LEAST)[];

// To react-hook-form, a point in a name is a path.
export const splitField = (mile: number): string => `split${String(mile).replace('.', '_')}`;

export function textsOf(row: EnteredRow, miles: number[]): DetailTexts {
  const elapsedAt = (mile: number): string =>
    row.splits?.find((split) => split.mile === mile)?.elapsedText ?? '';
  return {
    ...Object.fromEntries(WHOLE_NUMBERS.map((field) => [field, `${row[field] ?? ''}`])),
    ...Object.fromEntries(miles.map((mile) => [splitField(mile), elapsedAt(mile)])),
    wind: row.wind === undefined ? '' : formatWind(row.wind),
    attempts: attemptsText(row.attempts),
    note: row.note ?? '',
    noTime: row.markText === NO_TIME ? 'yes' : '',
    nonScoring: row.nonScoring ? 'yes' : '',
    athleteId: row.athleteId ?? '',
    letter: row.relay?.letter ?? '',
    runners: row.relay?.athleteIds.join(' ') ?? '',
  };
}

export const lacksTime = ({ markText }: EnteredRow): boolean => !markText || markText === NO_TIME;

export const idsIn = (runners = ''): string[] => runners.split(' ').filter(Boolean);

interface ReadDetails {
  fields: Partial<EnteredRow>;
  errors: Record<string, string>;
}

/** `edited` holds only the texts that the timer changed, so that every other field stays as it is. */
export function readDetails(
  desk: Desk,
  edited: DetailTexts,
  row: EnteredRow,
  miles: number[],
  t: TFunction,
): ReadDetails {
  const { attempts, wind, note, noTime, nonScoring, athleteId, letter, runners } = edited;
  const { fields, errors } = readSplits(edited, row, miles, t);

  for (const field of WHOLE_NUMBERS.filter((name) => name in edited)) {
    const value = readWholeNumber(edited[field] ?? '', LEAST[field]);
    if (value === null) errors[field] = t('entry.details.wholeNumber');
    else fields[field] = value;
  }
  if (attempts !== undefined) {
    const read = readSeries(desk, attempts, row, t);
    if (typeof read === 'string') errors.attempts = read;
    else Object.assign(fields, read);
  }
  if (wind !== undefined) {
    fields.wind = readKeyedWind(wind);
    if (wind.trim() && fields.wind === undefined) errors.wind = t('entry.wind.unreadable');
  }
  if (note !== undefined) fields.note = note.trim();
  // A time typed since then stands.
  if (noTime !== undefined && lacksTime(row)) fields.markText = noTime && NO_TIME;
  if (nonScoring !== undefined) fields.nonScoring = !!nonScoring;
  if (athleteId) fields.athleteId = athleteId;
  if (row.relay && (letter ?? runners) !== undefined) {
    const athleteIds = runners === undefined ? row.relay.athleteIds : idsIn(runners);
    fields.relay = { ...row.relay, letter: (letter ?? row.relay.letter).trim().toUpperCase(), athleteIds };
    if (!/^[A-Z]$/.test(fields.relay.letter)) errors.letter = t('entry.details.oneLetter');
  }
  return { fields, errors };
}

/** The attempts with the mark and wind that follow from them, or what is wrong with the text. */
export function readSeries(
  desk: Desk,
  text: string,
  row: EnteredRow,
  t: TFunction,
): Partial<EnteredRow> | string {
  const attempts = readAttempts(text, desk.sheet.event, desk.unit, t);
  if (typeof attempts === 'string') return attempts;
  const [best, held] = [bestAttempt(attempts), markOf(row.markText, 'distance')];
  // A DQ or a DNS stands, whatever the attempts were.
  if (!best || !['ok', 'pending', 'no_mark'].includes(held.status)) return { attempts };
  const isSameMark = markOf(best.mark, 'distance').text === held.text;
  return { attempts, markText: best.mark, wind: best.wind ?? (isSameMark ? row.wind : undefined) };
}

function readSplits(edited: DetailTexts, row: EnteredRow, miles: number[], t: TFunction): ReadDetails {
  const editedMiles = miles.filter((mile) => splitField(mile) in edited);
  const splits = row.splits?.filter(({ mile }) => !editedMiles.includes(mile)) ?? [];
  const errors: ReadDetails['errors'] = {};
  for (const mile of editedMiles) {
    const reading = readKeyedSplit(edited[splitField(mile)] ?? '', mile);
    if (reading.kind !== 'read') errors[splitField(mile)] = doubtAbout(reading, 'time', t) ?? '';
    else if (reading.markText) splits.push({ mile, elapsedText: reading.markText });
  }
  return { fields: { splits: splits.sort((a, b) => a.mile - b.mile) }, errors };
}
