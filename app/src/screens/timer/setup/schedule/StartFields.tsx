import type { Session } from '@tfr/rules';
import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceInput, DateTimeInput, FieldRow, TextInput } from '../../form';
import { sessionOptions } from '../options';

type Start = Record<'sessionId' | 'time' | 'division', unknown>;

interface StartFieldsProps<Typed extends Partial<Start>, Parsed> {
  control: Control<Typed, unknown, Parsed>;
  sessions: Session[];
  timeLabel: string;
}

/** The session, time and division of one event, or of a whole template. */
export function StartFields<Typed extends Partial<Start>, Parsed>(
  props: StartFieldsProps<Typed, Parsed>,
): ReactElement {
  const { control, sessions, timeLabel } = props;
  const { t } = useTranslation();
  const path = (name: keyof Start): FieldPath<Typed> => name as FieldPath<Typed>;
  return (
    <>
      {sessions.length > 1 && (
        <ChoiceInput
          chips
          control={control}
          name={path('sessionId')}
          label={t('setup.event.session')}
          options={sessionOptions(sessions)}
        />
      )}
      <FieldRow>
        <DateTimeInput
          control={control}
          name={path('time')}
          mode="time"
          label={timeLabel}
          hint={t('setup.event.timeHint')}
        />
        <TextInput
          control={control}
          name={path('division')}
          label={t('setup.division')}
          hint={t('setup.divisionHint')}
        />
      </FieldRow>
    </>
  );
}
