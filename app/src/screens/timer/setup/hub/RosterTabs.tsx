import { athleteName, findById, type MeetView } from '@tfr/rules';
import { findSchools } from '@tfr/rules/search';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, List, ListRow, SchoolMark, SearchBox, SectionHeading } from '../../../../components';
import { useAppNavigation } from '../../../../navigation/types';
import { dotted } from '../../../../utils/wording';
import type { Action } from '../ActionSheet';
import { athletesBySchool, listAthletes, rosterKey, rosterType } from '../roster/listAthletes';
import { NobodyListed } from '../roster/NobodyListed';
import { Toolbar } from './Toolbar';

export function SchoolsTab({ view: { meet, schools, athletes } }: { view: MeetView }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const [query, setQuery] = useState('');
  const meetId = meet.id;
  const actions: Action[] = [
    { label: t('setup.school.add'), icon: 'add', onPress: () => navigate('SchoolForm', { meetId }) },
    {
      label: t('setup.paste.schools.title'),
      icon: 'clipboard-outline',
      onPress: () => navigate('Paste', { meetId, kind: 'schools' }),
    },
  ];
  return (
    <List
      data={findSchools(query, schools)}
      keyExtractor={(school) => school.id}
      header={
        <>
          <Toolbar actions={actions} />
          {schools.length > 0 && (
            <SearchBox label={t('setup.school.search')} value={query} onChangeText={setQuery} />
          )}
        </>
      }
      empty={
        <NobodyListed
          isSearching={schools.length > 0}
          icon="school-outline"
          title={t('setup.school.empty')}
          message={t('setup.school.emptyHint')}
        />
      }
      renderItem={({ item: school }) => (
        <ListRow
          title={school.name}
          detail={dotted(
            school.abbrev,
            t('setup.athlete.count', { count: athletesBySchool(athletes).get(school.id)?.length ?? 0 }),
            school.unattached && t('setup.school.noTeam'),
          )}
          leading={<SchoolMark shape="bar" colour={school.colour} />}
          onPress={() => navigate('SchoolForm', { meetId, schoolId: school.id })}
        />
      )}
    />
  );
}

export function AthletesTab({ view: { meet, schools, athletes } }: { view: MeetView }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  const items = useMemo(
    () => listAthletes(query, { schools, athletes }, { gender: 'mixed' }),
    [query, schools, athletes],
  );
  const meetId = meet.id;
  const add: Action = schools.length
    ? { label: t('setup.athlete.add'), icon: 'add', onPress: () => navigate('AthleteForm', { meetId }) }
    : { label: t('setup.school.add'), icon: 'add', onPress: () => navigate('SchoolForm', { meetId }) };
  const paste: Action = {
    label: t('setup.paste.athletes.title'),
    icon: 'clipboard-outline',
    onPress: () => navigate('Paste', { meetId, kind: 'athletes' }),
  };
  return (
    <List
      data={items}
      keyExtractor={rosterKey}
      getItemType={rosterType}
      header={
        <>
          <Toolbar actions={[add, paste]} />
          {athletes.length > 0 && (
            <SearchBox label={t('setup.athlete.search')} value={typed} onChangeText={setTyped} />
          )}
        </>
      }
      empty={
        <NobodyListed
          isSearching={athletes.length > 0}
          icon="people-outline"
          title={t('setup.athlete.empty')}
          message={t('setup.athlete.emptyHint')}
        />
      }
      renderItem={({ item }) => {
        if ('school' in item) {
          const { id: schoolId, name } = item.school;
          return (
            <SectionHeading
              title={name}
              detail={t('setup.athlete.count', { count: item.athletes.length })}
              action={
                <IconButton
                  icon="add-circle"
                  tone="accentText"
                  label={t('setup.athlete.addTo', { name })}
                  onPress={() => navigate('AthleteForm', { meetId, schoolId })}
                />
              }
            />
          );
        }
        const { athlete } = item;
        return (
          <ListRow
            title={athleteName(athlete)}
            detail={dotted(
              athlete.bib && `#${athlete.bib}`,
              findById(schools, athlete.schoolId)?.name,
              t(`common.gender.${athlete.gender}`),
              athlete.grade,
            )}
            onPress={() => navigate('AthleteForm', { meetId, athleteId: athlete.id })}
          />
        );
      }}
    />
  );
}
