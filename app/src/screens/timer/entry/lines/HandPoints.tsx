import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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
  );
}

const styles = StyleSheet.create({
  field: { width: '36%', maxWidth: 180, alignSelf: 'flex-end' },
  digits: { textAlign: 'right' },
});
