import type { ReactElement } from 'react';

interface Props<Option> {
  label: string;
  options: readonly Option[];
  chosen: Option;
  nameOf: (option: Option) => string;
  onChoose: (option: Option) => void;
}

export default function Choice<Option>({
  label,
  options,
  chosen,
  nameOf,
  onChoose,
}: Props<Option>): ReactElement {
  return (
    <div className="choice" role="group" aria-label={label}>
      {options.map(option => (
        <button
          key={nameOf(option)}
          aria-pressed={option === chosen}
          onClick={() => onChoose(option)}>
          {nameOf(option)}
        </button>
      ))}
    </div>
  );
}
