import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { toggled } from '../../../domain/lists';
import { useFormField, type FormFieldProps } from '../../hooks/useFormField';
import Choices, { type ChoicesProps } from '../kit/Choices';
import Field from './Field';

type Props<Value> = Omit<ChoicesProps<Value>, 'chosen' | 'onChoose'> & { hint?: string };

export default function FormChoices<
  Values extends FieldValues,
  Output,
  Value extends string | number,
>({
  control,
  name,
  hint,
  ...choices
}: FormFieldProps<Values, Output> & Props<Value>): ReactElement {
  const { field, error, choose } = useFormField({ control, name });
  const chosen: Value | Value[] | null = field.value;
  return (
    <Field label={choices.label} hint={hint} error={error}>
      <Choices
        {...choices}
        chosen={chosen}
        onChoose={value => choose(Array.isArray(chosen) ? toggled(chosen, value) : value)}
      />
    </Field>
  );
}
