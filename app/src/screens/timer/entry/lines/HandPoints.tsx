import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../../components';
import { spacing } from '../../../../theme';
import { useCursorStop, useDesk, useDraft } from '../desk/context';
import { changeLine } from '../desk/edits';
import type { Line } from '../desk/entrySheet';
import { pointsSlot } from '../desk/slots';
import { KeypadField } from '../KeypadField';
import { readWholeNumber } from '../wholeNumber';

interface HandPointsProps {
  line: Line;
  name: string;
  onDone: () => void;
}

/** For a multi's part that the standard table does not cover. */
export function HandPoints({ line: { key, row }, name, onDone }: HandPointsProps): ReactElement {
  const { t } = useTranslation();
  const { desk } = useDesk();
  const slot = pointsSlot(key);
  const input = useCursorStop(slot);
  const text = useDraft(slot)?.text ?? `${row.multiPoints ?? ''}`;

  function commit(): boolean {
    const draft = desk.draft(slot);
    if (!draft) return true;
    const multiPoints = readWholeNumber(draft.fields.text ?? '', 0);
    if (multiPoints === null) return false;
    changeLine(desk, key, { multiPoints }, t('entry.details.points'), draft.began);
    desk.drop(slot);
    return true;
  }

  return (
    <View style={styles.line}>
      <Text tone="secondary">{t('entry.details.points')}</Text>
      <KeypadField
        ref={input}
        hideLabel
        label={t('entry.line.pointsFor', { name })}
        placeholder={t('entry.line.points')}
        inputMode="numeric"
        value={text}
        error={readWholeNumber(text, 0) === null ? t('entry.details.wholeNumber') : undefined}
        onChangeText={(typed) => desk.keepTyping(slot, key, { text: typed })}
        onBlur={commit}
        onSubmitEditing={() => commit() && onDone()}
        containerStyle={styles.field}
        style={styles.digits}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.md },
  field: { width: '36%', maxWidth: 180 },
  digits: { textAlign: 'right' },
});
