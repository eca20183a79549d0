import { competitorKey } from '@tfr/rules';
import { relayTeamsOf } from '@tfr/rules/entry';
import { findSchools } from '@tfr/rules/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, EmptyState, List, ListRow, NoMatches, SchoolMark, SearchBox } from '../../../../components';
import { spacing } from '../../../../theme';
import type { ChooserProps } from './chooser';

export function RelayChooser({ roster, entered, settings, onEnter, onWithdraw }: ChooserProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <List
      data={findSchools(query, roster.schools)}
      keyExtractor={(school) => school.id}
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
        const teams = relayTeamsOf(school.id).map((relay) => ({ relay }));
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
