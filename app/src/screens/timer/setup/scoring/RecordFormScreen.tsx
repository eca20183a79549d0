import { recordFields } from '@tfr/contract';
import { findById, RECORD_SCOPES, recordsFor, type MeetEvent, type RecordStandard } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Card, Notice } from '../../../../components';
import { eventTitle } from '../../../../utils/wording';
import { ChoiceInput, FieldRow, FormScreen, NumberInput, TextInput, useZodForm } from '../../form';
import { meetScreen, useAsOpened, type MeetScreenProps } from '../meetScreen';
import { genderOptions, optionsOf } from '../options';
import { useSaving } from '../useSaving';

type Typed = z.input<typeof recordFields>;

/** Shows the timer, before any mark is in, whether the standard will be matched. */
function Coverage({ typed, events }: { typed: Typed; events: MeetEvent[] }): ReactElement | null {
  const { t } = useTranslation();
  if (!typed.eventName.trim()) return null;
  const standard: RecordStandard = {
    ...typed,
    id: '',
    division: String(typed.division ?? '').trim() || null,
  };
  const titles = events
    .filter((event) => recordsFor({ records: [standard], events }, event).length)
    .map((event) => eventTitle(event, t));
  return titles.length ? (
    <Notice tint="success" message={t('setup.record.applies', { events: titles.join(', ') })} />
  ) : (
    <Notice tint="warning" message={t('setup.record.appliesToNone')} />
  );
}

function RecordForm({ snapshot, recordId }: MeetScreenProps<'RecordForm'>): ReactElement {
  const { t } = useTranslation();
  const { meet, events } = snapshot;
  const standing = useAsOpened(findById(snapshot.records, recordId));
  // Once this meet has beaten it, what the timer edits is still the standard that they entered.
  const record = standing && { ...standing, ...standing.entered };
  const blank: Typed = {
    eventName: '',
    gender: 'women',
    scope: 'meet',
    division: null,
    distanceMiles: null,
    markText: '',
    holder: '',
    year: Number(meet.startDate.slice(0, 4)) - 1,
  };
  const form = useZodForm(recordFields, record ?? blank);
  const { control } = form;
  const typed = { ...blank, ...useWatch({ control }) };
  const saving = useSaving('records', meet.id, record);

  return (
    <FormScreen
      title={t(record ? 'setup.record.edit' : 'setup.record.add')}
      subtitle={meet.name}
      form={form}
      save={saving.save}
      onNext={saving.next(() =>
        form.reset({ ...blank, gender: typed.gender, scope: typed.scope, division: typed.division }),
      )}
      removal={
        record && {
          label: t('setup.record.delete'),
          message: t('setup.record.deleteMessage'),
          write: saving.remove,
        }
      }
    >
      <Card>
        <TextInput
          control={control}
          name="eventName"
          autoFocus={!record}
          label={t('setup.event.name')}
          placeholder={t('setup.event.nameExample')}
        />
        <ChoiceInput control={control} name="gender" label={t('setup.gender')} options={genderOptions(t)} />
        <FieldRow>
          <TextInput
            control={control}
            name="division"
            label={t('setup.division')}
            hint={t('setup.optional')}
          />
          {events.some((event) => event.kind === 'xc') && (
            <NumberInput
              control={control}
              name="distanceMiles"
              inputMode="decimal"
              label={t('setup.event.miles')}
              hint={t('setup.record.milesHint')}
            />
          )}
        </FieldRow>
        <Coverage typed={typed} events={events} />
      </Card>
      <Card>
        <ChoiceInput
          control={control}
          name="scope"
          label={t('setup.record.scope')}
          options={optionsOf(RECORD_SCOPES, (scope) => t(`setup.record.scopes.${scope}`))}
        />
        <FieldRow>
          <TextInput
            control={control}
            name="markText"
            keyboardType="numbers-and-punctuation"
            label={t('setup.record.mark')}
            hint={t('setup.record.markHint')}
          />
          <NumberInput control={control} name="year" label={t('setup.record.year')} />
        </FieldRow>
        <TextInput control={control} name="holder" label={t('setup.record.holder')} autoCapitalize="words" />
      </Card>
    </FormScreen>
  );
}

export const RecordFormScreen = meetScreen(RecordForm);
