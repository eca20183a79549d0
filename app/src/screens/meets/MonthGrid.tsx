import type { Day } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, IconButton, Text, Touchable } from '../../components';
import { radius, spacing, useTheme } from '../../theme';
import { formatDay, today } from '../../utils/dates';
import { sentence } from '../../utils/wording';
import { monthAfter, monthBefore, monthOf, weeksOf } from './month';

/** Seven columns leave no room for larger figures. */
const LARGEST_TEXT = 1.4;
const MOST_DOTS = 3;
/** On a narrower screen, seven days of 44 points need the page's gutter too. */
const KEEPS_GUTTER_FROM = 342;

export const LONG_DAY = { weekday: 'long', month: 'long', day: 'numeric' } as const;

interface MonthGridProps {
  month: Day;
  chosenDay: Day | undefined;
  countOn: (day: Day) => number;
  onMonth: (month: Day) => void;
  onDay: (day: Day) => void;
}

export function MonthGrid({ month, chosenDay, countOn, onMonth, onDay }: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const weeks = weeksOf(month);
  const title = formatDay(month, { month: 'long', year: 'numeric' });
  const now = today();
  const { width } = useWindowDimensions();
  return (
    <Card style={[styles.card, width < KEEPS_GUTTER_FROM && styles.wide]}>
      <View style={styles.row}>
        <Text role="heading" aria-level={2} aria-live="polite" variant="heading" style={styles.title}>
          {title}
        </Text>
        {month !== monthOf(now) && (
          <Touchable onPress={() => onDay(now)} style={styles.today}>
            <Text variant="label" tone="accentText">
              {t('finding.calendar.today')}
            </Text>
          </Touchable>
        )}
        <IconButton
          icon="chevron-back"
          label={t('finding.calendar.previous')}
          onPress={() => onMonth(monthBefore(month))}
        />
        <IconButton
          icon="chevron-forward"
          label={t('finding.calendar.next')}
          onPress={() => onMonth(monthAfter(month))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weeks[0]?.map((day) => (
          <Text key={day} variant="caption" tone="muted" maxFontSizeMultiplier={1.2} style={styles.weekday}>
            {formatDay(day, { weekday: 'short' })}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={title}>
        {weeks.map((week) => (
          <View key={week[0]} style={styles.row}>
            {week.map((day) =>
              monthOf(day) === month ? (
                <DayCell
                  key={day}
                  day={day}
                  count={countOn(day)}
                  isToday={day === now}
                  isChosen={day === chosenDay}
                  onPress={() => onDay(day)}
                />
              ) : (
                <View key={day} style={styles.cell} />
              ),
            )}
          </View>
        ))}
      </View>
    </Card>
  );
}

interface DayCellProps {
  day: Day;
  count: number;
  isToday: boolean;
  isChosen: boolean;
  onPress: () => void;
}

function DayCell({ day, count, isToday, isChosen, onPress }: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = sentence(
    isToday && t('finding.calendar.today'),
    formatDay(day, LONG_DAY),
    count > 0 && t('finding.calendar.meets', { count }),
  );
  const dot = [styles.dot, { backgroundColor: isChosen ? colors.onAccent : colors.accentText }];
  return (
    <Touchable role="radio" aria-checked={isChosen} aria-label={label} onPress={onPress} style={styles.cell}>
      <View
        style={[
          styles.disc,
          isToday && { borderColor: colors.accentText },
          isChosen && { backgroundColor: colors.accentText },
        ]}
      >
        <Text
          tabular
          weight={count > 0 ? 700 : 400}
          tone={isChosen ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={LARGEST_TEXT}
        >
          {formatDay(day, { day: 'numeric' })}
        </Text>
        <View style={styles.dots}>
          {Array.from({ length: Math.min(count, MOST_DOTS) }, (_, at) => (
            <View key={at} style={dot} />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.xs },
  wide: { marginHorizontal: -spacing.sm, paddingHorizontal: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: spacing.md },
  today: { justifyContent: 'center', paddingHorizontal: spacing.sm },
  weekday: { flex: 1, textAlign: 'center' },
  cell: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 2,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  dots: { height: 5, flexDirection: 'row', gap: 2 },
  dot: { width: 5, height: 5, borderRadius: radius.pill },
});
