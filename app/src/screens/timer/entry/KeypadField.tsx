import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { TextField, type TextFieldProps } from '../../../components';
import { fontOf } from '../../../theme';

const IS_WEB = Platform.OS === 'web';

/** For a run of entries: Enter keeps the keyboard up. Naming a return key makes iOS add one above its number pad. */
export const KEEPS_KEYBOARD = {
  autoComplete: 'off',
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  // The web knows only the older name.
  blurOnSubmit: false,
} as const satisfies Partial<TextFieldProps>;

/** A figure typed on the number pad. Typing replaces what the field held. */
export function KeypadField({ style, onFocus, ...field }: TextFieldProps): ReactElement {
  return (
    <TextField
      {...KEEPS_KEYBOARD}
      inputMode="decimal"
      maxLength={20}
      // The web's version selects a moment later, and would swallow a fast first key.
      selectTextOnFocus={!IS_WEB}
      onFocus={(event) => {
        if (IS_WEB) (event.target as unknown as HTMLInputElement).select();
        onFocus?.(event);
      }}
      style={[!!field.value && styles.figure, style]}
      {...field}
    />
  );
}

const styles = StyleSheet.create({ figure: { ...fontOf(700), fontVariant: ['tabular-nums'] } });
