import { GENDERS, type Gender, type MeetView } from '@tfr/rules';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, List, SectionHeading, Segmented } from '../../components';
import { EventCard } from './EventCard';
import { resultGroups } from './resultGroups';
import { useMeetChoice } from './useMeetChoice';
import { useOpenEvent } from './useOpenEvent';
import { useRoster } from './useRoster';

export function ResultsTab({ view }: { view: MeetView }): ReactElement {
  const { t } = useTranslation();
  const roster = useRoster(view);
  const openEvent = useOpenEvent();
  const [gender, setGender] = useMeetChoice<Gender>(view.meet.id, 'results gender');
  const items = useMemo(() => resultGroups(view.events, gender), [view.events, gender]);
  const options = [undefined, ...GENDERS].map((value) => ({
    value,
    label: value ? t(`common.gender.${value}`) : t('common.all'),
  }));

  return (
    <List
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      header={
        (items.length > 0 || gender) && (
          <Segmented label={t('meet.genderFilter')} options={options} value={gender} onChange={setGender} />
        )
      }
      empty={
        <EmptyState
          icon="stopwatch-outline"
          title={t('common.noResults')}
          message={t('meet.results.emptyHint')}
        />
      }
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionHeading title={t(`meet.results.${item}`)} />
        ) : (
          <EventCard
            event={item}
            results={view.results[item.id]}
            hasRecord={view.recordBreaks.some(({ eventId }) => eventId === item.id)}
            roster={roster}
            timeZone={view.meet.timeZone}
            onPress={openEvent}
          />
        )
      }
    />
  );
}
