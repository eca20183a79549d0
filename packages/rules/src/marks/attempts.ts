import type { Attempt } from '../model/entered';
import { markOf } from './read-mark';

/** 0 for a foul or a pass. */
export const lengthOf = ({ mark }: Attempt): number => markOf(mark, 'distance').official ?? 0;

export const isCleared = (tries: string): boolean => /o/i.test(tries);

/** The attempt that counts, or the label for none. Nothing while there are only passes. */
export function bestAttempt(attempts: Attempt[]): Attempt | undefined {
  const valid = attempts.filter((attempt) => lengthOf(attempt) > 0 && isCleared(attempt.tries ?? 'O'));
  const [best] = valid.sort((a, b) => lengthOf(b) - lengthOf(a));
  if (best) return best;
  if (attempts.some(({ tries }) => tries?.includes('X'))) return { mark: 'NH' };
  return attempts.find(({ mark }) => mark === 'FOUL');
}
