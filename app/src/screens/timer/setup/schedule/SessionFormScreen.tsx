import { sessionFields } from '@tfr/contract';
import { findById } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components';
import { ChoiceInput, FormScreen, TextInput, useZodForm } from '../../form';
import { meetScreen, useAsOpened, type MeetScreenProps } from '../meetScreen';
import { dayOptions, nextOrder } from '../options';
import { useSaving } from '../useSaving';

function SessionForm({ snapshot, sessionId }: MeetScreenProps<'SessionForm'>): ReactElement {
  const { t } = useTranslation();
  const { meet, sessions, events } = snapshot;
  const session = useAsOpened(findById(sessions, sessionId));
  const form = useZodForm(
    sessionFields,
    session ?? { name: '', day: sessions.at(-1)?.day ?? meet.startDate, order: nextOrder(sessions) },
  );
  const saving = useSaving('sessions', meet.id, session);
  const count = events.filter((event) => event.sessionId === sessionId).length;
  return (
    <FormScreen
      title={t(session ? 'setup.session.edit' : 'setup.session.add')}
      subtitle={meet.name}
      form={form}
      save={saving.save}
      removal={
        session && {
          label: t('setup.session.delete'),
          message: t('setup.session.deleteMessage', { count }),
          write: saving.remove,
        }
      }
    >
      <Card>
        <TextInput
          control={form.control}
          name="name"
          autoFocus={!session}
          label={t('setup.session.name')}
          placeholder={t('setup.session.nameExample')}
        />
        <ChoiceInput
          chips
          control={form.control}
          name="day"
          label={t('setup.session.day')}
          hint={t('setup.session.dayHint')}
          options={dayOptions(meet)}
        />
      </Card>
    </FormScreen>
  );
}

export const SessionFormScreen = meetScreen(SessionForm);
