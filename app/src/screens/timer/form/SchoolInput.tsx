import { findById, type School } from '@tfr/rules';
import { findSchools } from '@tfr/rules/search';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Icon, List, ListRow, NoMatches, SchoolMark, SearchBox, Sheet } from '../../../components';
import { useField, type FieldProps } from './field';
import { FieldFrame } from './FieldFrame';
import { PickerBox } from './PickerBox';

interface SchoolInputProps<Typed extends FieldValues, Parsed> extends FieldProps<Typed, Parsed> {
  schools: School[];
}

const WORTH_SEARCHING = 8;

export function SchoolInput<Typed extends FieldValues, Parsed>(
  props: SchoolInputProps<Typed, Parsed>,
): ReactElement {
  const { label, hint, schools } = props;
  const { t } = useTranslation();
  const { value, onChange, error } = useField<string, Typed, Parsed>(props);
  const [open, setOpen] = useState(false);
  const [query, setQuery] = useState('');
  const text = findById(schools, value)?.name ?? t('form.choose');

  const close = (): void => {
    setOpen(false);
    setQuery('');
  };
  return (
    <FieldFrame label={label} hint={hint} error={error && t('form.errors.required')}>
      <PickerBox label={label} text={text} icon="chevron-down" onPress={() => setOpen(true)} />
      <Sheet visible={open} title={label} scroll={false} onClose={close}>
        <List
          data={open ? findSchools(query, schools) : []}
          keyExtractor={(school) => school.id}
          header={
            schools.length > WORTH_SEARCHING && (
              <SearchBox label={t('form.search')} value={query} onChangeText={setQuery} />
            )
          }
          empty={<NoMatches />}
          renderItem={({ item }) => (
            <ListRow
              title={item.name}
              leading={<SchoolMark colour={item.colour} />}
              highlighted={item.id === value}
              trailing={item.id === value && <Icon name="checkmark" tone="accentText" />}
              onPress={() => {
                onChange(item.id);
                close();
              }}
            />
          )}
        />
      </Sheet>
    </FieldFrame>
  );
}
