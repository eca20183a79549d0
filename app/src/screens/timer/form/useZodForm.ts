import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

/** Plain words for the rules to which the contract gives no message of its own. */
function plainMessage(issue: z.core.$ZodRawIssue, t: TFunction): string {
  if (issue.code === 'too_small') return t('form.errors.atLeast', { limit: Number(issue.minimum) });
  if (issue.code === 'too_big') return t('form.errors.atMost', { limit: Number(issue.maximum) });
  if (issue.code !== 'invalid_type') return t('form.errors.required');
  return t(issue.expected === 'int' ? 'form.errors.wholeNumber' : 'form.errors.number');
}

export function useZodForm<Typed extends FieldValues, Parsed>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: NoInfer<Typed>,
): UseFormReturn<Typed, unknown, Parsed> {
  const { t } = useTranslation();
  return useForm({
    resolver: zodResolver(schema, { error: (issue) => plainMessage(issue, t) }),
    defaultValues: defaultValues as DefaultValues<Typed>,
  });
}

/** An edit sends only these, so that it cannot undo another device's edit of a different field. */
export const changedFields = <Fields extends object>(before: object, after: Fields): Partial<Fields> =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field as keyof object]),
    ),
  ) as Partial<Fields>;
