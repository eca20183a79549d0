import type { Athlete } from '@tfr/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../../components';
import type { EntrySheet } from '../desk/entrySheet';
import { AthleteChoices } from '../finder/AthleteChoices';
import { lookUp } from '../finder/lookUp';
import { KEEPS_KEYBOARD } from '../KeypadField';

interface AthleteSearchProps {
  label: string;
  hint?: string;
  sheet: EntrySheet;
  /** Keeps to one school's athletes. */
  schoolId?: string;
  onPick: (athlete: Athlete) => void;
}

export function AthleteSearch({ label, hint, sheet, schoolId, onPick }: AthleteSearchProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { matches, certain } = lookUp(query, sheet, schoolId);
  const pick = (athlete: Athlete): void => {
    setQuery('');
    onPick(athlete);
  };
  return (
    <>
      <TextField
        {...KEEPS_KEYBOARD}
        label={label}
        hint={query.trim() && matches.length === 0 ? t('entry.finder.nobody') : hint}
        placeholder={t('entry.finder.athlete')}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => certain && pick(certain)}
      />
      <AthleteChoices athletes={matches} roster={sheet.roster} certain={certain} onPick={pick} />
    </>
  );
}
