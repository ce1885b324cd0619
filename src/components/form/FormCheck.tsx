import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFormField, type FormFieldProps } from '../../hooks/useFormField';
import CheckRow from '../kit/CheckRow';
import Field from './Field';

export default function FormCheck<Values extends FieldValues, Output>({
  label,
  ...binding
}: FormFieldProps<Values, Output> & { label: string }): ReactElement {
  const { field, error, choose } = useFormField(binding);
  return (
    <Field error={error}>
      <CheckRow label={label} checked={field.value} onChange={choose} />
    </Field>
  );
}
