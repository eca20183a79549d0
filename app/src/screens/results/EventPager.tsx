import type { MeetEvent } from '@tfr/rules';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, Icon, Text, Touchable } from '../../components';
import { t } from '../../i18n';
import { column, spacing } from '../../theme';
import { eventTitle } from '../../utils/wording';

interface EventPagerProps {
  /** In schedule order. */
  events: MeetEvent[];
  current: MeetEvent;
  onTurn: (event: MeetEvent) => void;
}

export function EventPager({ events, current, onTurn }: EventPagerProps): ReactElement | null {
  if (events.length < 2) return null;
  const index = events.indexOf(current);

  function turn(way: 'previous' | 'next', event: MeetEvent | undefined): ReactElement {
    if (!event) return <Box style={styles.turn} />;
    const name = eventTitle(event, t);
    return (
      <Touchable
        aria-label={t(`results.${way}`, { name })}
        onPress={() => onTurn(event)}
        style={[styles.turn, styles[way]]}
      >
        <Icon name={way === 'next' ? 'chevron-forward' : 'chevron-back'} size={16} tone="accentText" />
        <Text
          variant="caption"
          weight={600}
          tone="accentText"
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.name}
        >
          {name}
        </Text>
      </Touchable>
    );
  }

  return (
    <Box style={styles.pager}>
      {turn('previous', events[index - 1])}
      {turn('next', events[index + 1])}
    </Box>
  );
}

const styles = StyleSheet.create({
  pager: {
    ...column,
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    marginTop: -spacing.xs,
  },
  turn: { flex: 1, alignItems: 'center', gap: spacing.xs },
  previous: { flexDirection: 'row' },
  next: { flexDirection: 'row-reverse' },
  name: { flexShrink: 1 },
});
