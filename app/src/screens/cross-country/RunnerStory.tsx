import { formatTime, legPaces, type ResultRow } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionHeading, StatCells } from '../../components';
import { PlaceChart } from './PlaceChart';
import { splitName } from './raceWording';

/** How one runner's race went: their pace over each stretch, and their place along the way. */
export function RunnerStory({
  row,
  distanceMiles,
}: {
  row: ResultRow;
  distanceMiles: number | null;
}): ReactElement {
  const { t } = useTranslation();
  const finish = t('race.split.finish');
  const paces = legPaces(row, distanceMiles).map(({ toMile, secondsPerMile }) => ({
    label: toMile === distanceMiles ? finish : splitName(toMile, t),
    value: formatTime(secondsPerMile, 1),
  }));
  const places = [
    ...(row.splits ?? []).map(({ mile, placeAtSplit }) => ({
      label: splitName(mile, t),
      place: placeAtSplit,
    })),
    { label: finish, place: row.place },
  ].flatMap(({ label, place }) => (place === null ? [] : [{ label, place }]));

  return (
    <>
      {paces.length > 0 && (
        <>
          <SectionHeading title={t('race.pace')} />
          <StatCells stats={paces} spread />
        </>
      )}
      {places.length > 1 && (
        <>
          <SectionHeading title={t('race.placeChart')} />
          <PlaceChart points={places} />
        </>
      )}
    </>
  );
}
