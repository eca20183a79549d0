import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { IconButton, TextField, type TextFieldProps } from '../../../../components';
import { useCursorStop, useDesk } from '../desk/context';
import { FINDER } from '../desk/cursor';
import { KEEPS_KEYBOARD } from '../KeypadField';

/** Opens on the number pad where athletes have bibs, with a button for letters. */
export function BibOrNameField(field: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { desk, cursor } = useDesk();
  const input = useCursorStop(FINDER);
  const [digits, setDigits] = useState(() => desk.sheet.roster.athletes.some(({ bib }) => bib));
  const switchKeys = (): void => {
    setDigits(!digits);
    // A browser changes the keyboard only as a field takes the focus.
    if (Platform.OS === 'web') input.current?.blur();
    requestAnimationFrame(() => cursor.focus(FINDER));
  };
  return (
    <TextField
      {...KEEPS_KEYBOARD}
      ref={input}
      inputMode={digits ? 'numeric' : 'text'}
      trailing={
        <IconButton
          tabIndex={-1}
          tone="secondary"
          icon={digits ? 'text-outline' : 'keypad-outline'}
          label={t(digits ? 'entry.finder.keyboard' : 'entry.finder.keypad')}
          onPress={switchKeys}
        />
      }
      {...field}
    />
  );
}
