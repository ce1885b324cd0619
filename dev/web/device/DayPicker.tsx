import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import DaySheet from '../../../src/components/form/DaySheet';
import type { DayPickerProps } from '../../../src/services/device';

const asInput = (day: Date): string => format(day, 'yyyy-MM-dd');

export default function DayPicker(props: DayPickerProps): ReactElement {
  return (
    <DaySheet {...props}>
      {(day, setDay) => (
        <input
          type="date"
          aria-label={props.label}
          defaultValue={asInput(day)}
          min={props.earliest && asInput(props.earliest)}
          max="2099-12-31"
          onChange={({ target }) => target.value && setDay(parseISO(target.value))}
        />
      )}
    </DaySheet>
  );
}
