import { groupBy, MVP_SORTS, mvpLines, mvpReport, scoringProgress } from '@tfr/rules';
import type { MvpOptions, MvpRow, ScoringProgress } from '@tfr/rules';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, EmptyState, IconButton, List, Meter, Screen, Text } from '../../components';
import { useAppNavigation } from '../../navigation/types';
import { spacing } from '../../theme';
import { SchoolFilter } from '../meet/SchoolFilter';
import { useMeetChoice } from '../meet/useMeetChoice';
import { withMeet } from '../meet/withMeet';
import { useReportFilter } from '../reports/useReportFilter';
import { isComplete } from '../scores/ScoringProgressBar';
import { AthletePoints } from './AthletePoints';
import { LeaderCard } from './LeaderCard';
import { scorerOf, type MvpSort } from './scorer';
import { ScorerRow } from './ScorerRow';

/** When more than this share the lead, as after the first few events, nobody stands out. */
const MOST_LEADERS = 3;

export const MvpReportScreen = withMeet(function MvpReport({ view }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const meetId = view.meet.id;
  const [filter, filterControls] = useReportFilter(view);
  const [sort = 'total', setSort] = useMeetChoice<MvpSort>(meetId, 'mvp sort');
  const [schoolId, setSchoolId] = useMeetChoice<string>(meetId, 'mvp school');
  const [relayLegs = false, setRelayLegs] = useMeetChoice<boolean>(meetId, 'mvp relay legs');
  const [openedId, setOpenedId] = useState<string>();

  const { rows, linesOf, progress } = useMemo(() => {
    const options: MvpOptions = { ...filter, sort, schoolId, relayLegs };
    return {
      rows: mvpReport(view, options),
      linesOf: groupBy(mvpLines(view, options), (line) => line.athleteId),
      progress: scoringProgress(view, filter),
    };
  }, [view, filter, sort, schoolId, relayLegs]);
  const byRank = groupBy(rows, ({ rank }) => rank);
  const most = Math.max(...rows.map(({ total }) => total));

  function renderItem({ item }: { item: MvpRow }): ReactElement {
    const level = byRank.get(item.rank)?.length ?? 1;
    const props = {
      scorer: scorerOf(item, level > 1, view, t),
      sort,
      most,
      onPress: () => setOpenedId(item.athleteId),
    };
    return item.rank === 1 && level <= MOST_LEADERS ? (
      <LeaderCard {...props} lines={linesOf.get(item.athleteId) ?? []} isFinal={isComplete(progress)} />
    ) : (
      <ScorerRow {...props} />
    );
  }

  const share = (): void =>
    navigation.navigate('Share', {
      meetId,
      card: 'mvp',
      gender: filter.gender,
      division: filter.division ?? '',
      schoolId,
      sort,
      relayLegs: relayLegs ? 'true' : undefined,
    });

  return (
    <Screen
      title={t('reports.MvpReport.title')}
      subtitle={view.meet.name}
      actions={rows.length > 0 && <IconButton icon="share-outline" label={t('mvp.share')} onPress={share} />}
    >
      <List
        data={rows}
        keyExtractor={({ athleteId }) => athleteId}
        renderItem={renderItem}
        header={
          <>
            {filterControls}
            <View style={styles.chips}>
              <SchoolFilter schools={view.schools} value={schoolId} onChange={setSchoolId} />
              {view.events.some(({ relay }) => relay) && (
                <Chip
                  icon={relayLegs ? 'checkmark' : 'add'}
                  label={t('mvp.relayLegs')}
                  selected={relayLegs}
                  onPress={() => setRelayLegs(!relayLegs)}
                />
              )}
            </View>
            <View style={[styles.chips, styles.sorting]}>
              {progress.scoringEvents > 0 && <Coverage progress={progress} />}
              <ChipRow
                wrap
                label={t('mvp.sortBy')}
                options={MVP_SORTS.map((value) => ({ value, label: t(`mvp.sort.${value}`) }))}
                value={sort}
                onChange={setSort}
              />
            </View>
          </>
        }
        footer={
          relayLegs && (
            <Text variant="caption" tone="secondary">
              {t('mvp.relayHint')}
            </Text>
          )
        }
        empty={
          progress.scoredEvents > 0 ? (
            <EmptyState icon="star-outline" title={t('mvp.noMatchTitle')} message={t('mvp.noMatchHint')} />
          ) : (
            <EmptyState icon="star-outline" title={t('common.noResults')} message={t('mvp.emptyHint')} />
          )
        }
      />
      {openedId && (
        <AthletePoints
          view={view}
          athleteId={openedId}
          lines={linesOf.get(openedId) ?? []}
          onClose={() => setOpenedId(undefined)}
        />
      )}
    </Screen>
  );
});

function Coverage({ progress }: { progress: ScoringProgress }): ReactElement {
  const { t } = useTranslation();
  const { scoredEvents, scoringEvents } = progress;
  return (
    <View style={styles.coverage}>
      <Text variant="caption" weight={600} tone="secondary">
        {t('scores.progress', { scored: scoredEvents, count: scoringEvents })}
      </Text>
      <Meter height={4} share={scoredEvents / scoringEvents} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  sorting: { marginTop: -spacing.sm },
  coverage: { flexGrow: 1, flexShrink: 1, gap: spacing.xs, padding: spacing.xs },
});
