import type { MeetHeader } from '@tfr/rules';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Icon, MeetStatusBadge, Text, type IconName } from '../../components';
import { column, spacing } from '../../theme';
import { formatDays } from '../../utils/dates';

function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Box style={styles.fact}>
      <Icon name={icon} size={14} tone="muted" />
      <Text
        variant="caption"
        tone="secondary"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={styles.text}
      >
        {text}
      </Text>
    </Box>
  );
}

/** Where, when and how far along. Children follow the status. */
export function MeetFacts({ meet, children }: { meet: MeetHeader; children?: ReactNode }): ReactElement {
  return (
    <Box style={styles.row}>
      <Box style={styles.facts}>
        <Fact icon="location-outline" text={meet.venue} />
        <Fact icon="calendar-outline" text={formatDays(meet.startDate, meet.endDate)} />
      </Box>
      <MeetStatusBadge status={meet.status} />
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  facts: { flex: 1, gap: spacing.xs },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
