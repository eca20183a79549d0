import { plainWords } from '@tfr/rules';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, TextField, type TextFieldProps } from '../../../components';

/** The items in whose text each word of the query starts a word. Give it a `textOf` that keeps its identity. */
export function useMatches<Item>(
  items: readonly Item[],
  query: string,
  textOf: (item: Item) => string,
): readonly Item[] {
  const texts = useMemo(() => items.map((item) => ` ${plainWords(textOf(item)).join(' ')}`), [items, textOf]);
  return useMemo(() => {
    const starts = plainWords(query).map((word) => ` ${word}`);
    return items.filter((_, index) => starts.every((start) => texts[index]?.includes(start)));
  }, [items, texts, query]);
}

export function SearchBox(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const clear = (
    <IconButton
      icon="close"
      tone="muted"
      label={t('form.clearSearch')}
      onPress={() => props.onChangeText?.('')}
    />
  );
  return (
    <TextField
      hideLabel
      placeholder={props.label}
      autoCorrect={false}
      autoCapitalize="none"
      trailing={!!props.value && clear}
      {...props}
    />
  );
}

export function NoMatches(): ReactElement {
  const { t } = useTranslation();
  return <EmptyState icon="search-outline" title={t('form.noMatches')} message={t('form.noMatchesHint')} />;
}
