import { competitorKey, competitorName, type RelayTeam } from '@tfr/rules';
import { relayTeamsOf } from '@tfr/rules/entry';
import { findSchools } from '@tfr/rules/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, SchoolMark, TextField } from '../../../../components';
import { useCursorStop, useDesk } from '../desk/context';
import { FINDER } from '../desk/cursor';
import type { EntrySheet } from '../desk/entrySheet';
import { KEEPS_KEYBOARD } from '../KeypadField';
import { CHOICES_SHOWN } from './AthleteChoices';
import { goToCompetitor } from './goToCompetitor';

/** Offers each matching school's first team that has no result yet. */
export function RelayFinder({ sheet }: { sheet: EntrySheet }): ReactElement {
  const { t } = useTranslation();
  const { desk, cursor } = useDesk();
  const input = useCursorStop(FINDER);
  const [query, setQuery] = useState('');
  const schools = query.trim() ? findSchools(query, sheet.roster.schools).slice(0, CHOICES_SHOWN) : [];
  const choices = schools.flatMap(({ id: schoolId, colour }) => {
    const relay = relayTeamsOf(schoolId).find(
      (team) => !sheet.lineByKey.get(competitorKey({ relay: team }))?.result,
    );
    return relay ? { relay, colour } : [];
  });
  const pick = (relay: RelayTeam): void => {
    setQuery('');
    goToCompetitor(desk, cursor, { relay });
  };

  return (
    <>
      <TextField
        {...KEEPS_KEYBOARD}
        ref={input}
        hideLabel
        label={t('entry.finder.school')}
        placeholder={t('entry.finder.schoolHint')}
        hint={query.trim() && choices.length === 0 ? t('entry.finder.noSchool') : undefined}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => choices[0] && choices.length === 1 && pick(choices[0].relay)}
      />
      {choices.map(({ relay, colour }) => (
        <ListRow
          key={relay.schoolId}
          title={competitorName({ relay }, sheet.roster)}
          leading={<SchoolMark colour={colour} shape="bar" />}
          highlighted={choices.length === 1}
          onPress={() => pick(relay)}
        />
      ))}
    </>
  );
}
