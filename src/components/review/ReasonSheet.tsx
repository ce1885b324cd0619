import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_REASON_LENGTH } from '../../../domain/listing/review';
import TextField from '../form/TextField';
import ConfirmSheet from '../kit/ConfirmSheet';

interface Props {
  title: string;
  text: string;
  onConfirm: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Confirms a staff action that needs a written reason. */
export default function ReasonSheet({ onConfirm, ...sheet }: Props): ReactElement {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  return (
    <ConfirmSheet
      {...sheet}
      needsNetwork
      disabled={!reason.trim()}
      onConfirm={() => onConfirm(reason.trim())}>
      <TextField
        label={t('flags.reason')}
        maxLength={MAX_REASON_LENGTH}
        value={reason}
        onChangeText={setReason}
      />
    </ConfirmSheet>
  );
}
