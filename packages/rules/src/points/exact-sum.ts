import type { Award } from '../model/view';

const greatestDivisor = (a: bigint, b: bigint): bigint => (b ? greatestDivisor(b, a % b) : a);

/** A share of points: `pool` split `ways` ways. */
export interface Share {
  pool: number;
  ways: number;
}

export const shareOf = ({ pool, places }: Award): Share => ({ pool, ways: places.length });

/** Adds as fractions, so that three thirds make one and equal totals are the very same number. */
export function sumShares(shares: Iterable<Share>): number {
  let whole = 0;
  let [numerator, denominator] = [BigInt(0), BigInt(1)];
  for (const { pool, ways } of shares) {
    if (pool % ways === 0) {
      whole += pool / ways;
      continue;
    }
    numerator = numerator * BigInt(ways) + BigInt(pool) * denominator;
    denominator *= BigInt(ways);
    const divisor = greatestDivisor(numerator, denominator);
    [numerator, denominator] = [numerator / divisor, denominator / divisor];
  }
  return Number(numerator + BigInt(whole) * denominator) / Number(denominator);
}

export const sumPoints = (rows: readonly { award?: Award }[]): number =>
  sumShares(rows.flatMap(({ award }) => (award ? [shareOf(award)] : [])));

/** At most two decimals: 7, 0.25, 2.33. */
export const formatPoints = (points: number): string => String(Math.round(points * 100) / 100);
