import { venueDay, type MeetEvent } from '@tfr/rules';
import { minutesBetween, type UpNext } from '@tfr/rules/schedule';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Icon, Text, Touchable, type IconName } from '../../components';
import { t } from '../../i18n';
import { radius, spacing, useTheme, type TintName } from '../../theme';
import { dotted, eventTitle, sentence } from '../../utils/wording';
import { useOpenEvent } from '../meet/useOpenEvent';
import { spanWording, timeUnder } from './scheduleWording';
import type { Schedule } from './useSchedule';

interface NowAndNextProps {
  schedule: Schedule;
  timeZone: string;
  /** Side by side at a fixed height, so that the list under them never moves. */
  compact: boolean;
}

export function NowAndNext({ schedule, timeZone, compact }: NowAndNextProps): ReactElement | null {
  const { now, running, next } = schedule;
  const [current, ...others] = running;
  if (!current && !next) return null;
  const today = venueDay(Date.parse(now), timeZone);
  const onFor = ({ startedAt }: MeetEvent): string => {
    const minutes = Math.floor(minutesBetween(startedAt ?? now, now));
    return minutes > 0 ? t('schedule.onFor', { span: spanWording(minutes, t) }) : t('schedule.justBegun');
  };
  const toGo = ({ minutesToGo }: UpNext): string =>
    minutesToGo ? t('schedule.toGo', { span: spanWording(minutesToGo, t) }) : t('schedule.due');

  return (
    <Box style={[styles.tiles, compact && styles.sideBySide]}>
      {current && (
        <Tile
          event={current}
          compact={compact}
          tint="info"
          icon="radio-outline"
          label={t('schedule.now')}
          detail={others.length ? t('schedule.andMore', { count: others.length }) : onFor(current)}
        />
      )}
      {next && (
        <Tile
          event={next.event}
          compact={compact}
          tint="success"
          icon="play-forward"
          label={t('schedule.upNext')}
          detail={dotted(toGo(next), !(current && compact) && timeUnder(today, next.expectedAt, timeZone))}
        />
      )}
    </Box>
  );
}

interface TileProps {
  event: MeetEvent;
  compact: boolean;
  tint: TintName;
  icon: IconName;
  label: string;
  detail: string;
}

function Tile({ event, compact, tint, icon, label, detail }: TileProps): ReactElement {
  const openEvent = useOpenEvent();
  const { text: color, fill: backgroundColor } = useTheme().colors.tints[tint];
  const title = eventTitle(event, t);
  return (
    <Touchable
      aria-label={sentence(label, title, detail)}
      onPress={() => openEvent(event)}
      style={[styles.tile, compact && styles.compactTile, { backgroundColor, borderColor: color }]}
    >
      <Box style={styles.label}>
        <Icon name={icon} size={12} color={color} />
        <Text variant="caption" weight={700} style={{ color }}>
          {label}
        </Text>
      </Box>
      <Text variant="label" weight={700} numberOfLines={compact ? 2 : undefined} style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" weight={600} tone="secondary" tabular>
        {detail}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: spacing.sm },
  sideBySide: { flexDirection: 'row' },
  tile: {
    justifyContent: 'space-between',
    gap: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.md,
    borderWidth: StyleSheet.hairlineWidth,
  },
  compactTile: { flex: 1, minHeight: 86 },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { lineHeight: 18 },
});
