import type { JSX } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'error' | 'value' | 'onChangeText'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Turns the field's error code into the message shown under it. */
  describeError: (errorCode: string) => string;
}

/** A `TextField` bound to react-hook-form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  describeError,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): JSX.Element {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message === undefined ? undefined : describeError(error.message)}
      {...fieldProps}
    />
  );
}
