import type { Day } from '@tfr/rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Box, Text } from '../../components';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { formatDay } from '../../utils/dates';
import { spanWording } from './scheduleWording';
import type { Schedule } from './useSchedule';

/** A day, and how late it runs. */
export function DayHeading({ day, late }: { day: Day; late: Schedule['late'] }): ReactElement {
  return (
    <Box style={styles.heading}>
      <Text role="heading" aria-level={2} variant="heading" weight={700} maxFontSizeMultiplier={1.5}>
        {formatDay(day, { weekday: 'long', month: 'short', day: 'numeric' })}
      </Text>
      {late?.day === day && (
        <Badge tint="warning" label={t('schedule.late', { span: spanWording(late.minutes, t) })} />
      )}
    </Box>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
