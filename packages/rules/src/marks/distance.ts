import { MICRO, millionths, type Mark, type UnreadableMark } from './mark';

const METRES = /^(\d{1,3})(?:\.(\d{1,3}))?(m)?$/;
const FEET_AND_INCHES = /^(\d{1,3})(?:(?:-|'-?|ft)(\d{1,2})(?:\.(\d{1,2}))?(?:"|''|in)?|'|ft)$/;

export const CENTIMETRE = MICRO / 100;
const HUNDREDTH_INCH = 254;

const distance = (text: string, length: number): Mark | UnreadableMark =>
  length > 0
    ? { status: 'ok', text, official: length, exact: length }
    : { problem: 'is no distance at all; use NM, NH or FOUL for no mark' };

export function readDistance(text: string): Mark | UnreadableMark {
  const [, metres, allDecimals = '', unit = ''] = METRES.exec(text) ?? [];
  if (metres) {
    const decimals = allDecimals.slice(0, 2);
    return distance(`${Number(metres)}${withPoint(decimals)}${unit}`, millionths(metres, decimals));
  }

  const [, feet, inches = '0', fraction = ''] = FEET_AND_INCHES.exec(text) ?? [];
  if (!feet) return { problem: 'is not a distance; type metres like 6.10, or feet and inches like 21-04.25' };
  if (Number(inches) > 11) return { problem: 'has 12 or more inches' };
  const hundredthInches = (Number(feet) * 12 + Number(inches)) * 100 + Number(fraction.padEnd(2, '0'));
  return distance(
    `${Number(feet)}-${inches.padStart(2, '0')}${withPoint(fraction)}`,
    hundredthInches * HUNDREDTH_INCH,
  );
}

const withPoint = (decimals: string): string => (decimals ? `.${decimals}` : '');
