import { athleteFields } from '@tfr/contract';
import { findById } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components';
import { ChoiceInput, FieldRow, FormScreen, SchoolInput, TextInput, useZodForm } from '../../form';
import { meetScreen, useAsOpened, type MeetScreenProps } from '../meetScreen';
import { genderOptions } from '../options';
import { useSaving } from '../useSaving';

const BLANK = { first: '', last: '', grade: null, bib: null };

function AthleteForm({ snapshot, athleteId, schoolId }: MeetScreenProps<'AthleteForm'>): ReactElement {
  const { t } = useTranslation();
  const { meet, schools } = snapshot;
  const athlete = useAsOpened(findById(snapshot.athletes, athleteId));
  const onlySchool = schools.length === 1 ? schools[0] : undefined;
  const form = useZodForm(
    athleteFields,
    athlete ?? { ...BLANK, gender: 'women', schoolId: schoolId ?? onlySchool?.id ?? '' },
  );
  const { control } = form;
  const saving = useSaving('athletes', meet.id, athlete);
  return (
    <FormScreen
      title={t(athlete ? 'setup.athlete.edit' : 'setup.athlete.add')}
      subtitle={meet.name}
      form={form}
      save={saving.save}
      onNext={saving.next(() => form.reset({ ...form.getValues(), ...BLANK }))}
      removal={
        athlete && {
          label: t('setup.athlete.delete'),
          message: t('setup.athlete.deleteMessage'),
          write: saving.remove,
        }
      }
    >
      <Card>
        <FieldRow>
          <TextInput
            control={control}
            name="first"
            autoFocus={!athlete}
            label={t('setup.athlete.first')}
            autoCapitalize="words"
          />
          <TextInput control={control} name="last" label={t('setup.athlete.last')} autoCapitalize="words" />
        </FieldRow>
        <FieldRow>
          <TextInput
            control={control}
            name="grade"
            label={t('setup.athlete.grade')}
            hint={t('setup.optional')}
            autoCapitalize="characters"
          />
          <TextInput
            control={control}
            name="bib"
            label={t('setup.athlete.bib')}
            hint={t('setup.optional')}
            keyboardType="numbers-and-punctuation"
          />
        </FieldRow>
        <ChoiceInput control={control} name="gender" label={t('setup.gender')} options={genderOptions(t)} />
        <SchoolInput control={control} name="schoolId" label={t('setup.athlete.school')} schools={schools} />
      </Card>
    </FormScreen>
  );
}

export const AthleteFormScreen = meetScreen(AthleteForm);
