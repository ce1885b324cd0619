import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Millis } from '../../../domain/time';
import { useLanguage } from '../../hooks/useLanguage';
import { wordAgo } from '../../i18n/dates';
import Words from '../kit/Words';

export default function SubmittedAgo({ at }: { at: Millis }): ReactElement {
  const { t } = useTranslation();
  return (
    <Words type="caption" color="muted">
      {t('review.submitted', { when: wordAgo(at, useLanguage()) })}
    </Words>
  );
}
