import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { wordProblem } from '../i18n/wordRefusal';

export interface FormFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface FormField<Values extends FieldValues> {
  field: ControllerRenderProps<Values>;
  error: string | undefined;
  /** Sets the value of a control that has no focus to lose, so that its error clears at once. */
  choose: (value: unknown) => void;
}

export function useFormField<Values extends FieldValues, Output>(
  binding: FormFieldProps<Values, Output>,
): FormField<Values> {
  const { t } = useTranslation();
  const { field, fieldState } = useController(binding);
  return {
    field,
    error: fieldState.error && wordProblem(t, fieldState.error.message ?? ''),
    choose(value) {
      field.onChange(value);
      field.onBlur();
    },
  };
}
