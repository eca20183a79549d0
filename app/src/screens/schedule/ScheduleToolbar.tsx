import { GENDERS, type Day, type MeetView } from '@tfr/rules';
import { ARENAS, type ScheduleFilter } from '@tfr/rules/schedule';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip, IconButton } from '../../components';
import { spacing } from '../../theme';
import { formatDay } from '../../utils/dates';
import { SchoolFilter } from '../meet/SchoolFilter';

interface ScheduleToolbarProps {
  view: MeetView;
  days: Day[];
  day: Day | undefined;
  filter: ScheduleFilter;
  /** Whether the days scroll sideways, or run onto further lines. */
  compact: boolean;
  onDay: (day: Day) => void;
  onNow: (() => void) | undefined;
  onFilter: (filter: ScheduleFilter) => void;
  onCalendar: () => void;
}

export function ScheduleToolbar(props: ScheduleToolbarProps): ReactElement {
  const { view, days, day, filter, compact, onDay, onNow, onFilter, onCalendar } = props;
  const { t } = useTranslation();
  const count = Object.values(filter).filter(Boolean).length;
  const [showsFilters, setShowsFilters] = useState(count > 0);
  const toggle = <Key extends 'gender' | 'arena'>(
    key: Key,
    value: ScheduleFilter[Key],
    label: string,
  ): ReactElement => (
    <Chip
      key={value}
      label={label}
      selected={filter[key] === value}
      onPress={() => onFilter({ ...filter, [key]: filter[key] === value ? undefined : value })}
    />
  );
  const jumps = (
    <>
      {days.map((each) => (
        <Chip
          key={each}
          role="button"
          aria-checked={undefined}
          aria-current={each === day}
          aria-label={t('schedule.goTo', { day: formatDay(each) })}
          label={`${formatDay(each, { weekday: 'short' })} ${formatDay(each, { day: 'numeric' })}`}
          selected={each === day}
          onPress={() => onDay(each)}
        />
      ))}
      {onNow && <Chip aria-label={t('schedule.goToNow')} label={t('schedule.now')} onPress={onNow} />}
    </>
  );

  return (
    <View>
      <View style={[styles.row, !compact && styles.wrap]}>
        {compact ? (
          <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.row}>
            {jumps}
          </ScrollView>
        ) : (
          jumps
        )}
        <Chip
          role="button"
          aria-checked={undefined}
          aria-expanded={showsFilters}
          icon={showsFilters ? 'chevron-up' : 'options-outline'}
          label={count ? t('schedule.filtersOn', { count }) : t('schedule.filters')}
          selected={count > 0}
          onPress={() => setShowsFilters(!showsFilters)}
        />
        <IconButton
          icon="calendar-outline"
          tone="accentText"
          label={t('schedule.calendar.add', { name: view.meet.name })}
          onPress={onCalendar}
        />
      </View>
      {showsFilters && (
        <View style={[styles.row, styles.wrap]}>
          {GENDERS.map((gender) => toggle('gender', gender, t(`common.gender.${gender}`)))}
          {ARENAS.map((arena) => toggle('arena', arena, t(`schedule.arena.${arena}`)))}
          <SchoolFilter
            schools={view.schools}
            value={filter.schoolId}
            onChange={(schoolId) => onFilter({ ...filter, schoolId })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.xs },
  wrap: { flexWrap: 'wrap' },
});
