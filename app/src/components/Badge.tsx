import type { EventStatus, MeetStatus } from '@tfr/rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../i18n';
import { radius, spacing, useTheme, useTintStyles, type TintName } from '../theme';
import { Icon, type IconName } from './Icon';
import { Box } from './primitives';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tint?: TintName;
  icon?: IconName;
}

export function Badge({ label, tint = 'neutral', icon }: BadgeProps): ReactElement {
  const { text } = useTheme().colors.tints[tint];
  const { ink, fill } = useTintStyles()[tint];
  return (
    <Box style={[styles.badge, fill]}>
      {tint === 'live' && <Box style={[styles.dot, { backgroundColor: text }]} />}
      {icon && <Icon name={icon} size={12} color={text} />}
      <Text variant="caption" weight={600} style={[styles.label, ink]}>
        {label}
      </Text>
    </Box>
  );
}

const MEET_TINTS: Record<MeetStatus, TintName> = {
  draft: 'warning',
  upcoming: 'success',
  live: 'live',
  final: 'neutral',
};

export function MeetStatusBadge({ status }: { status: MeetStatus }): ReactElement {
  return <Badge label={t(`common.meetStatus.${status}`)} tint={MEET_TINTS[status]} />;
}

const EVENT_LOOKS: Record<EventStatus, Omit<BadgeProps, 'label'>> = {
  scheduled: { tint: 'neutral' },
  in_progress: { tint: 'info' },
  unofficial: { tint: 'warning' },
  official: { tint: 'success', icon: 'checkmark' },
};

export function EventStatusBadge({ status }: { status: EventStatus }): ReactElement {
  return <Badge label={t(`common.eventStatus.${status}`)} {...EVENT_LOOKS[status]} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  dot: { width: 6, height: 6, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
