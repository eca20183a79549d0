import {
  awardsMedals,
  competitorName,
  NO_RESULTS,
  topSeven,
  XC_SCORERS,
  type MeetEvent,
  type MeetView,
  type ResultRow,
  type School,
} from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, RankingRow, ScrollBody, SectionHeading } from '../../components';
import { pointsText, sentence } from '../../utils/wording';
import { useOpenEvent } from '../meet/useOpenEvent';
import { placeWording } from '../results/competitorWording';
import { ProvisionalNotice } from './ProvisionalNotice';
import { TeamLine } from './TeamLine';

interface RaceTeamDetailProps {
  view: MeetView;
  race: MeetEvent;
  school: School;
}

/** A school's score in one race, and the runners behind it. */
export function RaceTeamDetail({ view, race, school }: RaceTeamDetailProps): ReactElement {
  const { t } = useTranslation();
  const openEvent = useOpenEvent();
  const results = view.results[race.id] ?? NO_RESULTS;
  const team = results.teams?.find(({ schoolId }) => schoolId === school.id);
  if (!team)
    return <EmptyState icon="trophy-outline" title={t('race.noTeams')} message={t('race.noTeamsHint')} />;

  const runners = topSeven(results, school.id);
  const [scorers, displacers] = [runners.slice(0, XC_SCORERS), runners.slice(XC_SCORERS)];
  const line = (row: ResultRow): ReactElement => {
    const name = competitorName(row, view);
    const teamPlace = row.teamPlace !== null && t('race.teamPlace', { place: row.teamPlace });
    return (
      <RankingRow
        key={row.id}
        label={sentence(placeWording(row, t), name, row.markText, teamPlace)}
        place={row.place}
        tied={row.tied}
        medal={awardsMedals(race)}
        title={name}
        detail={teamPlace || undefined}
        figure={row.markText}
        onPress={() => openEvent(race)}
      />
    );
  };

  return (
    <ScrollBody>
      <ProvisionalNotice race={race} />
      <TeamLine team={team} school={school} medal={awardsMedals(race)} />
      {team.score === null ? (
        <SectionHeading title={t('race.runners')} detail={t('race.needsFive')} />
      ) : (
        <SectionHeading
          title={t('race.scorers')}
          detail={`${scorers.map((row) => row.teamPlace).join(' + ')} = ${pointsText(team.score, t, 'pts')}`}
        />
      )}
      {scorers.map(line)}
      {displacers.length > 0 && (
        <SectionHeading title={t('race.displacers')} detail={t('race.displacersHint')} />
      )}
      {displacers.map(line)}
    </ScrollBody>
  );
}
