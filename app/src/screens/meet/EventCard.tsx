import { awardsMedals, type EventResults, type MeetEvent, type Roster } from '@tfr/rules';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Box, EventStatusBadge, RankingLine, RowSurface, Text } from '../../components';
import { t } from '../../i18n';
import { spacing, useTheme } from '../../theme';
import { formatVenueDayAndTime } from '../../utils/dates';
import { eventTitle, sentence } from '../../utils/wording';
import { eventLeader } from './eventLeader';

interface EventCardProps {
  event: MeetEvent;
  results: EventResults | undefined;
  hasRecord: boolean;
  roster: Roster;
  timeZone: string;
  onPress: (event: MeetEvent) => void;
}

/** An event with its status, and whoever leads it. */
export const EventCard = memo(function EventCard(props: EventCardProps): ReactElement {
  const { event, results, hasRecord, roster, timeZone, onPress } = props;
  const { colors } = useTheme();
  const title = eventTitle(event, t);
  const time = event.status === 'scheduled' && formatVenueDayAndTime(event.scheduledAt, timeZone);
  const leader = eventLeader(results, roster, t);
  const record = hasRecord && t('meet.results.record');

  return (
    <RowSurface
      label={sentence(
        title,
        t(`common.eventStatus.${event.status}`),
        time,
        leader?.title,
        leader?.figure,
        record,
      )}
      onPress={() => onPress(event)}
    >
      <Box style={styles.top}>
        <Box style={styles.titles}>
          <Text variant="label" weight={700}>
            {title}
          </Text>
          {time && (
            <Text variant="caption" tone="secondary">
              {time}
            </Text>
          )}
        </Box>
        {record && <Badge tint="record" icon="flash" label={record} />}
        <EventStatusBadge status={event.status} />
      </Box>
      {leader && (
        <Box style={[styles.leader, { borderColor: colors.border }]}>
          <RankingLine {...leader} medal={awardsMedals(event)} />
        </Box>
      )}
    </RowSurface>
  );
});

const styles = StyleSheet.create({
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  titles: { flexGrow: 1, flexBasis: 120, gap: 2 },
  leader: { paddingTop: spacing.sm, borderTopWidth: 1 },
});
