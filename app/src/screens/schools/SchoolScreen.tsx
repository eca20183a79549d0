import { findById, schoolResults, type MeetView, type School } from '@tfr/rules';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, EmptyState, Screen, SubTabs } from '../../components';
import { useFollows } from '../../hooks/useFollows';
import type { RouteParams } from '../../navigation/types';
import { spacing } from '../../theme';
import { MeetPending } from '../meet/MeetPending';
import { withMeet } from '../meet/withMeet';
import { ResultsByEvent } from '../results/ResultsByEvent';
import { Roster } from './Roster';
import { TeamScores } from './TeamScores';

const PAGES = [
  { value: 'results', icon: 'stopwatch-outline' },
  { value: 'roster', icon: 'people-outline' },
] as const;

export const SchoolScreen = withMeet<RouteParams['School']>(function SchoolPage({ view, schoolId }) {
  const { t } = useTranslation();
  const { isFollowing, toggle } = useFollows();
  const [page, setPage] = useState<(typeof PAGES)[number]['value']>('results');
  const school = findById(view.schools, schoolId);
  if (!school) return <MeetPending title={t('schools.title')} missing />;

  const following = isFollowing(school.name);
  return (
    <Screen
      title={school.name}
      subtitle={view.meet.name}
      actions={
        !school.unattached && (
          <Chip
            icon={following ? 'star' : 'star-outline'}
            label={t(following ? 'schools.following' : 'schools.follow')}
            selected={following}
            onPress={() => toggle(school)}
            style={styles.follow}
          />
        )
      }
      headerExtension={
        <SubTabs
          label={t('schools.pages.label')}
          options={PAGES.map((each) => ({ ...each, label: t(`schools.pages.${each.value}`) }))}
          value={page}
          onChange={setPage}
        />
      }
    >
      {page === 'results' ? (
        <SchoolResults view={view} school={school} />
      ) : (
        <Roster view={view} school={school} />
      )}
    </Screen>
  );
});

function SchoolResults({ view, school }: { view: MeetView; school: School }): ReactElement {
  const { t } = useTranslation();
  const lines = useMemo(() => schoolResults(view, school.id), [view, school]);
  return (
    <ResultsByEvent
      view={view}
      lines={lines}
      header={<TeamScores view={view} schoolId={school.id} />}
      empty={
        <EmptyState
          icon="stopwatch-outline"
          title={t('common.noResults')}
          message={t('schools.noResultsHint')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ follow: { marginRight: spacing.sm } });
