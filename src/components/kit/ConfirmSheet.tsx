import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton, { type ActionButtonProps } from './ActionButton';
import RefusalNotice from './RefusalNotice';
import Sheet from './Sheet';
import Words from './Words';

interface Props {
  title: string;
  text: string;
  action: ActionButtonProps;
  error?: unknown;
  onClose: () => void;
  children?: ReactNode;
}

export default function ConfirmSheet({
  title,
  text,
  action,
  error,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const buttons = (
    <>
      <ActionButton fill look="quiet" label={t('common.cancel')} onPress={onClose} />
      <ActionButton fill {...action} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      <Words color="muted" centered>
        {text}
      </Words>
      {children}
      <RefusalNotice error={error} />
    </Sheet>
  );
}
