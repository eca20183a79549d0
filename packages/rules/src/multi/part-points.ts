import { disciplineOf, measureOf } from '../marks/discipline';
import { CENTIMETRE } from '../marks/distance';
import { MICRO, type Mark } from '../marks/mark';
import type { MeetEvent } from '../model/entered';
import { COEFFICIENTS, type Coefficients } from './coefficients';

type Part = Pick<MeetEvent, 'name' | 'kind' | 'gender'>;

const coefficientsOf = (part: Part): Coefficients | undefined =>
  part.gender === 'mixed' ? undefined : COEFFICIENTS[part.gender].get(disciplineOf(part).key);

/** Parts outside the standard table, such as the 55m, take their points from the timer. */
export const needsHandPoints = (part: Part): boolean => !coefficientsOf(part);

/** A part's points. Null for an athlete who has not started it, or whose mark awaits hand points. */
export function partPoints(part: Part, mark: Mark, handPoints?: number): number | null {
  if (mark.status === 'dns' || mark.status === 'pending') return null;
  if (mark.status !== 'ok') return 0;
  if (handPoints !== undefined) return handPoints;
  const coefficients = coefficientsOf(part);
  if (!coefficients || mark.official === null) return null;

  const [a, b, c] = coefficients;
  const { family, metres = Infinity } = disciplineOf(part);
  const centimetres = Math.floor(mark.official / CENTIMETRE);
  const margin =
    measureOf(part) === 'time'
      ? b - (mark.official + (mark.handTimed ? handTimeAllowance(metres) : 0)) / MICRO
      : (family === 'throw' ? centimetres / 100 : centimetres) - b;
  return margin > 0 ? Math.floor(a * margin ** c) : 0;
}

const handTimeAllowance = (metres: number): number => (metres < 400 ? 240_000 : metres === 400 ? 140_000 : 0);
