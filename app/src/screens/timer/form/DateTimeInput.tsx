import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { ClockPicker } from './ClockPicker';
import { useField, type FieldProps } from './field';
import { FieldFrame } from './FieldFrame';

interface DateTimeInputProps<Typed extends FieldValues, Parsed> extends FieldProps<Typed, Parsed> {
  mode: 'date' | 'time';
  onChange?: (value: string) => void;
}

export function DateTimeInput<Typed extends FieldValues, Parsed>(
  props: DateTimeInputProps<Typed, Parsed>,
): ReactElement {
  const { label, hint, mode } = props;
  const { value, onChange, error } = useField(props, props.onChange);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <ClockPicker mode={mode} label={label} value={value} onChange={onChange} />
    </FieldFrame>
  );
}
