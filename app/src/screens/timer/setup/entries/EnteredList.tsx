import { competitorName, findById, schoolIdOf, type Roster } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, IconButton, List, RowSurface, Text, TextField } from '../../../../components';
import { spacing, TOUCH_TARGET } from '../../../../theme';
import type { DraftEntry, EntryProblem } from './startList';

interface EnteredListProps {
  drafts: DraftEntry[];
  problems: Map<string, EntryProblem>;
  roster: Roster;
  onChange: (drafts: DraftEntry[]) => void;
  onAdd: () => void;
}

const COLUMNS = ['heat', 'lane'] as const;

export function EnteredList({ drafts, problems, roster, onChange, onAdd }: EnteredListProps): ReactElement {
  const { t } = useTranslation();
  const headings = (
    <View aria-hidden style={styles.headings}>
      {COLUMNS.map((column) => (
        <Text
          key={column}
          variant="caption"
          weight={600}
          tone="secondary"
          maxFontSizeMultiplier={1.5}
          style={[styles.column, styles.centred]}
        >
          {t(`setup.entries.${column}`)}
        </Text>
      ))}
    </View>
  );
  return (
    <List
      data={drafts}
      keyExtractor={(draft) => draft.id}
      header={drafts.length > 0 && headings}
      empty={
        <EmptyState
          icon="people-outline"
          title={t('setup.entries.empty')}
          message={t('setup.entries.emptyHint')}
          action={{ label: t('setup.entries.choose'), onPress: onAdd }}
        />
      }
      renderItem={({ item }) => {
        const name = competitorName(item, roster);
        const problem = problems.get(item.id);
        return (
          <RowSurface style={styles.row}>
            <View style={styles.names}>
              <Text variant="label">{name}</Text>
              {!item.relay && (
                <Text variant="caption" tone="secondary">
                  {findById(roster.schools, schoolIdOf(item, roster))?.name}
                </Text>
              )}
              {problem && (
                <Text variant="caption" tone="error">
                  {t(`setup.entries.problems.${problem}`)}
                </Text>
              )}
            </View>
            {COLUMNS.map((column) => (
              <TextField
                key={column}
                hideLabel
                label={t(`setup.entries.${column}Of`, { name })}
                inputMode="numeric"
                selectTextOnFocus
                value={item[column]}
                onChangeText={(text) =>
                  onChange(drafts.map((draft) => (draft === item ? { ...item, [column]: text } : draft)))
                }
                containerStyle={styles.column}
                style={styles.centred}
              />
            ))}
            <IconButton
              icon="close"
              tone="muted"
              label={t('setup.entries.remove', { name })}
              onPress={() => onChange(drafts.filter((draft) => draft !== item))}
            />
          </RowSurface>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  headings: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingRight: TOUCH_TARGET + spacing.xs,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingRight: 0,
  },
  names: { flex: 1 },
  column: { width: 56 },
  centred: { textAlign: 'center', paddingHorizontal: 0 },
});
