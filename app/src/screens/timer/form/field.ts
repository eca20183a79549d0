import { createContext } from 'react';
import {
  useController,
  type Control,
  type FieldError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';

/** The props of every input that a form controls. */
export interface FieldProps<Typed extends FieldValues, Parsed> {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPath<Typed>;
  label: string;
  hint?: string;
}

interface Field<Value> {
  value: Value;
  onChange: (value: Value) => void;
  /** Lets the form move the focus to its first error. */
  attach: (input: unknown) => void;
  error?: string;
}

export function useField<Value, Typed extends FieldValues, Parsed>(
  { control, name }: Pick<FieldProps<Typed, Parsed>, 'control' | 'name'>,
  afterChange?: (value: Value) => void,
): Field<Value> {
  const { field, fieldState } = useController({ control, name });
  // A list typed into one box has an error for each item.
  const error: FieldError | undefined = [fieldState.error].flat().find(Boolean);
  return {
    value: field.value,
    onChange: (value) => {
      field.onChange(value);
      afterChange?.(value);
    },
    attach: field.ref,
    error: error?.message,
  };
}

/** What Enter does in a form's text boxes. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);
