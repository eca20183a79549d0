import { disciplineOf, markOf, measureOf, type MeetEvent } from '@tfr/rules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Chip } from '../../../../components';
import { spacing } from '../../../../theme';
import { useDesk } from '../desk/context';
import { changeLine, setTied, toggleStatus } from '../desk/edits';
import type { Line } from '../desk/entrySheet';

interface LineActionsProps {
  line: Line;
  event: MeetEvent;
  hasUnsavedDetails: boolean;
  onNext: () => void;
}

function statusLabels(event: MeetEvent): string[] {
  if (measureOf(event) !== 'distance') return ['DNS', 'DNF', 'DQ'];
  return ['DNS', disciplineOf(event).family === 'vertical_jump' ? 'NH' : 'NM', 'DQ'];
}

/** Under the current line, where a phone's keyboard leaves them in reach. */
export function LineActions({ line, event, hasUnsavedDetails, onNext }: LineActionsProps): ReactElement {
  const { t } = useTranslation();
  const { desk, cursor } = useDesk();
  const { key, row, result } = line;
  return (
    <View>
      <View style={styles.chips}>
        {statusLabels(event).map((label) => (
          <Chip
            key={label}
            label={label}
            selected={result?.status === markOf(label, measureOf(event)).status}
            onPress={() => toggleStatus(desk, key, label)}
            style={styles.chip}
          />
        ))}
        <Chip
          label={t('entry.line.tie')}
          selected={!!row.tied}
          disabled={!result?.place}
          onPress={() => setTied(desk, key, !row.tied)}
          style={styles.chip}
        />
        <Chip
          label={t('entry.line.exhibitionShort')}
          aria-label={t('entry.line.exhibition')}
          selected={!!row.exhibition}
          onPress={() => changeLine(desk, key, { exhibition: !row.exhibition }, t('entry.line.exhibition'))}
          style={styles.chip}
        />
      </View>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="options-outline"
          label={t(hasUnsavedDetails ? 'entry.line.unsavedDetails' : 'entry.line.details')}
          onPress={() => cursor.showDetails(key)}
          style={styles.button}
        />
        <Button
          icon="arrow-down"
          label={t('entry.line.next')}
          onPress={() => onNext()}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
  chip: { flexGrow: 1 },
  buttons: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.xs },
  button: { flex: 1 },
});
