import type { ReactElement } from 'react';
import Choice from './Choice';
import { SCREEN_SIZES, type Desk } from './phones';

interface Props {
  desk: Desk;
  onChange: (desk: Desk) => void;
}

export default function PhonesSection({ desk, onChange }: Props): ReactElement {
  const hasSecond = desk.phones.length > 1;
  const toggled = hasSecond ? { phones: [1], chosen: 1 } : { phones: [1, 2], chosen: 2 };

  return (
    <section className="row" aria-label="Phones">
      <Choice
        label="Screen size"
        options={SCREEN_SIZES}
        chosen={desk.size}
        nameOf={({ width, height }) => `${width}×${height}`}
        onChoose={size => onChange({ ...desk, size })}
      />
      <button className="action" onClick={() => onChange({ ...desk, ...toggled })}>
        {hasSecond ? 'Close the second phone' : 'Open a second phone'}
      </button>
    </section>
  );
}
