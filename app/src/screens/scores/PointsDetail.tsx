import {
  competitorName,
  formatPoints,
  markLabel,
  scoringProgress,
  teamScoreLines,
  type Gender,
  type MeetView,
  type ResultLine,
  type School,
} from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, List, RankingRow, SectionHeading, Text } from '../../components';
import { dotted, eventTitle, pointsText, sentence } from '../../utils/wording';
import { useOpenEvent } from '../meet/useOpenEvent';
import { placeWording } from '../results/competitorWording';
import { awardWording } from './awardWording';
import { PointsChart } from './PointsChart';
import { TeamTotal } from './TeamTotal';
import { teamTable } from './teamTable';

interface PointsDetailProps {
  view: MeetView;
  school: School;
  gender: Gender;
  division: string | null;
}

/** A team's total at a track meet, and the result behind every point of it. */
export function PointsDetail({ view, school, gender, division }: PointsDetailProps): ReactElement {
  const { t } = useTranslation();
  const openEvent = useOpenEvent();
  const lines = teamScoreLines(view, school.id, { gender, division });

  function renderItem({ item }: { item: ResultLine }): ReactElement {
    const { event, row } = item;
    const [name, title, award] = [
      competitorName(row, view),
      eventTitle(event, t),
      awardWording(item, view.meet, t),
    ];
    return (
      <RankingRow
        label={sentence(placeWording(row, t), name, title, markLabel(row), pointsText(row.points, t), award)}
        place={row.place}
        tied={row.tied}
        medal
        title={name}
        detail={dotted(title, markLabel(row))}
        figure={`+${formatPoints(row.points)}`}
        onPress={() => openEvent(event)}
      >
        {!!award && (
          <Text variant="caption" tone="muted">
            {award}
          </Text>
        )}
      </RankingRow>
    );
  }

  return (
    <List
      data={lines}
      keyExtractor={({ row }) => row.id}
      renderItem={renderItem}
      header={
        <>
          <TeamTotal
            school={school}
            table={teamTable(view, gender, division)}
            progress={scoringProgress(view, { gender, division })}
          />
          <PointsChart lines={lines} colour={school.colour} />
          {lines.length > 0 && (
            <SectionHeading
              title={t('scores.lines')}
              detail={t('scores.lineCount', { count: lines.length })}
            />
          )}
        </>
      }
      empty={
        <EmptyState icon="trophy-outline" title={t('scores.noPoints')} message={t('scores.emptyHint')} />
      }
    />
  );
}
