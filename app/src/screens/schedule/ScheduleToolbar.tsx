import { GENDERS, type Day, type MeetView } from '@tfr/rules';
import { ARENAS, type ScheduleFilter } from '@tfr/rules/schedule';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Box, Chip, IconButton, SideScroll } from '../../components';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { formatDay } from '../../utils/dates';
import { SchoolFilter } from '../meet/SchoolFilter';

/** On a narrower screen the word would push the days out of sight. */
const NAMES_FILTER_FROM = 360;

interface ScheduleToolbarProps {
  view: MeetView;
  days: Day[];
  day: Day | undefined;
  filter: ScheduleFilter;
  /** Whether chips scroll sideways, or run onto further lines. */
  compact: boolean;
  onDay: (day: Day) => void;
  onNow: (() => void) | undefined;
  onFilter: (filter: ScheduleFilter) => void;
  onCalendar: () => void;
}

export function ScheduleToolbar(props: ScheduleToolbarProps): ReactElement {
  const { view, days, day, filter, compact, onDay, onNow, onFilter, onCalendar } = props;
  const count = Object.values(filter).filter(Boolean).length;
  const [showsFilters, setShowsFilters] = useState(count > 0);
  const filterLabel = count ? t('schedule.filtersOn', { count }) : t('schedule.filters');
  const isNarrow = useWindowDimensions().width < NAMES_FILTER_FROM;
  const inLine = (chips: ReactNode): ReactNode =>
    compact ? (
      <Box style={styles.fill}>
        <SideScroll style={styles.row}>{chips}</SideScroll>
      </Box>
    ) : (
      chips
    );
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
  const filters = (
    <>
      <SchoolFilter
        schools={view.schools}
        value={filter.schoolId}
        onChange={(schoolId) => onFilter({ ...filter, schoolId })}
      />
      {GENDERS.map((gender) => toggle('gender', gender, t(`common.gender.${gender}`)))}
      {ARENAS.map((arena) => toggle('arena', arena, t(`schedule.arena.${arena}`)))}
    </>
  );

  return (
    <Box>
      <Box style={[styles.row, !compact && styles.wrap]}>
        {inLine(jumps)}
        <Chip
          role="button"
          aria-checked={undefined}
          aria-expanded={showsFilters}
          icon={showsFilters ? 'chevron-up' : 'options-outline'}
          aria-label={filterLabel}
          label={compact && isNarrow ? String(count || '') : filterLabel}
          selected={count > 0}
          onPress={() => setShowsFilters(!showsFilters)}
        />
        <IconButton
          icon="calendar-outline"
          tone="accentText"
          label={t('schedule.calendar.add', { name: view.meet.name })}
          onPress={onCalendar}
        />
      </Box>
      {showsFilters && <Box style={[styles.row, !compact && styles.wrap]}>{inLine(filters)}</Box>}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.xs },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});
