import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, List, Screen } from '../../components';
import { useFollows } from '../../hooks/useFollows';
import { FollowedSchool } from './FollowedSchool';

export function FollowingScreen(): ReactElement {
  const { t } = useTranslation();
  const { follows, toggle } = useFollows();
  return (
    <Screen root title={t('common.tabs.following')}>
      <List
        data={[...follows].sort((a, b) => a.schoolName.localeCompare(b.schoolName))}
        keyExtractor={({ schoolName }) => schoolName}
        renderItem={({ item: { schoolName: name, lastSchoolId: id } }) => (
          <FollowedSchool name={name} onUnfollow={() => toggle({ id, name })} />
        )}
        empty={
          <EmptyState
            icon="star-outline"
            title={t('finding.following.emptyTitle')}
            message={t('finding.following.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
