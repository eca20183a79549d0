import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { EmptyState } from './States';
import { TextField, type TextFieldProps } from './TextField';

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
