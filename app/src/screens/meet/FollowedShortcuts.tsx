import type { MeetView } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Box, Chip, SideScroll } from '../../components';
import { useFollows } from '../../hooks/useFollows';
import { useAppNavigation } from '../../navigation/types';
import { column, spacing } from '../../theme';

/** One tap to each followed school that is entered in this meet. */
export function FollowedShortcuts({ view }: { view: MeetView }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isFollowing } = useFollows();
  const followed = view.schools.filter(({ name }) => isFollowing(name));
  if (followed.length === 0) return null;
  return (
    <Box style={column}>
      <SideScroll style={styles.row}>
        {followed.map(({ id, name }) => (
          <Chip
            key={id}
            icon="star"
            label={name}
            aria-label={t('schools.shortcut', { name })}
            onPress={() => navigation.navigate('School', { meetId: view.meet.id, schoolId: id })}
          />
        ))}
      </SideScroll>
    </Box>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.sm, paddingHorizontal: spacing.md } });
