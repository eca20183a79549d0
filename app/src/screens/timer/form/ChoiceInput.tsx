import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ChipRow, Segmented, SwitchRow, type Option } from '../../../components';
import { useField, type FieldProps } from './field';
import { FieldFrame } from './FieldFrame';

interface ChoiceInputProps<Value, Typed extends FieldValues, Parsed> extends FieldProps<Typed, Parsed> {
  options: readonly Option<Value>[];
  /** Chips that wrap, for many options or long ones. */
  chips?: boolean;
  onChange?: (value: Value) => void;
}

export function ChoiceInput<Value, Typed extends FieldValues, Parsed>(
  props: ChoiceInputProps<Value, Typed, Parsed>,
): ReactElement {
  const { label, hint, options, chips } = props;
  const { value, onChange, error } = useField(props, props.onChange);
  const choice = { label, options, value, onChange };
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      {chips ? <ChipRow wrap {...choice} /> : <Segmented {...choice} />}
    </FieldFrame>
  );
}

export function SwitchInput<Typed extends FieldValues, Parsed>(
  props: FieldProps<Typed, Parsed>,
): ReactElement {
  const { value, onChange } = useField<boolean, Typed, Parsed>(props);
  return <SwitchRow label={props.label} hint={props.hint} value={value} onChange={onChange} />;
}
