import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayPickerProps } from '../../services/device';
import ActionButton from '../kit/ActionButton';
import Sheet from '../kit/Sheet';

interface Props extends DayPickerProps {
  children: (day: Date, setDay: (day: Date) => void) => ReactNode;
}

/** Holds a calendar that has no dialog of its own. */
export default function DaySheet({
  label,
  value,
  onChoose,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [day, setDay] = useState(value);
  const finish = (): void => {
    onClose();
    onChoose(day);
  };
  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={<ActionButton fill label={t('common.done')} onPress={finish} />}>
      {children(day, setDay)}
    </Sheet>
  );
}
