import { findById, type School } from '@tfr/rules';
import { findSchools } from '@tfr/rules/search';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, EmptyState, Icon, List, ListRow, SchoolMark, Sheet, TextField } from '../../components';
import { t } from '../../i18n';
import { spacing } from '../../theme';

const SEARCHABLE_FROM = 10;

interface SchoolFilterProps {
  schools: School[];
  /** Those of them that are offered, if not all. It is asked only once the chip is tapped. */
  choices?: () => School[];
  /** Undefined for every school. */
  value: string | undefined;
  onChange: (schoolId: string | undefined) => void;
}

/** A chip that narrows a list to one school. */
export function SchoolFilter({ schools, choices, value, onChange }: SchoolFilterProps): ReactElement {
  const [offered, setOffered] = useState<School[]>();
  const name = findById(schools, value)?.name ?? t('schoolFilter.all');
  const choose = (schoolId: string | undefined): void => {
    setOffered(undefined);
    onChange(schoolId);
  };
  return (
    <>
      <Chip
        role="button"
        aria-checked={undefined}
        aria-label={t('schoolFilter.label', { name })}
        icon="school-outline"
        label={name}
        selected={value !== undefined}
        onPress={() => setOffered(choices?.() ?? schools)}
      />
      {offered && (
        <Sheet visible scroll={false} title={t('schoolFilter.title')} onClose={() => setOffered(undefined)}>
          <SchoolChoices schools={offered} value={value} onChange={choose} />
        </Sheet>
      )}
    </>
  );
}

function SchoolChoices({ schools, value, onChange }: SchoolFilterProps): ReactElement {
  const [query, setQuery] = useState('');
  const matches = findSchools(query, schools);
  const row = (school?: School): ReactElement => (
    <ListRow
      title={school?.name ?? t('schoolFilter.all')}
      leading={school && <SchoolMark colour={school.colour} />}
      trailing={school?.id === value && <Icon name="checkmark" tone="accentText" />}
      onPress={() => onChange(school?.id)}
    />
  );
  return (
    <>
      {schools.length >= SEARCHABLE_FROM && (
        <View style={styles.search}>
          <TextField
            label={t('schoolFilter.find')}
            value={query}
            onChangeText={setQuery}
            autoCorrect={false}
          />
        </View>
      )}
      <List
        data={matches}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => row(item)}
        header={row()}
        empty={<EmptyState icon="search-outline" title={t('schoolFilter.none')} />}
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: spacing.md } });
