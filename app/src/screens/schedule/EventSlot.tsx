import { awardsMedals, type Day, type Instant, type MeetEvent, type MeetView } from '@tfr/rules';
import { finalOf, schoolEntrants, startListOf } from '@tfr/rules/schedule';
import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Box, EventStatusBadge, Icon, RankingLine, Text, Touchable } from '../../components';
import { t } from '../../i18n';
import { radius, spacing, useTheme } from '../../theme';
import { dotted, eventTitle, sentence } from '../../utils/wording';
import { eventLeader } from '../meet/eventLeader';
import { partName } from '../multi/partName';
import { EntrantLines } from './EntrantLines';
import { entrantWording, timeUnder } from './scheduleWording';
import { SlotTime } from './SlotTime';

/** In points at the usual text size. Narrower, and the time goes above the name. */
const SIDE_BY_SIDE_FROM = 280;

interface EventSlotProps {
  view: MeetView;
  event: MeetEvent;
  type: 'event' | 'multi' | 'part';
  day: Day;
  /** Its start as forecast, while it is still to come. */
  expectedAt: Instant | undefined;
  /** The school whose athletes are named. */
  schoolId: string | undefined;
  onOpen: (event: MeetEvent) => void;
  onCalendar: (event: MeetEvent) => void;
}

/** A row of the schedule. */
export const EventSlot = memo(function EventSlot(props: EventSlotProps): ReactElement {
  const { view, event, type, day, expectedAt, schoolId, onOpen, onCalendar } = props;
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const stacked = width / fontScale < SIDE_BY_SIDE_FROM;
  const timeOf = (instant: Instant): string => timeUnder(day, instant, view.meet.timeZone);

  const title = eventTitle(event, t);
  const isWaiting = event.status === 'scheduled';
  // A multi has no time but those of its parts.
  const time = type !== 'multi' && timeOf(event.scheduledAt);
  const oldTime = time && event.movedFrom && timeOf(event.movedFrom);
  const expected =
    expectedAt && expectedAt !== event.scheduledAt && t('schedule.expected', { time: timeOf(expectedAt) });
  const entered = isWaiting && startListOf(view, event).length;
  const facts = dotted(
    type === 'event' && t(`common.round.${event.round}`),
    !!entered && t('results.entrants', { count: entered }),
  );
  const winner = event.status === 'official' ? eventLeader(view.results[event.id], view, t) : undefined;
  const entrants = (schoolId && time ? schoolEntrants(view, event, schoolId) : []).map((entrant) =>
    entrantWording(entrant, event, view, t),
  );
  const final = finalOf(event, view.events);
  const label = sentence(
    title,
    time,
    oldTime && `${t('schedule.movedFrom')} ${oldTime}`,
    expected,
    t(`common.eventStatus.${event.status}`),
    facts,
    winner?.title,
    winner?.figure,
    ...entrants.map(({ name, detail }) => `${name} ${detail}`),
  );
  const borderColor = event.status === 'in_progress' ? colors.tints.info.text : colors.border;
  const rule = { borderTopWidth: 1, borderColor: colors.border };

  return (
    <Box style={type === 'part' && [styles.part, { borderColor: colors.accent }]}>
      <View style={[styles.card, { backgroundColor: colors.surface, borderColor }]}>
        <Touchable aria-label={label} onPress={() => onOpen(event)} style={styles.body}>
          <Box style={[styles.top, !stacked && styles.sideBySide, isWaiting && styles.besideButton]}>
            {time ? (
              <SlotTime time={time} stacked={stacked} />
            ) : (
              <Icon name="layers-outline" tone="accentText" />
            )}
            <Box style={[styles.texts, !stacked && styles.fill]}>
              <Text variant="label" weight={type === 'part' ? 600 : 700}>
                {type === 'part' ? partName(event) : title}
              </Text>
              <Box style={styles.facts}>
                <EventStatusBadge status={event.status} />
                <Text variant="caption" tone="secondary" style={styles.shrink}>
                  {facts}
                </Text>
              </Box>
              {!!(oldTime || expected) && (
                <Text variant="caption" weight={600} style={{ color: colors.tints.warning.text }}>
                  {oldTime && `${t('schedule.movedFrom')} `}
                  {oldTime && (
                    <Text variant="caption" tone="secondary" style={styles.struck}>
                      {oldTime}
                    </Text>
                  )}
                  {oldTime && expected && '\n'}
                  {expected}
                </Text>
              )}
            </Box>
          </Box>
          {winner && (
            <Box style={[styles.section, rule]}>
              <RankingLine {...winner} medal={awardsMedals(event)} />
            </Box>
          )}
          {entrants.length > 0 && <EntrantLines entrants={entrants} style={[styles.section, rule]} />}
        </Touchable>
        {isWaiting && (
          <Touchable
            aria-label={t('schedule.calendar.add', { name: title })}
            onPress={() => onCalendar(event)}
            style={styles.calendar}
          >
            <Icon name="calendar-outline" size={18} tone="muted" />
          </Touchable>
        )}
        {final && (
          <Touchable
            aria-label={t('schedule.finalOf', { name: title, time: timeOf(final.scheduledAt) })}
            onPress={() => onOpen(final)}
            style={[styles.final, rule]}
          >
            <Icon name="return-down-forward" size={16} tone="accentText" />
            <Text variant="caption" weight={600} tone="accentText" style={styles.fill}>
              {t('schedule.final', { time: timeOf(final.scheduledAt) })}
            </Text>
            <Icon name="chevron-forward" size={16} tone="muted" />
          </Touchable>
        )}
      </View>
    </Box>
  );
});

const styles = StyleSheet.create({
  // The rule reaches up through the gap between rows, so that it runs unbroken from the multi.
  part: {
    marginLeft: spacing.sm,
    paddingLeft: spacing.sm,
    marginTop: -spacing.sm,
    paddingTop: spacing.sm,
    borderLeftWidth: 2,
  },
  card: { borderRadius: radius.md, borderWidth: 1 },
  body: { gap: spacing.sm, padding: spacing.md },
  top: { gap: spacing.xs },
  sideBySide: { flexDirection: 'row', gap: spacing.sm },
  besideButton: { paddingRight: spacing.xxl },
  texts: { gap: spacing.xs },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: 2 },
  struck: { textDecorationLine: 'line-through' },
  section: { paddingTop: spacing.sm },
  calendar: { position: 'absolute', top: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
  final: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.md },
});
