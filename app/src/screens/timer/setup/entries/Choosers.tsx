import {
  athleteName,
  competitorKey,
  findById,
  type Competitor,
  type MeetEvent,
  type Roster,
} from '@tfr/rules';
import { certainAthlete, findAthletes, suits } from '@tfr/rules/entry';
import { findSchools } from '@tfr/rules/search';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Chip,
  EmptyState,
  List,
  ListRow,
  NoMatches,
  SchoolMark,
  SearchBox,
  SectionHeading,
} from '../../../../components';
import { spacing } from '../../../../theme';
import { dotted } from '../../../../utils/wording';
import { CheckRow } from '../CheckRow';
import { listAthletes, rosterKey, rosterType } from '../roster/listAthletes';
import type { DraftEntry } from './startList';

interface ChooserProps {
  event: MeetEvent;
  roster: Roster;
  /** By competitor key. */
  entered: Map<string, DraftEntry>;
  settings: ReactNode;
  onEnter: (competitors: Competitor[]) => void;
  onWithdraw: (competitor: Competitor) => void;
}

export function AthleteChooser({
  event,
  roster,
  entered,
  settings,
  onEnter,
  onWithdraw,
}: ChooserProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { gender } = event;
  const { athletes, schools } = roster;
  const eligible = useMemo(
    () => ({ schools, athletes: athletes.filter((athlete) => suits(athlete, gender)) }),
    [athletes, schools, gender],
  );
  const items = useMemo(() => listAthletes(query, eligible, { gender }), [query, eligible, gender]);

  function enterTyped(): void {
    const athlete = certainAthlete(query, findAthletes(query, eligible, { gender }), { gender });
    if (!athlete) return;
    onEnter([{ athleteId: athlete.id }]);
    setQuery('');
  }

  return (
    <List
      data={items}
      keyExtractor={rosterKey}
      getItemType={rosterType}
      maintainVisibleContentPosition={{ disabled: true }}
      header={
        <>
          {settings}
          <SearchBox
            label={t('setup.athlete.search')}
            hint={t('setup.entries.searchHint')}
            value={query}
            onChangeText={setQuery}
            blurOnSubmit={false}
            onSubmitEditing={enterTyped}
          />
        </>
      }
      empty={
        query ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon="people-outline"
            title={t('setup.entries.nobody')}
            message={t('setup.entries.nobodyHint')}
          />
        )
      }
      renderItem={({ item }) => {
        if ('school' in item) {
          const all = item.athletes.map(({ id }) => ({ athleteId: id }));
          const enterAll = (
            <Chip
              icon="add"
              label={t('setup.entries.all', { count: all.length })}
              aria-label={t('setup.entries.allOf', { count: all.length, name: item.school.name })}
              onPress={() => onEnter(all)}
            />
          );
          return <SectionHeading title={item.school.name} action={enterAll} />;
        }
        const { athlete } = item;
        const competitor = { athleteId: athlete.id };
        const entry = entered.get(athlete.id);
        return (
          <CheckRow
            title={athleteName(athlete)}
            detail={dotted(
              athlete.bib && `#${athlete.bib}`,
              findById(schools, athlete.schoolId)?.name,
              athlete.grade,
            )}
            figure={entry?.lane && t('setup.entries.position', { heat: entry.heat || 1, lane: entry.lane })}
            checked={!!entry}
            onChange={(wanted) => (wanted ? onEnter([competitor]) : onWithdraw(competitor))}
          />
        );
      }}
    />
  );
}

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

export function RelayChooser({ roster, entered, settings, onEnter, onWithdraw }: ChooserProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <List
      data={findSchools(query, roster.schools)}
      keyExtractor={(school) => school.id}
      maintainVisibleContentPosition={{ disabled: true }}
      header={
        <>
          {settings}
          <SearchBox label={t('setup.school.search')} value={query} onChangeText={setQuery} />
        </>
      }
      empty={
        query ? (
          <NoMatches />
        ) : (
          <EmptyState
            icon="school-outline"
            title={t('setup.school.empty')}
            message={t('setup.entries.nobodyHint')}
          />
        )
      }
      renderItem={({ item: school }) => {
        const teams = LETTERS.map((letter) => ({ relay: { schoolId: school.id, letter, athleteIds: [] } }));
        const isEntered = teams.map((team) => entered.has(competitorKey(team)));
        // Each team that is entered brings the next letter into view.
        const offered = teams.slice(0, isEntered.lastIndexOf(true) + 2);
        return (
          <ListRow title={school.name} leading={<SchoolMark colour={school.colour} />}>
            <View style={styles.letters}>
              {offered.map((team, index) => (
                <Chip
                  key={team.relay.letter}
                  icon={isEntered[index] ? 'checkmark' : 'add'}
                  label={t('setup.entries.team', { letter: team.relay.letter })}
                  aria-label={`${school.name} ${t('setup.entries.team', { letter: team.relay.letter })}`}
                  selected={isEntered[index]}
                  onPress={() => (isEntered[index] ? onWithdraw(team) : onEnter([team]))}
                />
              ))}
            </View>
          </ListRow>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  letters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
