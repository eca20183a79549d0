import { addMinutes } from '@tfr/rules/venue-time';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card, Notice } from '../../../../components';
import { useApiMutation } from '../../../../hooks/useApiMutation';
import { formatVenueTime } from '../../../../utils/dates';
import { eventTitle } from '../../../../utils/wording';
import { ChoiceInput, FormScreen, NumberInput, useZodForm } from '../../form';
import { meetScreen, named, useAsOpened, type MeetScreenProps } from '../meetScreen';
import { optionsOf } from '../options';

const USUAL_DELAYS = [5, 10, 15, 30];
const DIRECTIONS = ['later', 'earlier'] as const;

const delayForm = z.object({
  minutes: z
    .int()
    .min(1)
    .max(12 * 60),
  direction: z.enum(DIRECTIONS),
});

function PushBack({ snapshot, eventId }: MeetScreenProps<'PushBack'>): ReactElement {
  const { t } = useTranslation();
  // The new time counts from the time first shown, so a repeated request moves nothing twice.
  const event = useAsOpened(named(snapshot.events, eventId));
  const form = useZodForm(delayForm, { minutes: 15, direction: 'later' });
  const { control } = form;
  const delay = useApiMutation('POST /events/:id/delay');

  const newStart = ({ minutes, direction }: z.output<typeof delayForm>): string =>
    addMinutes(event.scheduledAt, direction === 'later' ? minutes : -minutes);
  const typed = delayForm.safeParse(useWatch({ control })).data;
  const clock = (instant: string): string => formatVenueTime(instant, snapshot.meet.timeZone);

  return (
    <FormScreen
      title={t('setup.delay.title')}
      subtitle={eventTitle(event, t)}
      form={form}
      submitLabel={t('setup.delay.submit')}
      save={(move, query) => delay.mutateAsync({ id: eventId, query, body: { scheduledAt: newStart(move) } })}
    >
      <Card>
        <ChoiceInput
          chips
          control={control}
          name="minutes"
          label={t('setup.delay.by')}
          options={optionsOf(USUAL_DELAYS, (minutes) => t('setup.delay.short', { minutes }))}
        />
        <NumberInput control={control} name="minutes" label={t('setup.delay.minutes')} />
        <ChoiceInput
          control={control}
          name="direction"
          label={t('setup.delay.direction')}
          options={optionsOf(DIRECTIONS, (direction) => t(`setup.delay.${direction}`))}
        />
      </Card>
      {typed && (
        <Notice
          icon="time"
          title={t('setup.delay.moves', {
            event: eventTitle(event, t),
            from: clock(event.scheduledAt),
            to: clock(newStart(typed)),
          })}
          message={t('setup.delay.rest')}
        />
      )}
    </FormScreen>
  );
}

export const PushBackScreen = meetScreen(PushBack);
