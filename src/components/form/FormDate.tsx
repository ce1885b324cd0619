import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useServices } from '../../contexts/ServicesContext';
import { useFormField, type FormFieldProps } from '../../hooks/useFormField';
import { useLanguage } from '../../hooks/useLanguage';
import { wordDate } from '../../i18n/dates';
import SelectTile from './SelectTile';

interface Props {
  label: string;
  earliest?: Date;
}

/** A date field whose value is YYYY-MM-DD. */
export default function FormDate<Values extends FieldValues, Output>({
  label,
  earliest,
  ...binding
}: FormFieldProps<Values, Output> & Props): ReactElement {
  const lang = useLanguage();
  const { DayPicker } = useServices().device;
  const { field, error, choose } = useFormField(binding);
  const [isOpen, setIsOpen] = useState(false);
  const date = field.value ? parseISO(field.value) : null;

  return (
    <>
      <SelectTile
        label={label}
        error={error}
        value={date && wordDate(date.getTime(), lang)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DayPicker
          label={label}
          value={date ?? new Date()}
          earliest={earliest}
          onChoose={day => choose(format(day, 'yyyy-MM-dd'))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
