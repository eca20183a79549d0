import { XC_TIE_BREAKS } from '@tfr/rules';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceInput } from '../../form';
import type { FieldProps } from '../../form/field';
import { optionsOf } from '../options';

export function TieBreakInput<Typed extends FieldValues, Parsed>(
  field: Pick<FieldProps<Typed, Parsed>, 'control' | 'name'>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <ChoiceInput
      {...field}
      label={t('setup.scoring.tieBreak')}
      hint={t('setup.scoring.tieBreakHint')}
      options={optionsOf(XC_TIE_BREAKS, (rule) => t(`setup.scoring.tieBreaks.${rule}`))}
    />
  );
}
