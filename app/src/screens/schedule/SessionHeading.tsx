import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components';
import { spacing } from '../../theme';

export function SessionHeading({ name, count }: { name: string; count: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={3} variant="label" tone="secondary" style={styles.name}>
        {name}
      </Text>
      <Text variant="caption" tone="secondary">
        {t('schedule.eventCount', { count })}
      </Text>
    </View>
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
