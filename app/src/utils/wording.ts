// Phrases that many screens share.
import { formatPoints, plainWords, type MeetEvent } from '@tfr/rules';
import type { TFunction } from 'i18next';

const NAMES_GENDER = /^(men|women|boy|girl)s?$|^mixed$/;
const NAMES_ROUND = /^(prelim|semi|heats$|trials$)/;
const NAMES_MULTI = /athlon$|^(multi|combined$|dec$|hept?$|pent$)/;

/** "Women 100m Prelims · JV": the event's name, with whatever the timer left out of it. */
export function eventTitle(event: MeetEvent, t: TFunction): string {
  const words = plainWords(event.name);
  const says = (pattern: RegExp): boolean => words.some((word) => pattern.test(word));
  const gender = !says(NAMES_GENDER) && t(`common.gender.${event.gender}`);
  const round = event.round !== 'final' && !says(NAMES_ROUND) && t(`common.round.${event.round}`);
  const unsaidDivision = plainWords(event.division ?? '').some((word) => !words.includes(word));
  // A pentathlon's long jump must not pass for the open one.
  const part = event.kind === 'multi_part' && !says(NAMES_MULTI) && t('multi.part');
  return dotted(
    [gender, event.name, round].filter(Boolean).join(' '),
    part,
    unsaidDivision && event.division,
  );
}

type Part = string | false | null | undefined;

/** Joins the parts that are there: "Alder High · 12". */
export const dotted = (...parts: Part[]): string => parts.filter(Boolean).join(' · ');

/** Joins the parts that are there into what a screen reader says for a row. */
export const sentence = (...parts: Part[]): string => parts.filter(Boolean).join(', ');

/** Keeps words that are read as one, such as a split and its time, on one line. */
export const unbroken = (words: string): string => words.replaceAll(' ', '\u00a0');

/** "1st", "12th". Hermes has no `Intl.PluralRules` to ask. */
export function ordinal(n: number, t: TFunction): string {
  const isTeen = Math.floor(n / 10) % 10 === 1;
  const suffix = (!isTeen && (['st', 'nd', 'rd'] as const)[(n % 10) - 1]) || 'th';
  return t(`common.ordinal.${suffix}`, { n });
}

/** "2.33 points", or "2.33 pts" where room is short. */
export const pointsText = (points: number, t: TFunction, form: 'points' | 'pts' = 'points'): string =>
  t(`common.${form}`, { count: points, points: formatPoints(points) });

/** Stands for a figure that is not known. */
export const MISSING = '–';

/** Labelled figures as a screen reader says them, without the missing ones. */
export const spokenStats = (stats: { label: string; value: string; detail?: string }[]): string =>
  sentence(
    ...stats.map(({ label, value, detail }) => value !== MISSING && [label, value, detail].join(' ').trim()),
  );
