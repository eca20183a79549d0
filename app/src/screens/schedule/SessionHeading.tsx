import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Text } from '../../components';
import { t } from '../../i18n';
import { spacing } from '../../theme';

export function SessionHeading({ name, count }: { name: string; count: number }): ReactElement {
  return (
    <Box style={styles.heading}>
      <Text role="heading" aria-level={3} variant="label" tone="secondary" style={styles.name}>
        {name}
      </Text>
      <Text variant="caption" tone="secondary">
        {t('schedule.eventCount', { count })}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  name: { flexShrink: 1 },
});
