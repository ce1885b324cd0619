import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Signpost from '../kit/Signpost';

export default function EmptyQueue(): ReactElement {
  const { t } = useTranslation();
  return (
    <Signpost
      icon="checkmark-done"
      tone="good"
      title={t('review.empty')}
      text={t('review.emptyText')}
    />
  );
}
