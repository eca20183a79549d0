import { schoolFields } from '@tfr/contract';
import { findById } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card } from '../../../../components';
import { ColourInput, FormScreen, SwitchInput, TextInput, useZodForm } from '../../form';
import { meetScreen, useAsOpened, type MeetScreenProps } from '../meetScreen';
import { useSaving } from '../useSaving';

// Left blank, each is made from the name.
const blankOr = (field: z.ZodString): z.ZodType<string | undefined, string> =>
  z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(field.optional());

const schoolForm = schoolFields.extend({
  abbrev: blankOr(schoolFields.shape.abbrev),
  colour: blankOr(schoolFields.shape.colour),
});

const BLANK = { name: '', abbrev: '', colour: '', unattached: false };

function SchoolForm({ snapshot, schoolId }: MeetScreenProps<'SchoolForm'>): ReactElement {
  const { t } = useTranslation();
  const school = useAsOpened(findById(snapshot.schools, schoolId));
  const form = useZodForm(schoolForm, school ?? BLANK);
  const { control } = form;
  const saving = useSaving('schools', snapshot.meet.id, school);
  const athletes = snapshot.athletes.filter((athlete) => athlete.schoolId === schoolId).length;
  return (
    <FormScreen
      title={t(school ? 'setup.school.edit' : 'setup.school.add')}
      subtitle={snapshot.meet.name}
      form={form}
      save={(fields, query) =>
        // Left out, it is read from the name: "Unattached" is no team.
        saving.save({ ...fields, unattached: fields.unattached || (school ? false : undefined) }, query)
      }
      onNext={saving.next(() => form.reset(BLANK))}
      removal={
        school && {
          label: t('setup.school.delete'),
          message: t('setup.school.deleteMessage', { count: athletes }),
          write: saving.remove,
        }
      }
    >
      <Card>
        <TextInput
          control={control}
          name="name"
          autoFocus={!school}
          label={t('setup.school.name')}
          autoCapitalize="words"
        />
        <TextInput
          control={control}
          name="abbrev"
          label={t('setup.school.abbrev')}
          hint={t('setup.school.madeForYou')}
          autoCapitalize="characters"
        />
        <ColourInput
          control={control}
          name="colour"
          label={t('setup.school.colour')}
          hint={t('setup.school.madeForYou')}
        />
        <SwitchInput
          control={control}
          name="unattached"
          label={t('setup.school.unattached')}
          hint={t('setup.school.unattachedHint')}
        />
      </Card>
    </FormScreen>
  );
}

export const SchoolFormScreen = meetScreen(SchoolForm);
