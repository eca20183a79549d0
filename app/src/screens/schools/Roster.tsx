import { athleteName, type MeetView, type School } from '@tfr/rules';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, List, ListRow } from '../../components';
import { useAppNavigation } from '../../navigation/types';
import { athleteFacts } from './athleteFacts';

const { compare } = new Intl.Collator();

export function Roster({ view, school }: { view: MeetView; school: School }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { athletes, meet } = view;
  const members = useMemo(
    () =>
      athletes
        .filter(({ schoolId }) => schoolId === school.id)
        .sort((a, b) => compare(a.last, b.last) || compare(a.first, b.first)),
    [athletes, school],
  );
  return (
    <List
      data={members}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ListRow
          title={athleteName(item)}
          detail={athleteFacts(item, t)}
          onPress={() => navigation.push('Athlete', { meetId: meet.id, athleteId: item.id })}
        />
      )}
      empty={
        <EmptyState icon="people-outline" title={t('schools.noRoster')} message={t('schools.noRosterHint')} />
      }
    />
  );
}
