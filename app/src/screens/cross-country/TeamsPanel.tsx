import { awardsMedals, findById, topSeven, type XcTeam } from '@tfr/rules';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, List, SectionHeading } from '../../components';
import { useAppNavigation } from '../../navigation/types';
import type { PanelProps } from './panel';
import { ProvisionalNotice } from './ProvisionalNotice';
import { TeamLine } from './TeamLine';
import { TopSevenCard } from './TopSevenCard';

type Heading = 'scored' | 'notScored';

/** A race's low-score table, as team figures or as each school's top seven. */
export function TeamsPanel({
  view,
  race,
  results,
  schoolId,
  header,
  showsRunners,
}: PanelProps & { showsRunners?: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: eventId, meetId, gender } = race;
  const openTeam = useCallback(
    (id: string) => {
      if (gender !== 'mixed')
        navigation.navigate('TeamScoreDetail', { meetId, schoolId: id, gender, eventId });
    },
    [navigation, meetId, gender, eventId],
  );

  const teams = (results.teams ?? []).filter((team) => !schoolId || team.schoolId === schoolId);
  const under = (heading: Heading, group: XcTeam[]): (Heading | XcTeam)[] =>
    group.length ? [heading, ...group] : [];
  const items = [
    ...under(
      'scored',
      teams.filter((team) => team.score !== null),
    ),
    ...under(
      'notScored',
      teams.filter((team) => team.score === null),
    ),
  ];

  function renderItem({ item }: { item: Heading | XcTeam }): ReactElement {
    if (item === 'scored')
      return <SectionHeading title={t('race.panels.teams')} detail={t('race.lowScoreWins')} />;
    if (item === 'notScored')
      return <SectionHeading title={t('race.notScored')} detail={t('race.needsFive')} />;
    const line = { team: item, school: findById(view.schools, item.schoolId), medal: awardsMedals(race) };
    return showsRunners ? (
      <TopSevenCard {...line} runners={topSeven(results, item.schoolId)} roster={view} />
    ) : (
      <TeamLine {...line} onPress={openTeam} />
    );
  }

  return (
    <List
      data={items}
      // By position: when teams swap places, the reader's view stays where it is.
      keyExtractor={(_, index) => String(index)}
      getItemType={(item) => typeof item}
      renderItem={renderItem}
      header={
        <>
          {header}
          {teams.length > 0 && <ProvisionalNotice race={race} />}
        </>
      }
      empty={<EmptyState icon="trophy-outline" title={t('race.noTeams')} message={t('race.noTeamsHint')} />}
    />
  );
}
