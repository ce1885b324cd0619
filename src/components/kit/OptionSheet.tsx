import type { ReactElement } from 'react';
import Icon from './Icon';
import MenuRow from './MenuRow';
import Sheet from './Sheet';

interface Props<Value> {
  title: string;
  values: readonly Value[];
  labelOf: (value: Value) => string;
  chosen: Value;
  onChoose: (value: Value) => void;
  onClose: () => void;
}

export default function OptionSheet<Value extends string | null>({
  title,
  values,
  labelOf,
  chosen,
  onChoose,
  onClose,
}: Props<Value>): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {values.map(value => (
        <MenuRow
          key={String(value)}
          role="radio"
          aria-checked={value === chosen}
          label={labelOf(value)}
          end={<Icon name={value === chosen ? 'radio-button-on' : 'radio-button-off'} />}
          onPress={() => {
            onClose();
            onChoose(value);
          }}
        />
      ))}
    </Sheet>
  );
}
