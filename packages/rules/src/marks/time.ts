import { MICRO, millionths, type Mark, type UnreadableMark } from './mark';

const TIME = /^(?:(?:(\d{1,2}):)?(\d{1,3}):)?(\d{1,5})(?:\.(\d{1,4}))?(h)?$/;
const HUNDREDTH = MICRO / 100;

export function readTime(text: string): Mark | UnreadableMark {
  const [, hours, minutes, seconds, decimals = '', hand] = TIME.exec(text) ?? [];
  if (!seconds) return { problem: 'is not a time; type it like 10.41 or 4:05.00' };
  if (minutes && (seconds.length !== 2 || Number(seconds) > 59)) {
    return { problem: 'needs seconds from 00 to 59 after the colon' };
  }
  if (hours && Number(minutes) > 59) return { problem: 'needs minutes from 00 to 59 after the hours' };

  const wholeMinutes = Number(hours ?? 0) * 60 + Number(minutes ?? 0);
  const exact = wholeMinutes * 60 * MICRO + millionths(seconds, decimals);
  if (exact === 0) return { problem: 'is no time at all; use NT for a finisher with no time' };

  const official = Math.ceil(exact / HUNDREDTH) * HUNDREDTH;
  const precision = Math.min(decimals.length, 2);
  const digits = minutes ? formatTime(official / MICRO, precision) : (official / MICRO).toFixed(precision);
  return hand
    ? { status: 'ok', text: `${digits}h`, official, exact, handTimed: true }
    : { status: 'ok', text: digits, official, exact };
}

/** 5000 is "1:23:20" and 322.6 is "5:22.6". Without `precision`, it shows the decimals it needs, up to two. */
export function formatTime(seconds: number, precision = decimalsNeeded(seconds)): string {
  const scale = 10 ** precision;
  const ticks = Math.round(seconds * scale);
  const whole = Math.floor(ticks / scale);
  const minutes = Math.floor(whole / 60);
  const lead = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  const clock = minutes ? `${lead}:${twoDigits(whole % 60)}` : String(whole);
  return precision ? `${clock}.${String(ticks % scale).padStart(precision, '0')}` : clock;
}

const twoDigits = (count: number): string => String(count).padStart(2, '0');

function decimalsNeeded(seconds: number): number {
  const hundredths = Math.round(seconds * 100);
  return hundredths % 100 === 0 ? 0 : hundredths % 10 === 0 ? 1 : 2;
}
