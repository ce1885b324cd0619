import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatLink } from '../../../domain/links';
import type { Listing } from '../../../domain/listing/listing';
import { wordPrice, wordSummary } from '../../../domain/wording/figures';
import { useServices } from '../../contexts/ServicesContext';
import { useLanguage } from '../../hooks/useLanguage';
import { useToast } from '../../hooks/useToast';
import RoundButton from '../kit/RoundButton';

export default function ShareButton({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const toast = useToast();
  const { shareText } = useServices().device;
  const text = `${wordSummary(listing, lang)} · ${wordPrice(listing, lang)}\n${t('listing.openInApp')} ${formatLink('listing', listing.id)}`;
  return (
    <RoundButton
      icon="share-social-outline"
      label={t('listing.share')}
      onPress={() => shareText(text).catch(toast.failure)}
    />
  );
}
