import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Listing } from '../../../domain/listing/listing';
import { useLanguage } from '../../hooks/useLanguage';
import { wordAgo } from '../../i18n/dates';
import Words from '../kit/Words';

export default function ConfirmedAgo({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  return (
    <Words type="caption" color="muted">
      {t('listing.confirmed', { when: wordAgo(listing.confirmedAt, useLanguage()) })}
    </Words>
  );
}
