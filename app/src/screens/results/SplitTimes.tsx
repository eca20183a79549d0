import { METRES_PER_MILE, type ResultRow } from '@tfr/rules';
import type { ReactElement } from 'react';
import { SectionHeading, StatCells } from '../../components';
import { t } from '../../i18n';

const pointName = (mile: number): string =>
  Number.isInteger(mile)
    ? t('race.split.mile', { n: mile })
    : t('race.split.metres', { n: Math.round((mile * METRES_PER_MILE) / 10) * 10 });

/** A track race's splits, which its rows have no room for. */
export function SplitTimes({ row: { splits = [] } }: { row: ResultRow }): ReactElement | null {
  if (splits.length === 0) return null;
  const stats = splits.map(({ mile, elapsedText }) => ({ label: pointName(mile), value: elapsedText }));
  return (
    <>
      <SectionHeading title={t('results.splits')} />
      <StatCells stats={stats} cellWidth={63} />
    </>
  );
}
