import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_TURN_LENGTH } from '../../../domain/advisor/turn';
import TextField from '../form/TextField';
import ActionButton from '../kit/ActionButton';
import Sheet from '../kit/Sheet';

interface Props {
  initialText: string;
  onSubmit: (text: string) => void;
  onClose: () => void;
}

export default function CorrectionSheet({ initialText, onSubmit, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(initialText);
  const submitText = (): void => {
    onClose();
    onSubmit(text.trim());
  };

  return (
    <Sheet
      title={t('advisor.correct')}
      onClose={onClose}
      footer={
        <ActionButton
          fill
          needsNetwork
          label={t('advisor.askAgain')}
          disabled={!text.trim()}
          onPress={submitText}
        />
      }>
      <TextField
        autoFocus
        multiline
        label={t('advisor.request')}
        maxLength={MAX_TURN_LENGTH}
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}
