import type { ScoringSettings } from '../model/entered';

export type PointsTables = Pick<ScoringSettings, 'scoringPlaces' | 'relayScoringPlaces'>;

export const SCORING_PRESETS = {
  eight_places: { scoringPlaces: [10, 8, 6, 5, 4, 3, 2, 1], relayScoringPlaces: null },
  six_places: { scoringPlaces: [10, 8, 6, 4, 2, 1], relayScoringPlaces: null },
  five_places: { scoringPlaces: [6, 4, 3, 2, 1], relayScoringPlaces: null },
  dual: { scoringPlaces: [5, 3, 1], relayScoringPlaces: [5] },
  triangular: { scoringPlaces: [5, 3, 2, 1], relayScoringPlaces: [5, 3] },
  unscored: { scoringPlaces: [], relayScoringPlaces: null },
} satisfies Record<string, PointsTables>;

export type ScoringPreset = keyof typeof SCORING_PRESETS;

export const SCORING_PRESET_NAMES = Object.keys(SCORING_PRESETS) as ScoringPreset[];

const spelt = ({ scoringPlaces, relayScoringPlaces }: PointsTables): string =>
  `${scoringPlaces.join()}/${(relayScoringPlaces ?? scoringPlaces).join()}`;

export const presetOf = (tables: PointsTables): ScoringPreset | undefined =>
  SCORING_PRESET_NAMES.find((name) => spelt(SCORING_PRESETS[name]) === spelt(tables));
