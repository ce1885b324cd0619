import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFormField, type FormFieldProps } from '../../hooks/useFormField';
import TextField, { type TextFieldProps } from './TextField';

export default function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...input
}: FormFieldProps<Values, Output> & TextFieldProps): ReactElement {
  const { field, error } = useFormField({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={error}
      {...input}
    />
  );
}
