import { competitorName, athleteName, findById, formatWind, markOf, schoolIdOf } from '@tfr/rules';
import type { Competitor, Measure, Roster, TypedRow } from '@tfr/rules';
import type { KeyedMark } from '@tfr/rules/entry';
import type { TFunction } from 'i18next';
import { dotted, sentence, unbroken } from '../../../utils/wording';
import { splitName } from '../../cross-country/raceWording';

/** A mark with its unit, so that 45.06 and 45-06 cannot be mistaken for each other. */
export function spelledOut(markText: string, measure: Measure, t: TFunction): string {
  const { text, official, handTimed } = markOf(markText, measure);
  if (handTimed) return t('entry.mark.byHand', { mark: spelledOut(text.slice(0, -1), measure, t) });
  if (official === null || measure === 'points' || text.includes(':')) return text;
  if (measure === 'time') return t('entry.mark.seconds', { mark: text });
  const [feet = '', inches] = text.split('-');
  return inches
    ? t('entry.mark.feet', { feet, inches: Number(inches) })
    : t('entry.mark.metres', { mark: text.replace('m', '') });
}

/** What is wrong with keyed text, in one sentence; nothing if it reads. */
export function doubtAbout(reading: KeyedMark, measure: Measure, t: TFunction): string | undefined {
  if (reading.kind === 'read') return undefined;
  if (reading.kind === 'unreadable') return reading.problem;
  if (reading.kind === 'impossible')
    return t('entry.mark.impossible', { mark: spelledOut(reading.markText, measure, t) });
  const choices = reading.choices.map((choice) => spelledOut(choice, measure, t));
  return t('entry.mark.eitherOf', { choices: choices.join(t('entry.mark.or')) });
}

/** "#412 · Alder High". */
export function whoIs(competitor: Competitor, roster: Roster, t: TFunction, isShort = false): string {
  const bib = findById(roster.athletes, competitor.athleteId)?.bib;
  const school = findById(roster.schools, schoolIdOf(competitor, roster));
  return dotted(
    bib && t('entry.bib', { bib }),
    !competitor.relay && ((isShort && school?.abbrev) || school?.name),
  );
}

export const nameOf = (athleteId: string, roster: Roster): string => competitorName({ athleteId }, roster);

/** What a row holds apart from its mark, heat and lane. */
export function extrasOf(row: TypedRow, roster: Roster, t: TFunction): string[] {
  const runners =
    row.relay?.athleteIds.flatMap((id) => findById(roster.athletes, id) ?? []).map(athleteName) ?? [];
  return [
    row.exhibition && t('entry.line.exhibition'),
    row.nonScoring && t('entry.line.nonScoring'),
    ...(row.splits ?? []).map(({ mile, elapsedText }) => unbroken(`${splitName(mile, t)} ${elapsedText}`)),
    row.attempts?.map(({ mark, tries }) => `${mark} ${tries ?? ''}`.trim()).join(', '),
    runners.length > 0 && t('entry.line.runners', { names: runners.join(', ') }),
    row.note,
  ].flatMap((part) => part || []);
}

/** The typed fields of a row that is shown beside `other`. Details are said only where they differ. */
export function rowInWords(
  row: TypedRow | null,
  other: TypedRow | null,
  roster: Roster,
  t: TFunction,
): string {
  if (!row) return t('entry.line.noRow');
  const inBoth = other ? extrasOf(other, roster, t) : [];
  const { markText, place, tied, wind, heat, lane, multiPoints } = row;
  return sentence(
    markText,
    place !== undefined && t('entry.line.place', { place }),
    tied && t('entry.line.tied'),
    wind !== undefined && wind !== other?.wind && t('entry.wind.reading', { wind: formatWind(wind) }),
    heat !== undefined && other && heat !== other.heat && t('entry.heat', { heat }),
    lane !== undefined && other && lane !== other.lane && t('entry.lane', { lane }),
    multiPoints !== undefined && t('common.pts', { count: multiPoints, points: multiPoints }),
    ...extrasOf(row, roster, t).filter((extra) => !inBoth.includes(extra)),
  );
}
