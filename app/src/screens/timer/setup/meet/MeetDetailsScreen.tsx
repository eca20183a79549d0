import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../../../hooks/useApiMutation';
import { changedFields, FormScreen, useZodForm } from '../../form';
import { meetScreen, useAsOpened, type MeetScreenProps } from '../meetScreen';
import { formatCoordinates } from './coordinates';
import { MeetFields } from './MeetFields';
import { meetForm } from './meetForm';

function MeetDetails({ snapshot }: MeetScreenProps<'MeetDetails'>): ReactElement {
  const { t } = useTranslation();
  const meet = useAsOpened(snapshot.meet);
  const form = useZodForm(meetForm, { ...meet, position: formatCoordinates(meet), preset: 'eight_places' });
  const edit = useApiMutation('PUT /meets/:id');
  return (
    <FormScreen
      title={t('setup.meet.edit')}
      subtitle={meet.name}
      form={form}
      save={({ position, preset, ...fields }, query) =>
        edit.mutateAsync({ id: meet.id, query, body: changedFields(meet, { ...fields, ...position }) })
      }
    >
      <MeetFields form={form} />
    </FormScreen>
  );
}

export const MeetDetailsScreen = meetScreen(MeetDetails);
