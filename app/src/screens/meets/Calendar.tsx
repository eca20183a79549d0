import type { MeetSummary } from '@tfr/contract';
import { addDays, type Day } from '@tfr/rules';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, SectionHeading } from '../../components';
import { useMeetList } from '../../hooks/useMeetList';
import { formatDay, today } from '../../utils/dates';
import { MeetList } from './MeetList';
import { lastDayOf, monthOf } from './month';
import { LONG_DAY, MonthGrid } from './MonthGrid';

/** With no day, the whole month is listed. */
interface Page {
  month: Day;
  day?: Day;
}

const pageOf = (day: Day): Page => ({ month: monthOf(day), day });

const overlaps = ({ startDate, endDate }: MeetSummary, from: Day, to: Day): boolean =>
  endDate >= from && startDate <= to;

const liveFirst = (a: MeetSummary, b: MeetSummary): number =>
  Number(b.status === 'live') - Number(a.status === 'live');

export function Calendar({ notice }: { notice?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [{ month, day }, setPage] = useState(() => pageOf(today()));
  const [lastDay, now] = [lastDayOf(month), today()];
  // A meet that is live in another time zone is on today, even where its date is a day off the phone's.
  const source = useMeetList({ from: addDays(month, -1), to: addDays(lastDay, 1) });
  const meets = source.data ?? [];
  const meetsOn = (on: Day): MeetSummary[] =>
    meets.filter((meet) => overlaps(meet, on, on) || (on === now && meet.status === 'live'));
  const ofMonth = meets.filter((meet) => overlaps(meet, month, lastDay));
  const listed = day ? meetsOn(day).sort(liveFirst) : ofMonth;

  const empty = ofMonth.length ? (
    <EmptyState
      icon="calendar-outline"
      title={t('finding.calendar.emptyDay')}
      message={t('finding.calendar.emptyDayHint')}
      action={{ label: t('finding.calendar.wholeMonth'), onPress: () => setPage({ month }) }}
    />
  ) : (
    <EmptyState
      icon="calendar-outline"
      title={t('finding.calendar.emptyMonth')}
      message={t('finding.calendar.emptyMonthHint')}
    />
  );
  return (
    <MeetList
      source={source}
      items={listed}
      empty={empty}
      header={
        <>
          {notice}
          <MonthGrid
            month={month}
            chosenDay={day}
            countOn={(on) => meetsOn(on).length}
            onMonth={(next) => setPage({ month: next })}
            onDay={(next) => setPage(pageOf(next))}
          />
          {listed.length > 0 && (
            <SectionHeading
              title={day ? formatDay(day, LONG_DAY) : formatDay(month, { month: 'long' })}
              detail={t('finding.calendar.meets', { count: listed.length })}
            />
          )}
        </>
      }
    />
  );
}
