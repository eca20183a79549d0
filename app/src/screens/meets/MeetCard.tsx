import type { MeetSummary } from '@tfr/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, MeetStatusBadge, Text, textRoom } from '../../components';
import { t } from '../../i18n';
import { radius, spacing, useTheme } from '../../theme';
import { formatDay, formatDays } from '../../utils/dates';
import { dotted, sentence } from '../../utils/wording';

const WHOLE_MILES_FROM = 10;

export type ListedMeet = MeetSummary & { distanceMi?: number };

interface MeetCardProps {
  meet: ListedMeet;
  onPress: () => void;
}

export function MeetCard({ meet, onPress }: MeetCardProps): ReactElement {
  const { text: color, fill } = useTheme().colors.tints[meet.status === 'final' ? 'neutral' : 'success'];
  const days = formatDays(meet.startDate, meet.endDate);
  const level = t(`common.level.${meet.level}`);
  const { distanceMi } = meet;
  const distance =
    distanceMi !== undefined &&
    t('finding.near.away', { miles: distanceMi < WHOLE_MILES_FROM ? distanceMi : Math.round(distanceMi) });
  return (
    <Card
      aria-label={sentence(
        meet.name,
        meet.venue,
        distance,
        days,
        level,
        t(`common.meetStatus.${meet.status}`),
      )}
      onPress={onPress}
      style={styles.card}
    >
      <View style={[styles.tile, { backgroundColor: fill }]}>
        <Text variant="caption" weight={600} style={[styles.month, { color }]}>
          {formatDay(meet.startDate, { month: 'short' })}
        </Text>
        <Text variant="title" tabular style={{ color }}>
          {formatDay(meet.startDate, { day: 'numeric' })}
        </Text>
      </View>
      <View style={[styles.texts, textRoom(130)]}>
        <Text variant="heading">{meet.name}</Text>
        <Text tone="secondary">{dotted(meet.venue, distance)}</Text>
        <View style={styles.facts}>
          <MeetStatusBadge status={meet.status} />
          <Text variant="caption" tone="muted">
            {dotted(level, days)}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' },
  tile: { minWidth: 48, minHeight: 48, padding: spacing.xs, alignItems: 'center', borderRadius: radius.md },
  month: { textTransform: 'uppercase' },
  texts: { gap: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm, marginTop: 6 },
});
