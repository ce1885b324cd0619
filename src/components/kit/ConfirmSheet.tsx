import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton, { type ActionButtonProps } from './ActionButton';
import RefusalNotice from './RefusalNotice';
import Sheet from './Sheet';
import Words from './Words';

interface Props extends Pick<ActionButtonProps, 'look' | 'disabled' | 'needsNetwork'> {
  /** Names the action, on the sheet and on its button. */
  title: string;
  text: string;
  /** The sheet closes when this resolves, and shows why if it rejects. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

export default function ConfirmSheet({
  title,
  text,
  onConfirm,
  onClose,
  children,
  ...button
}: Props): ReactElement {
  const { t } = useTranslation();
  const [{ busy, error }, setAttempt] = useState<{ busy?: boolean; error?: unknown }>({});
  const confirm = (): void => {
    setAttempt({ busy: true });
    onConfirm().then(onClose, failure => setAttempt({ error: failure }));
  };
  const buttons = (
    <>
      <ActionButton fill look="quiet" label={t('common.cancel')} onPress={onClose} />
      <ActionButton fill look="danger" label={title} busy={busy} onPress={confirm} {...button} />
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
