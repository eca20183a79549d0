import { SCORING_PRESETS, type ScoringPreset } from '@tfr/rules/programme';
import type { TFunction } from 'i18next';

export const formatTable = (points: number[] | null): string => points?.join('-') ?? '';

/** "10-8-6", "10, 8, 6" or "10 8 6". Anything else in it becomes NaN, which no table takes. */
export const readTable = (text: string): number[] =>
  text
    .split(/[\s,;/–—-]+/)
    .filter(Boolean)
    .map(Number);

export const presetLabel = (preset: ScoringPreset, t: TFunction): string =>
  t(`setup.scoring.presets.${preset}`, { table: formatTable(SCORING_PRESETS[preset].scoringPlaces) });
