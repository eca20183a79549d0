import type { Athlete } from '@tfr/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components';
import { useDesk } from '../desk/context';
import type { EntrySheet } from '../desk/entrySheet';
import { AthleteChoices } from './AthleteChoices';
import { BibOrNameField } from './BibOrNameField';
import { goToCompetitor } from './goToCompetitor';
import { lookUp } from './lookUp';
import { NewcomerSheet } from './NewcomerSheet';

/** Goes to an athlete's line, adding one where they have none. */
export function AthleteFinder({ sheet }: { sheet: EntrySheet }): ReactElement {
  const { t } = useTranslation();
  const { desk, cursor } = useDesk();
  const [query, setQuery] = useState('');
  const [isAdding, setAdding] = useState(false);
  const { matches, certain } = lookUp(query, sheet);

  const pick = ({ id }: Athlete): void => {
    setQuery('');
    goToCompetitor(desk, cursor, { athleteId: id });
  };
  const pickOnEnter = (): void => {
    if (certain) pick(certain);
    else if (query.trim() && matches.length === 0) setAdding(true);
  };

  return (
    <>
      <BibOrNameField
        hideLabel
        label={t('entry.finder.athlete')}
        placeholder={t('entry.finder.athleteHint')}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={pickOnEnter}
      />
      <AthleteChoices athletes={matches} roster={sheet.roster} certain={certain} onPick={pick} />
      {!!query.trim() && (
        <Button
          variant="plain"
          icon="person-add-outline"
          label={t('entry.finder.add')}
          onPress={() => setAdding(true)}
        />
      )}
      {isAdding && (
        <NewcomerSheet query={query} sheet={sheet} onAdded={pick} onClose={() => setAdding(false)} />
      )}
    </>
  );
}
