import { addDays, daysBetween, LEVELS } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components';
import { ChoiceInput, DateTimeInput, FieldRow, TextInput } from '../../form';
import { optionsOf } from '../options';
import { TieBreakInput } from '../scoring/TieBreakInput';
import type { ParsedMeet, TypedMeet } from './meetForm';
import { VenueFields } from './VenueFields';

export function MeetFields({ form }: { form: UseFormReturn<TypedMeet, unknown, ParsedMeet> }): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const [level, startDate, endDate] = useWatch({ control, name: ['level', 'startDate', 'endDate'] });

  function keepLength(newStart: string): void {
    // A browser's date box is blank while a date is half typed.
    if (Number.isNaN(Date.parse(newStart))) return;
    form.setValue('endDate', addDays(newStart, Math.max(0, daysBetween(startDate, endDate) || 0)));
  }

  return (
    <>
      <Card>
        <TextInput control={control} name="name" label={t('setup.meet.name')} autoCapitalize="words" />
        <ChoiceInput
          control={control}
          name="level"
          label={t('setup.meet.level')}
          options={optionsOf(LEVELS, (option) => t(`common.level.${option}`))}
        />
        {level === 'college' && <TieBreakInput control={control} name="xcTieBreak" />}
        <FieldRow>
          <DateTimeInput
            control={control}
            name="startDate"
            mode="date"
            label={t('setup.meet.firstDay')}
            onChange={keepLength}
          />
          <DateTimeInput control={control} name="endDate" mode="date" label={t('setup.meet.lastDay')} />
        </FieldRow>
      </Card>
      <VenueFields form={form} />
    </>
  );
}
