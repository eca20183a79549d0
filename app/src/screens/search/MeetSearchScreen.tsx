import { findById, type MeetView } from '@tfr/rules';
import { searchMeet } from '@tfr/rules/search';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components';
import { useDebounced } from '../../hooks/useDebounced';
import { withMeet } from '../meet/withMeet';
import { HitList } from './HitList';
import type { Hits } from './hits';
import { QueryBox } from './QueryBox';

export const MeetSearchScreen = withMeet(MeetSearch);

/** It searches the copy on the device, so it works offline. */
function MeetSearch({ view }: { view: MeetView }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const query = useDebounced(typed.trim());
  const { events, athletes, schools } = view;
  const meetId = view.meet.id;

  const hits = useMemo((): Hits => {
    const found = searchMeet(query, { events, athletes, schools });
    return {
      events: found.events,
      athletes: found.athletes.map((athlete) => ({
        ...athlete,
        meetId,
        schoolName: findById(schools, athlete.schoolId)?.name ?? '',
      })),
      schools: found.schools.map((school) => ({ ...school, meetId })),
    };
  }, [query, meetId, events, athletes, schools]);

  return (
    <Screen
      title={t('finding.search.title')}
      subtitle={view.meet.name}
      headerExtension={
        <QueryBox autoFocus label={t('finding.search.inMeet')} value={typed} onChangeText={setTyped} />
      }
    >
      {query ? (
        <HitList key={query} hits={hits} />
      ) : (
        <EmptyState
          icon="search-outline"
          title={t('finding.search.startTitle')}
          message={t('finding.search.startInMeet')}
        />
      )}
    </Screen>
  );
}
