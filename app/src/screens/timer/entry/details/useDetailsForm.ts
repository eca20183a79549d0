import { competitorKey, competitorName } from '@tfr/rules';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { changedFields } from '../../form';
import { useDesk } from '../desk/context';
import { changeLine } from '../desk/edits';
import type { Line } from '../desk/entrySheet';
import { detailsSlot } from '../desk/slots';
import { readDetails, textsOf, type DetailTexts } from './detailFields';

interface DetailsForm {
  form: UseFormReturn<DetailTexts>;
  save: () => void;
}

/** What is typed stays on the device when the sheet or the app closes, until it is saved or discarded. */
export function useDetailsForm({ key, row }: Line, miles: number[], onSaved: () => void): DetailsForm {
  const { t } = useTranslation();
  const { desk } = useDesk();
  const slot = detailsSlot(key);
  const [opened] = useState(() => textsOf(row, miles));
  const form = useForm<DetailTexts>({ defaultValues: { ...opened, ...desk.draft(slot)?.fields } });
  const { subscribe, setError, clearErrors } = form;

  useEffect(() => {
    const keep = ({ values }: { values: DetailTexts }): void => {
      const edited = changedFields(opened, values) as DetailTexts;
      if (Object.keys(edited).length) desk.keepTyping(slot, key, edited);
      else desk.drop(slot);
    };
    return subscribe({ formState: { values: true }, callback: keep });
  }, [desk, key, opened, slot, subscribe]);

  function save(): void {
    clearErrors();
    const draft = desk.draft(slot);
    const { fields, errors } = readDetails(desk, draft?.fields ?? {}, row, miles, t);
    for (const [field, message] of Object.entries(errors)) setError(field, { message });
    if (Object.keys(errors).length) return;

    const moved = { ...row, ...fields };
    const isTaken = competitorKey(moved) !== key && desk.sheet.lineByKey.get(competitorKey(moved))?.result;
    const message = isTaken
      ? t('entry.details.taken', { name: competitorName(moved, desk.sheet.roster) })
      : changeLine(desk, key, fields, t('entry.steps.changed'), draft?.began);
    if (message) return setError('root', { message });
    desk.drop(slot);
    onSaved();
  }

  return { form, save };
}
