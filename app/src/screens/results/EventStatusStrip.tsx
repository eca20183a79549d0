import type { EventStatus, MeetEvent } from '@tfr/rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Icon, Text, type IconName } from '../../components';
import { t } from '../../i18n';
import { column, spacing, useTheme, useTintStyles, type TintName } from '../../theme';
import { formatVenueDayAndTime } from '../../utils/dates';

// A race in progress is as unofficial as one that has ended, so both carry the warning's colour.
const LOOKS: Record<EventStatus, { tint: TintName; icon: IconName }> = {
  scheduled: { tint: 'neutral', icon: 'time-outline' },
  in_progress: { tint: 'warning', icon: 'pulse' },
  unofficial: { tint: 'warning', icon: 'warning' },
  official: { tint: 'success', icon: 'checkmark-circle' },
};

function explanation(event: MeetEvent, timeZone: string): string {
  if (event.status === 'in_progress') return t('results.status.running');
  if (event.status === 'unofficial') return t('results.status.unofficial');
  const time = formatVenueDayAndTime(event.correctedAt ?? event.publishedAt ?? event.scheduledAt, timeZone);
  if (event.status === 'scheduled') return time;
  return t(event.correctedAt ? 'results.status.corrected' : 'results.status.official', { time });
}

/** Stays in view however far the list is scrolled, and keeps its height when the status changes. */
export function EventStatusStrip({ event, timeZone }: { event: MeetEvent; timeZone: string }): ReactElement {
  const { tint, icon } = LOOKS[event.status];
  const { text: color } = useTheme().colors.tints[tint];
  const { ink, fill } = useTintStyles()[tint];
  return (
    <Box role="status" aria-live="polite" style={fill}>
      <Box style={styles.strip}>
        <Icon name={icon} size={16} color={color} />
        <Text variant="label" weight={700} maxFontSizeMultiplier={1.5} style={ink}>
          {t(`common.eventStatus.${event.status}`)}
        </Text>
        <Text variant="caption" weight={500} maxFontSizeMultiplier={1.5} style={[styles.explanation, ink]}>
          {explanation(event, timeZone)}
        </Text>
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  strip: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  explanation: { flex: 1, textAlign: 'right' },
});
