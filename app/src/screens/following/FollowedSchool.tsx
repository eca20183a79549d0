import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, ListRow, MeetStatusBadge } from '../../components';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAppNavigation } from '../../navigation/types';
import { spacing } from '../../theme';
import { formatDays } from '../../utils/dates';
import { sentence } from '../../utils/wording';

const REFRESH_MS = 60_000;

interface FollowedSchoolProps {
  name: string;
  onUnfollow: () => void;
}

export function FollowedSchool({ name, onUnfollow }: FollowedSchoolProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data, error, refetch } = useApiQuery(
    'GET /following',
    { query: { school: name } },
    { isPublic: true, offline: true, refetchInterval: REFRESH_MS },
  );

  function row(): ReactElement {
    if (!data && error) {
      return <ListRow title={name} detail={t('finding.following.failed')} onPress={() => void refetch()} />;
    }
    if (!data?.found) {
      return <ListRow title={name} detail={t(data ? 'finding.following.noMeet' : 'common.loading')} />;
    }
    const { meet, schoolId } = data.found;
    const days = formatDays(meet.startDate, meet.endDate);
    return (
      <ListRow
        title={name}
        detail={`${meet.name}\n${days}`}
        label={sentence(name, meet.name, days, t(`common.meetStatus.${meet.status}`))}
        trailing={<MeetStatusBadge status={meet.status} />}
        onPress={() => navigation.navigate('School', { meetId: meet.id, schoolId })}
      />
    );
  }

  return (
    <View style={styles.line}>
      <View style={styles.row}>{row()}</View>
      <IconButton
        icon="star"
        tone="accentText"
        label={t('finding.following.unfollow', { name })}
        onPress={onUnfollow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  row: { flex: 1 },
});
