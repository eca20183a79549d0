import { findById, isScoring, NO_RESULTS, type Gender, type MeetView } from '@tfr/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow, EmptyState, ScrollBody } from '../../components';
import { useAppNavigation } from '../../navigation/types';
import { spacing } from '../../theme';
import { eventTitle } from '../../utils/wording';
import { useOpenEvent } from '../meet/useOpenEvent';
import { TeamsPanel } from './TeamsPanel';

interface RaceTableProps {
  view: MeetView;
  gender: Gender;
  toggle: ReactElement;
}

/** Team Scores at a cross country meet, which is decided race by race. */
export function RaceTable({ view, gender, toggle }: RaceTableProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openEvent = useOpenEvent();
  const races = view.events.filter((event) => event.gender === gender && isScoring(event));
  const [chosenId, setChosenId] = useState<string>();
  const race = findById(races, chosenId) ?? races[0];
  if (!race) {
    return (
      <ScrollBody>
        {toggle}
        <EmptyState
          icon="trophy-outline"
          title={t('scores.noTeamsTitle')}
          message={t('scores.noTeamsHint')}
        />
      </ScrollBody>
    );
  }

  const results = view.results[race.id] ?? NO_RESULTS;
  const share = (): void =>
    navigation.navigate('Share', { meetId: race.meetId, card: 'standings', gender, eventId: race.id });
  const header = (
    <>
      {toggle}
      <ChipRow
        label={t('race.choose')}
        options={races.map((each) => ({ value: each.id, label: eventTitle(each, t) }))}
        value={race.id}
        onChange={setChosenId}
      />
      <View style={styles.actions}>
        <Chip icon="list-outline" label={t('race.seeRace')} onPress={() => openEvent(race)} />
        {results.teams?.some((team) => team.score !== null) && (
          <Chip icon="share-outline" label={t('common.share')} onPress={share} />
        )}
      </View>
    </>
  );
  return <TeamsPanel view={view} race={race} results={results} header={header} />;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
