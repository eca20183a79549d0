import { EVENT_KINDS, ROUNDS, type MeetView } from '@tfr/rules';
import { useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components';
import { eventTitle } from '../../../../utils/wording';
import { ChoiceInput, NumberInput, SwitchInput, TextInput } from '../../form';
import { genderOptions, optionsOf } from '../options';
import { guessFromName, type ParsedEvent, type TypedEvent } from './eventForm';
import { StartFields } from './StartFields';

interface EventFieldsProps {
  form: UseFormReturn<TypedEvent, unknown, ParsedEvent>;
  view: MeetView;
  isNew: boolean;
}

export function EventFields({ form, view, isNew }: EventFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const [kind, round, gender] = useWatch({ control, name: ['kind', 'round', 'gender'] });
  const multis = view.events.filter((event) => event.kind === 'multi');
  const [lastGuess, setLastGuess] = useState(() => guessFromName(''));

  // Only what the new letters change is filled in, so a choice that the timer has made stands.
  function followName(name: string): void {
    const guess = guessFromName(name);
    for (const field of Object.keys(guess) as (keyof typeof guess)[]) {
      const value = guess[field];
      if (value !== undefined && value !== lastGuess[field]) form.setValue(field, value);
    }
    setLastGuess(guess);
  }

  return (
    <>
      <Card>
        <TextInput
          control={control}
          name="name"
          autoFocus={isNew}
          label={t('setup.event.name')}
          placeholder={t('setup.event.nameExample')}
          autoCapitalize="words"
          onChangeText={isNew && kind !== 'multi_part' ? followName : undefined}
        />
        <ChoiceInput control={control} name="gender" label={t('setup.gender')} options={genderOptions(t)} />
        <ChoiceInput
          chips
          control={control}
          name="kind"
          label={t('setup.event.kind')}
          hint={kind === 'multi' && isNew ? t('setup.event.multiHint') : undefined}
          options={optionsOf(
            EVENT_KINDS.filter((option) => option !== 'multi_part' || multis.length),
            (option) => t(`setup.event.kinds.${option}`),
          )}
        />
        {kind === 'multi_part' && (
          <ChoiceInput
            chips
            control={control}
            name="parentMultiId"
            label={t('setup.event.partOf')}
            options={multis.map((multi) => ({ value: multi.id, label: eventTitle(multi, t) }))}
          />
        )}
        {kind === 'xc' && (
          <NumberInput
            control={control}
            name="distanceMiles"
            inputMode="decimal"
            label={t('setup.event.miles')}
            hint={t('setup.event.milesHint')}
          />
        )}
        <ChoiceInput
          control={control}
          name="round"
          label={t('setup.event.round')}
          options={optionsOf(ROUNDS, (option) => t(`common.round.${option}`))}
        />
      </Card>
      <Card>
        <StartFields control={control} sessions={view.sessions} timeLabel={t('setup.event.time')} />
        {kind === 'track' && <SwitchInput control={control} name="relay" label={t('setup.event.relay')} />}
        {kind !== 'multi_part' && round === 'final' && gender !== 'mixed' && (
          <SwitchInput control={control} name="scoring" label={t('setup.event.scoring')} />
        )}
      </Card>
    </>
  );
}
