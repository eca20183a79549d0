import { meetFields } from '@tfr/contract';
import { addDays } from '@tfr/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice } from '../../../components';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useAppNavigation } from '../../../navigation/types';
import { newId } from '../../../utils/newId';
import { DateTimeInput, FormScreen, TextInput, useZodForm } from '../form';
import { meetScreen, type MeetScreenProps } from '../setup/meetScreen';

const copyForm = meetFields.pick({ name: true, startDate: true });
/** Whole weeks, so that a Saturday meet stays on a Saturday. */
const A_YEAR_ON = 52 * 7;

function CopyMeet({ snapshot: { meet } }: MeetScreenProps<'CopyMeet'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [id] = useState(newId);
  const startDate = addDays(meet.startDate, A_YEAR_ON);
  const form = useZodForm(copyForm, {
    name: meet.name.replace(meet.startDate.slice(0, 4), startDate.slice(0, 4)),
    startDate,
  });
  const copy = useApiMutation('POST /meets/:id/copy');
  return (
    <FormScreen
      title={t('myMeets.copy')}
      subtitle={meet.name}
      form={form}
      submitLabel={t('myMeets.createCopy')}
      save={(fields) => copy.mutateAsync({ id: meet.id, body: { id, ...fields } })}
      onSaved={() => navigation.replace('MeetSetup', { meetId: id })}
    >
      <Card>
        <TextInput control={form.control} name="name" label={t('setup.meet.name')} autoCapitalize="words" />
        <DateTimeInput control={form.control} name="startDate" mode="date" label={t('setup.meet.firstDay')} />
      </Card>
      <Notice message={t('myMeets.copyHint')} />
    </FormScreen>
  );
}

export const CopyMeetScreen = meetScreen(CopyMeet);
