import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FLAG_REASONS, type FlagInput, type FlagReason } from '../../../domain/flags';
import { MAX_REASON_LENGTH } from '../../../domain/listing/review';
import { useToast } from '../../hooks/useToast';
import { useSubmitFlagMutation } from '../../store/api/messageApi';
import TextField from '../form/TextField';
import Choices from '../kit/Choices';
import ConfirmSheet from '../kit/ConfirmSheet';

interface Props extends Pick<FlagInput, 'kind' | 'subjectId'> {
  onClose: () => void;
}

/** Reports something to the reviewers. */
export default function FlagSheet({ kind, subjectId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [reason, setReason] = useState<FlagReason>();
  const [note, setNote] = useState('');
  const [submitFlag] = useSubmitFlagMutation();

  const sendFlag = async (): Promise<void> => {
    if (!reason) return;
    await submitFlag({ kind, subjectId, reason, note: note.trim() }).unwrap();
    toast.success(t('flags.sent'));
  };

  return (
    <ConfirmSheet
      needsNetwork
      look="dark"
      title={t('flags.report')}
      text={t(`flags.explanations.${kind}`)}
      disabled={!reason}
      onConfirm={sendFlag}
      onClose={onClose}>
      <Choices<FlagReason>
        label={t('flags.reason')}
        values={FLAG_REASONS[kind]}
        labelOf={value => t(`flags.reasons.${value}`)}
        chosen={reason}
        onChoose={setReason}
      />
      <TextField
        label={t('flags.note')}
        maxLength={MAX_REASON_LENGTH}
        value={note}
        onChangeText={setNote}
      />
    </ConfirmSheet>
  );
}
