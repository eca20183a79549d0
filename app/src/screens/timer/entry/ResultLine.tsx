import { competitorName, findById, type ResultRow, type Roster } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RankingRow } from '../../../components';
import { ordinal, sentence } from '../../../utils/wording';

interface ResultLineProps {
  row: ResultRow;
  roster: Roster;
  figure: string;
  figureDetail?: string;
}

/** A result that is only read: a multi's total, or points about to be awarded. */
export function ResultLine({ row, roster, figure, figureDetail }: ResultLineProps): ReactElement {
  const { t } = useTranslation();
  const [name, school] = [competitorName(row, roster), findById(roster.schools, row.schoolId)];
  return (
    <RankingRow
      label={sentence(
        !!row.place && ordinal(row.place, t),
        row.tied && t('entry.line.tied'),
        name,
        figureDetail,
        figure,
      )}
      place={row.place}
      tied={row.tied}
      title={name}
      detail={row.relay ? undefined : school?.name}
      colour={school?.colour}
      figure={figure}
      figureDetail={figureDetail}
    />
  );
}
