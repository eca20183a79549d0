import { formatPoints, pointsTableFor, type ResultLine, type ScoringSettings } from '@tfr/rules';
import type { TFunction } from 'i18next';
import { ordinal } from '../../utils/wording';

/** How a row's points were reached, where they are not simply those of its place. Otherwise empty. */
export function awardWording({ event, row }: ResultLine, settings: ScoringSettings, t: TFunction): string {
  const places = row.award?.places ?? [];
  const [first] = places;
  const table = pointsTableFor(event, settings);
  const movedUp =
    first !== undefined && first !== row.place && t('scores.movedUp', { place: ordinal(first, t) });
  const tieShare =
    places.length > 1 &&
    t('scores.tieShare', {
      ways: places.length,
      parts: places.map((place) => table[place - 1] ?? 0).join(' + '),
      share: formatPoints(row.points),
    });
  return [movedUp, tieShare].filter(Boolean).join('\n');
}
