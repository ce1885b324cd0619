import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../kit/Chip';

interface Props {
  label: string;
  onRemove: () => void;
}

export default function RemovableChip({ label, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Chip
      ground="mint"
      endIcon="close"
      label={label}
      aria-label={t('common.removeNamed', { name: label })}
      onPress={onRemove}
    />
  );
}
