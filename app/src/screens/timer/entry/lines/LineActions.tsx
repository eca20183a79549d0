import { disciplineOf, markOf, measureOf, type MeetEvent } from '@tfr/rules';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Chip, Notice } from '../../../../components';
import { spacing } from '../../../../theme';
import { useDesk, useDraft } from '../desk/context';
import { changeLine, saveTypedMark, setTied, toggleStatus } from '../desk/edits';
import type { Line } from '../desk/entrySheet';
import { markSlot } from '../desk/slots';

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
  const isTyping = !!useDraft(markSlot(key));
  const [needsMark, setNeedsMark] = useState(false);
  // On a phone a tap leaves the focus in the field, so its text is saved here.
  const afterMark = (act: () => unknown) => (): void => {
    saveTypedMark(desk, key);
    act();
  };
  const toggle = (label: string): void => {
    const isDone = toggleStatus(desk, key, label);
    setNeedsMark(!isDone);
    if (!isDone) cursor.focus(key);
  };
  return (
    <View>
      {needsMark && result?.status !== 'ok' && <Notice message={t('entry.line.typeMark')} />}
      <View style={styles.chips}>
        {statusLabels(event).map((label) => (
          <Chip
            key={label}
            label={label}
            selected={result?.status === markOf(label, measureOf(event)).status}
            onPress={afterMark(() => toggle(label))}
            style={styles.chip}
          />
        ))}
        <Chip
          label={t('entry.line.tie')}
          selected={!!row.tied}
          disabled={!result?.place && !isTyping}
          onPress={afterMark(() => setTied(desk, key, !row.tied))}
          style={styles.chip}
        />
        <Chip
          label={t('entry.line.exhibitionShort')}
          aria-label={t('entry.line.exhibition')}
          selected={!!row.exhibition}
          onPress={afterMark(() =>
            changeLine(desk, key, { exhibition: !row.exhibition }, t('entry.line.exhibition')),
          )}
          style={styles.chip}
        />
      </View>
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="options-outline"
          label={t(hasUnsavedDetails ? 'entry.line.unsavedDetails' : 'entry.line.details')}
          onPress={afterMark(() => cursor.showDetails(key))}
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
