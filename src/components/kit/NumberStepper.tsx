import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Column from './Column';
import RoundButton from './RoundButton';
import Row from './Row';
import Words from './Words';

interface Props {
  label: string;
  value: number;
  valueText: string;
  range: { min: number; max: number; step: number };
  onChange: (value: number) => void;
}

export default function NumberStepper({
  label,
  value,
  valueText,
  range,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Column fill>
        <Words type="caption" color="muted">
          {label}
        </Words>
        <Words type="label" aria-live="polite">
          {valueText}
        </Words>
      </Column>
      <RoundButton
        icon="remove"
        ground="tile"
        label={t('common.decrease', { label })}
        disabled={value <= range.min}
        onPress={() => onChange(value - range.step)}
      />
      <RoundButton
        icon="add"
        ground="tile"
        label={t('common.increase', { label })}
        disabled={value >= range.max}
        onPress={() => onChange(value + range.step)}
      />
    </Row>
  );
}
