import { findById, type EventResults, type Roster } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, RankingRow, SectionHeading, Text } from '../../../../components';
import { ordinal, pointsText, sentence } from '../../../../utils/wording';
import { ResultLine } from '../ResultLine';

const TEAMS_SHOWN = 30;

export function PointsToAward({ results, roster }: { results: EventResults; roster: Roster }): ReactElement {
  const { t } = useTranslation();
  const scorers = results.rows.filter(({ points }) => points > 0);
  const teams = results.teams?.filter(({ place }) => place !== null) ?? [];
  if (results.rows.length === 0) return <Notice tint="warning" message={t('entry.publish.noRows')} />;
  if (scorers.length + teams.length === 0) return <Text tone="secondary">{t('entry.publish.noPoints')}</Text>;
  return (
    <>
      {teams.length > 0 && <SectionHeading title={t('entry.publish.teams')} />}
      {teams.slice(0, TEAMS_SHOWN).map(({ schoolId, place, score }) => {
        const { name = '', colour } = findById(roster.schools, schoolId) ?? {};
        const label = sentence(ordinal(place ?? 0, t), name, pointsText(score ?? 0, t));
        return (
          <RankingRow
            key={schoolId}
            label={label}
            place={place}
            title={name}
            colour={colour}
            figure={String(score)}
          />
        );
      })}
      {teams.length > TEAMS_SHOWN && (
        <Text tone="secondary">{t('entry.publish.more', { count: teams.length - TEAMS_SHOWN })}</Text>
      )}
      {scorers.length > 0 && <SectionHeading title={t('entry.publish.points')} />}
      {scorers.map((row) => (
        <ResultLine
          key={row.id}
          row={row}
          roster={roster}
          figure={pointsText(row.points, t, 'pts')}
          figureDetail={row.markText}
        />
      ))}
    </>
  );
}
