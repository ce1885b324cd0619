import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { wordRefusal } from '../../i18n/wordRefusal';
import Notice from './Notice';

interface Props {
  /** Whatever an action failed with. Nothing shows while it has not failed. */
  error: unknown;
}

export default function RefusalNotice({ error }: Props): ReactElement | null {
  const { t } = useTranslation();
  return error ? <Notice tone="bad" text={wordRefusal(t, error)} /> : null;
}
