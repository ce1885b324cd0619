import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormField, type FormFieldProps } from '../../hooks/useFormField';
import OptionSheet from '../kit/OptionSheet';
import SelectTile from './SelectTile';

interface Props<Value> {
  label: string;
  hint?: string;
  values: readonly Value[];
  labelOf: (value: Value) => string;
  /** Offers "Not stated". */
  optional?: boolean;
}

export default function FormSelect<Values extends FieldValues, Output, Value extends string>({
  control,
  name,
  label,
  hint,
  values,
  labelOf,
  optional,
}: FormFieldProps<Values, Output> & Props<Value>): ReactElement {
  const { t } = useTranslation();
  const { field, error, choose } = useFormField({ control, name });
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectTile
        label={label}
        hint={hint}
        error={error}
        value={field.value ? labelOf(field.value) : null}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet<Value | null>
          title={label}
          values={optional ? [...values, null] : values}
          labelOf={value => (value ? labelOf(value) : t('common.notStated'))}
          chosen={field.value}
          onChoose={choose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
