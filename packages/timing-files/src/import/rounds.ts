import type { MeetEvent, Round } from '@tfr/rules';

export interface RoundChoice {
  use?: MeetEvent;
  create?: Round;
  /** An event that was taken for the final, before a later round turned up. */
  demote?: { event: MeetEvent; round: Round };
}

/**
 * Which of a discipline's `rounds`, earliest first, a file means. Hy-Tek names its round. Lynx only counts,
 * so its round 1 is the final until a round 2 is seen; `lastNumber` is the highest count in the file.
 */
export function chooseRound(
  rounds: MeetEvent[],
  named: Round | undefined,
  number: number | undefined,
  lastNumber: number,
  numberOf: (event: MeetEvent) => number | undefined,
): RoundChoice {
  const inRound = (round: Round): MeetEvent | undefined => rounds.find((event) => event.round === round);
  const final = inRound('final');
  const freeRound = inRound('prelim') ? 'semi' : 'prelim';

  if (named || !number) {
    const round = named ?? 'final';
    if (inRound(round)) return { use: inRound(round) };
    if (round === 'prelim' && final && numberOf(final) === 1)
      return { use: final, demote: { event: final, round } };
    return { create: round };
  }

  const counted = rounds.find((event) => numberOf(event) === number);
  if (counted) return { use: counted };
  const hasLater = number < lastNumber || rounds.some((event) => (numberOf(event) ?? 0) > number);
  const nth = rounds[Math.min(number, rounds.length) - 1];
  if (nth && !numberOf(nth) && !(hasLater && nth === final)) return { use: nth };
  if (hasLater) return { create: freeRound };
  if (final && !numberOf(final)) return { use: final };
  return { create: 'final', demote: final && { event: final, round: freeRound } };
}
