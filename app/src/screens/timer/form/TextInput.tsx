import { useContext, useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { TextField, type TextFieldProps } from '../../../components';
import { SubmitContext, useField, type FieldProps } from './field';

type Props<Typed extends FieldValues, Parsed> = FieldProps<Typed, Parsed> & Omit<TextFieldProps, 'value'>;

/** Enter saves the form in a browser. A phone's return key only puts the keyboard away. */
function FormTextField(props: TextFieldProps): ReactElement {
  const submit = useContext(SubmitContext);
  const onWeb = Platform.OS === 'web' && !props.multiline && { onSubmitEditing: submit, blurOnSubmit: false };
  return <TextField autoCorrect={false} autoComplete="off" {...onWeb} {...props} />;
}

export function TextInput<Typed extends FieldValues, Parsed>(props: Props<Typed, Parsed>): ReactElement {
  const { control, name, onChangeText, ...box } = props;
  const { value, onChange, attach, error } = useField({ control, name }, onChangeText);
  return <FormTextField ref={attach} value={value ?? ''} onChangeText={onChange} error={error} {...box} />;
}

const numberIn = (text: string): number | null => (text.trim() ? Number(text.replace(',', '.')) : null);

/** Holds a number: null when blank, and NaN, which no schema takes, for anything else. */
export function NumberInput<Typed extends FieldValues, Parsed>(props: Props<Typed, Parsed>): ReactElement {
  const { control, name, ...box } = props;
  const { value, onChange, attach, error } = useField<number | null, Typed, Parsed>({ control, name });
  // "3." must stay on screen while it stands for 3.
  const [typed, setTyped] = useState('');
  return (
    <FormTextField
      ref={attach}
      inputMode="numeric"
      value={Object.is(numberIn(typed), value) ? typed : String(value ?? '')}
      onChangeText={(text) => {
        setTyped(text);
        onChange(numberIn(text));
      }}
      error={error}
      {...box}
    />
  );
}
