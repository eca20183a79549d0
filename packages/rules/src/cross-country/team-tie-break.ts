import type { XcTieBreak } from '../model/entered';
import type { XcTieOutcome } from '../model/view';
import { sum } from '../util/collections';
import { nullsLast, tiers } from '../util/compare';
import { XC_SCORERS } from './race-figures';

interface Squad {
  teamPlaces: number[];
}

export interface SettledTier<T> {
  squads: T[];
  outcome: XcTieOutcome;
}

type Step = [XcTieOutcome, (squad: Squad, rivals: Squad[]) => number | undefined];

const WINS_NEEDED = 3;

const beats = (squad: Squad, rival: Squad): boolean =>
  squad.teamPlaces
    .slice(0, XC_SCORERS)
    .filter((place, index) => place < (rival.teamPlaces[index] ?? Infinity)).length >= WINS_NEEDED;

// Each step gives a figure; the lowest wins, and having one beats having none.
const HEAD_TO_HEAD: Step = ['head_to_head', (squad, rivals) => -rivals.filter((r) => beats(squad, r)).length];
const SIXTH_RUNNER: Step = ['sixth_runner', ({ teamPlaces }) => teamPlaces[XC_SCORERS]];
const FIRST_FOUR: Step = ['first_four', ({ teamPlaces }) => sum(teamPlaces.slice(0, 4))];

const STEPS: Record<XcTieBreak, Step[]> = {
  sixth_runner: [SIXTH_RUNNER, FIRST_FOUR],
  head_to_head: [HEAD_TO_HEAD, SIXTH_RUNNER, FIRST_FOUR],
};

/** Orders teams with equal scores, and says which step settled each. */
export const breakTeamTie = <T extends Squad>(tied: T[], rule: XcTieBreak): SettledTier<T>[] =>
  applySteps(tied, STEPS[rule]);

function applySteps<T extends Squad>(tied: T[], [step, ...laterSteps]: Step[]): SettledTier<T>[] {
  if (!step) return [{ squads: tied, outcome: 'unbroken' }];
  const [outcome, figureOf] = step;
  return tiers(tied, (a, b) => nullsLast(figureOf(a, tied), figureOf(b, tied))).flatMap((squads) =>
    squads.length === 1 ? [{ squads, outcome }] : applySteps(squads, laterSteps),
  );
}
