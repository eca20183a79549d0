// Text is measured here, not by the platform, so that a card is the same on the web and on every phone.
import { sum } from '@tfr/rules';

export type Face = 'display' | 'label';

export const CAP_HEIGHT = 0.7;
const ACCENT_HEIGHT = 0.2;
/** The space added after each letter, in ems. */
export const TRACKING: Record<Face, number> = { display: 0.012, label: 0.06 };

const widths = (groups: Record<number, string>): Map<string, number> =>
  new Map(
    Object.entries(groups).flatMap(([width, letters]) => [...letters].map((one) => [one, +width / 100])),
  );

// Advance widths of Barlow Condensed ExtraBold Italic and SemiBold, in hundredths of an em, rounded up.
// Cards are set in capitals; the small letters are those that follow a mark.
// prettier-ignore
const WIDTHS: Record<Face, Map<string, number>> = {
  display: widths({
    19: "'", 20: ' ', 21: '’‘', 22: ',', 23: 'I.·', 24: ';', 29: '1:!', 33: '-', 34: '()', 36: '*', 38: '"“”–',
    40: '×', 41: 'Z7', 42: 'Fs', 43: 'EL+_', 44: '235689/', 45: 'JS0h?', 46: 'CGPQÞ', 47: 'BDHORTU', 48: 'XY',
    49: 'KVĐÐ', 50: 'A4', 51: 'NØŁ', 55: 'M', 58: '—', 61: '&#', 62: 'w', 67: 'm', 68: 'Œ', 69: 'W', 72: '…',
    74: '@%', 76: 'Æ',
  }),
  label: widths({
    16: "'", 17: '’‘', 20: ' ,', 22: '.;·', 23: 'I', 26: ':', 27: '!', 28: '1()', 31: '"', 32: '“”', 33: '-',
    37: '*', 38: '–', 39: '/×', 40: '7s', 41: 'Z_', 42: 'FL?', 43: '23569', 44: 'ES8h+', 45: 'J0',
    46: 'ACPQTXY4Þ', 47: 'BGORŁ', 48: 'DHKUV', 51: 'NĐÐ', 54: 'M', 59: '&', 60: 'w—Ø', 61: '#', 67: 'Wm',
    68: '…', 69: 'Œ', 74: 'Æ', 76: '@', 78: '%',
  }),
};

const bareLetters = (text: string): string[] => [...text.normalize('NFD').replace(/[\u0300-\u036f]/g, '')];

/** Barlow has Latin letters only. A line with any other is set whole in the system's bold type. */
export const needsSystemFont = (text: string): boolean =>
  bareLetters(text).some((letter) => !WIDTHS.display.has(letter));

/** System fonts differ, so these are upper bounds. */
function systemWidth(letter: string): number {
  if (/[ .,·'I]/.test(letter)) return 0.4;
  if (/[MWÆŒЖМФШЩЫЮЉЊΜΦΨ…—@%]|\p{So}/u.test(letter)) return 1.35;
  if (/[\u0600-\u06ff]/.test(letter)) return 0.7;
  return letter < '\u0900' ? 0.85 : 1.05;
}

/** The width of a line, in ems. */
export function measure(text: string, face: Face): number {
  return needsSystemFont(text)
    ? sum([...text].map(systemWidth))
    : sum(bareLetters(text).map((letter) => (WIDTHS[face].get(letter) ?? 0) + TRACKING[face]));
}

/** How far a line's ink reaches above and below its baseline, in ems. */
export function reachOf(text: string): { above: number; below: number } {
  if (needsSystemFont(text)) return { above: 0.92, below: 0.2 };
  const marks = text.normalize('NFD');
  const accents = /[\u0300-\u0315][\u0300-\u0315]/.test(marks)
    ? 2
    : /[\u0300-\u0315\u031b]/.test(marks)
      ? 1
      : 0;
  return {
    above: CAP_HEIGHT + accents * ACCENT_HEIGHT,
    below: /[\u0323-\u0333]/.test(marks) ? ACCENT_HEIGHT : 0,
  };
}
