// An event's title, such as "Girls 100 Meter Dash JV Prelims", taken apart.
import { plainWords, readDiscipline, type EventGender, type Round } from '@tfr/rules';
import { tidy } from './cells';
import { genderOf, roundOf } from './values';

export interface Title {
  gender?: EventGender;
  round?: Round;
  /** Without gender and round: "100 Meter Dash JV". */
  name: string;
  /** What the name says beyond the discipline: "JV". */
  qualifier: string;
  /** In a multi's part, the multi: "Heptathlon". */
  multi?: string;
}

const GENDER_WORD = /\b(?:(?:wo)?men|boys?|girls?|ladies|(?:fe)?male|mixed|co-?ed)(?:['’]?s|['’])?(?!\w)/i;
// After a number, "M" is metres.
const GENDER_LETTER = /(?<!\d )(?<![^ ])[MWF](?![^ ,])/;
// "W35" is an age group, and stays in the name.
const AGE_GROUP = /^[MW](?=\d\d\b)/;
const ROUND_WORD = /\b(?:(?:timed )?finals?|semi-?(?:finals?|s)|prelim(?:s|inary|inaries)?|heats|trials)\b/i;
const MULTI_WORD = /\b(?:(?:in|out)door )?(?:[a-z]+athlon|dec|hept?|pent?)\b(?: (?:in|out)door)?/gi;
const MULTI_NAMES = ['Decathlon', 'Heptathlon', 'Pentathlon', 'Octathlon', 'Tetrathlon', 'Triathlon'];
const DISCIPLINE_TEXT = new RegExp(
  [
    String.raw`(?<![\w.&-])(?:\d ?x ?)?(?:\d[\d,.]*|one|two)[ -]?(?:met(?:er|re)s?|yards?|miles?|kilomet(?:er|re)s?|km?|m?h|msc|m|y)\b`,
    String.raw`\b\d ?x ?\d+\b|(?<![\w.&-])(?:[5-9][05]|\d{2,4}[05])(?![\w.&-])`,
    String.raw`\b(?:(?:high|long|triple) jump|pole vault|shot(?: ?put)?|discus|javelin|hammer|weight|throw|[hlt]j|pv|sp|[dhjw]t)\b`,
    String.raw`\b(?:dash|run|mile|(?:high |low |intermediate )?hurdles?|steeple(?:chase)?|(?:race ?)?walk|relay|shuttle)\b`,
    String.raw`\b(?:(?:sprint|distance) medley|[sd]mr|cross[ -]country|cc|xc)\b`,
  ].join('|'),
  'gi',
);

const trimmed = (text: string): string =>
  tidy(text.replace(/\(\s*\)/g, '')).replace(/^[-:|, ]+|[-:|, ]+$/g, '');

export function readTitle(title: string): Title {
  const genderMatch = GENDER_WORD.exec(title) ?? GENDER_LETTER.exec(title);
  const [round = ''] = ROUND_WORD.exec(title) ?? [];
  const ungendered = genderMatch
    ? title.slice(0, genderMatch.index) + title.slice(genderMatch.index + genderMatch[0].length)
    : title;
  const whole = trimmed(ungendered.replace(ROUND_WORD, '').replace(/^\d{1,2}:\d\d\b/, ''));
  const withoutMulti = trimmed(whole.replace(MULTI_WORD, ''));
  const isPart = withoutMulti !== whole && readDiscipline(withoutMulti).family !== 'unknown';
  const [multiWord = ''] = /dec|hep|pen|oct|tet|tri/i.exec(whole.match(MULTI_WORD)?.[0] ?? '') ?? [];
  return {
    gender: genderOf((genderMatch ?? AGE_GROUP.exec(title))?.[0] ?? ''),
    round: roundOf(round.replace(/timed/i, '')),
    name: (isPart ? withoutMulti : whole) || title,
    qualifier: trimmed(withoutMulti.replace(DISCIPLINE_TEXT, '')),
    multi: isPart
      ? MULTI_NAMES.find((name) => name.toLowerCase().startsWith(multiWord.toLowerCase()))
      : undefined,
  };
}

/** Equal for spellings that differ in case, accents, spaces or punctuation. */
export const squashed = (text: string): string => plainWords(text).join('');
