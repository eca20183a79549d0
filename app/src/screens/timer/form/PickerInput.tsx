import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Icon, List, ListRow, Sheet, type Option } from '../../../components';
import { useField, type FieldProps } from './field';
import { FieldFrame } from './FieldFrame';
import { PickerBox } from './PickerBox';
import { NoMatches, SearchBox, useMatches } from './search';

interface PickerInputProps<Typed extends FieldValues, Parsed> extends FieldProps<Typed, Parsed> {
  options: readonly Option<string>[];
}

const WORTH_SEARCHING = 8;
const labelOf = (option: Option<string>): string => option.label;

/** One of a list that may be long, such as a meet's schools. */
export function PickerInput<Typed extends FieldValues, Parsed>(
  props: PickerInputProps<Typed, Parsed>,
): ReactElement {
  const { label, hint, options } = props;
  const { t } = useTranslation();
  const { value, onChange, error } = useField<string, Typed, Parsed>(props);
  const [open, setOpen] = useState(false);
  const [query, setQuery] = useState('');
  const matches = useMatches(options, query, labelOf);
  const text = options.find((option) => option.value === value)?.label ?? t('form.choose');

  const close = (): void => {
    setOpen(false);
    setQuery('');
  };
  return (
    <FieldFrame label={label} hint={hint} error={error && t('form.errors.required')}>
      <PickerBox label={label} text={text} icon="chevron-down" onPress={() => setOpen(true)} />
      <Sheet visible={open} title={label} scroll={false} onClose={close}>
        <List
          data={matches}
          keyExtractor={(option) => option.value}
          header={
            options.length > WORTH_SEARCHING && (
              <SearchBox label={t('form.search')} value={query} onChangeText={setQuery} />
            )
          }
          empty={<NoMatches />}
          renderItem={({ item }) => (
            <ListRow
              title={item.label}
              highlighted={item.value === value}
              trailing={item.value === value && <Icon name="checkmark" tone="accentText" />}
              onPress={() => {
                onChange(item.value);
                close();
              }}
            />
          )}
        />
      </Sheet>
    </FieldFrame>
  );
}
