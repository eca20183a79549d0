import { athleteFields, fields } from '@tfr/contract';
import { GENDERS, plainWords, type Athlete } from '@tfr/rules';
import { findSchools } from '@tfr/rules/search';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Button, ChipRow, Sheet } from '../../../../components';
import { newId } from '../../../../utils/newId';
import { ChoiceInput, FieldRow, TextInput, useZodForm } from '../../form';
import { SubmitContext } from '../../form/field';
import { useDesk } from '../desk/context';
import type { EntrySheet } from '../desk/entrySheet';
import { NEWCOMER_SLOT } from '../desk/slots';
import { CHOICES_SHOWN } from './AthleteChoices';

const newcomer = athleteFields.omit({ schoolId: true }).extend({ school: fields.name });
type Typed = z.input<typeof newcomer>;

interface NewcomerSheetProps {
  /** What was being looked for: a bib or a name. */
  query: string;
  sheet: EntrySheet;
  onAdded: (athlete: Athlete) => void;
  onClose: () => void;
}

function fromQuery(query: string): Pick<Typed, 'first' | 'last' | 'bib'> {
  if (/\d/.test(query)) return { first: '', last: '', bib: query.trim() };
  const words = query.trim().split(/\s+/);
  return { first: words.slice(0, -1).join(' '), last: words.at(-1) ?? '', bib: '' };
}

/** Adds an athlete, and their school if need be, with or without a connection. */
export function NewcomerSheet({
  query,
  sheet: { event, roster },
  onAdded,
  onClose,
}: NewcomerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { desk } = useDesk();
  const { query: keptFor, ...kept } = desk.draft(NEWCOMER_SLOT)?.fields ?? {};
  const gender = event.gender === 'mixed' ? GENDERS[0] : event.gender;
  const { control, handleSubmit, setValue, subscribe } = useZodForm(newcomer, {
    ...fromQuery(query),
    gender,
    grade: '',
    school: '',
    ...(keptFor === query && kept),
  });
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          desk.keep(NEWCOMER_SLOT, { fields: { ...(values as Record<string, string>), query } }),
      }),
    [desk, query, subscribe],
  );

  const schoolName = useWatch({ control, name: 'school' });
  const schools = findSchools(schoolName, roster.schools);
  const plain = (name: string): string => plainWords(name).join(' ');
  // A few letters that fit one school mean that school, and not a new one.
  const known =
    schools.find(({ name }) => plain(name) === plain(schoolName)) ??
    (schoolName.trim() && schools.length === 1 ? schools[0] : undefined);

  const add = handleSubmit(({ school: name, ...person }) => {
    const athlete = { ...person, id: newId(), schoolId: known?.id ?? newId() };
    desk.welcome({ athletes: [athlete], schools: known ? [] : [{ id: athlete.schoolId, name }] });
    desk.drop(NEWCOMER_SLOT);
    onClose();
    // A closing sheet hands the focus back to where it came from.
    setTimeout(() => onAdded(athlete));
  });

  return (
    <Sheet
      visible
      title={t('entry.newcomer.title')}
      onClose={onClose}
      footer={<Button label={t('entry.newcomer.add')} onPress={add} />}
    >
      <SubmitContext value={add}>
        <FieldRow>
          <TextInput
            control={control}
            name="first"
            label={t('entry.newcomer.first')}
            autoCapitalize="words"
          />
          <TextInput control={control} name="last" label={t('entry.newcomer.last')} autoCapitalize="words" />
        </FieldRow>
        <TextInput
          control={control}
          name="school"
          label={t('entry.newcomer.school')}
          hint={schoolName.trim() && !known ? t('entry.newcomer.newSchool') : undefined}
          autoCapitalize="words"
        />
        {schools.length > 0 && (
          <ChipRow
            wrap
            label={t('entry.newcomer.schools')}
            options={schools
              .slice(0, CHOICES_SHOWN)
              .map((school) => ({ value: school.name, label: school.name }))}
            value={known?.name ?? ''}
            onChange={(name) => setValue('school', name, { shouldValidate: true })}
          />
        )}
        <FieldRow>
          <TextInput control={control} name="bib" label={t('entry.newcomer.bib')} inputMode="numeric" />
          <TextInput control={control} name="grade" label={t('entry.newcomer.grade')} />
        </FieldRow>
        {event.gender === 'mixed' && (
          <ChoiceInput
            control={control}
            name="gender"
            label={t('entry.newcomer.gender')}
            options={GENDERS.map((value) => ({ value, label: t(`common.gender.${value}`) }))}
          />
        )}
      </SubmitContext>
    </Sheet>
  );
}
