import { findById } from '@tfr/rules';
import {
  CONTESTS,
  isContest,
  PROGRAMMES,
  USUAL_GENDER,
  usualTemplate,
  type Template,
} from '@tfr/rules/programme';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, SectionHeading } from '../../../../components';
import { useApiMutation } from '../../../../hooks/useApiMutation';
import { formatVenueTime } from '../../../../utils/dates';
import { ChoiceInput, FormScreen, useStableIds, useZodForm } from '../../form';
import { CheckRow } from '../CheckRow';
import { meetScreen, type MeetScreenProps } from '../meetScreen';
import { optionsOf } from '../options';
import { nextFreeTime } from './eventForm';
import { StartFields } from './StartFields';
import { GENDER_CHOICES, possibleSessions, templateForm, templateLines } from './templateForm';

function TemplateForm({ snapshot }: MeetScreenProps<'Template'>): ReactElement {
  const { t } = useTranslation();
  const { meet } = snapshot;
  const idFor = useStableIds();
  const sessions = possibleSessions(snapshot, idFor);
  const sessionId = sessions[0]?.id ?? '';
  const form = useZodForm(templateForm, {
    template: usualTemplate(meet.level),
    genders: 'both',
    sessionId,
    time: nextFreeTime(snapshot, sessionId),
    division: null,
    leftOut: [],
  });
  const { control } = form;
  const add = useApiMutation('POST /meets/:id/setup');

  const choice = templateForm.safeParse(useWatch({ control })).data;
  const leftOut = choice?.leftOut ?? [];
  const lines = choice ? templateLines(snapshot, choice, idFor) : [];
  const chosen = lines.filter(({ event, held }) => !held && !leftOut.includes(event.name));
  const events = chosen.flatMap(({ event, parts }) => [event, ...parts]);
  const newSessions = sessions.filter(
    ({ id }) => !findById(snapshot.sessions, id) && events.some((event) => event.sessionId === id),
  );

  const templateChips = {
    chips: true,
    control,
    name: 'template',
    onChange: (template: Template) =>
      form.setValue('genders', isContest(template) ? USUAL_GENDER[template] : 'both'),
  } as const;
  const nameOf = (template: Template): string => t(`setup.template.names.${template}`);

  return (
    <FormScreen
      title={t('setup.template.title')}
      subtitle={meet.name}
      form={form}
      submitLabel={t('setup.template.add', { count: events.length })}
      canSubmit={!choice || events.length > 0}
      save={(_, query) => add.mutateAsync({ id: meet.id, query, body: { sessions: newSessions, events } })}
    >
      <Card>
        <ChoiceInput
          {...templateChips}
          label={t('setup.template.programme')}
          options={optionsOf(PROGRAMMES, nameOf)}
        />
        <ChoiceInput
          {...templateChips}
          label={t('setup.template.contest')}
          options={optionsOf(CONTESTS, nameOf)}
        />
      </Card>
      <Card>
        <ChoiceInput
          control={control}
          name="genders"
          label={t('setup.gender')}
          options={optionsOf(GENDER_CHOICES, (option) =>
            t(option === 'both' ? 'setup.template.both' : `common.gender.${option}`),
          )}
        />
        <StartFields control={control} sessions={sessions} timeLabel={t('setup.template.start')} />
      </Card>
      <SectionHeading title={t('setup.tabs.events')} detail={t('setup.template.untick')} />
      {lines.map(({ event, parts, held }) => (
        <CheckRow
          key={event.id}
          title={event.name}
          detail={
            held
              ? t('setup.template.held')
              : parts.map((part) => part.name.replace(`${event.name} `, '')).join(', ')
          }
          figure={formatVenueTime(event.scheduledAt, meet.timeZone)}
          checked={!held && !leftOut.includes(event.name)}
          disabled={held}
          onChange={(wanted) =>
            form.setValue(
              'leftOut',
              wanted ? leftOut.filter((name) => name !== event.name) : [...leftOut, event.name],
              { shouldDirty: true },
            )
          }
        />
      ))}
    </FormScreen>
  );
}

export const TemplateScreen = meetScreen(TemplateForm);
