import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LISTING_EXPIRY } from '../../../domain/listing/lifecycle';
import type { Listing } from '../../../domain/listing/listing';
import { useLanguage } from '../../hooks/useLanguage';
import { useToast } from '../../hooks/useToast';
import { wordDate } from '../../i18n/dates';
import { useConfirmAvailabilityMutation } from '../../store/api/sellerApi';
import ActionButton from '../kit/ActionButton';
import Notice from '../kit/Notice';

export default function AvailabilityNotice({ listing }: { listing: Listing }): ReactElement | null {
  const { t } = useTranslation();
  const lang = useLanguage();
  const toast = useToast();
  const [confirmAvailability, { isLoading }] = useConfirmAvailabilityMutation();
  const { id: listingId, withdrawReason } = listing;

  if (withdrawReason === 'expired' || withdrawReason === 'sellerRevoked')
    return <Notice tone="caution" text={t(`dashboard.${withdrawReason}`)} />;
  if (listing.status !== 'live' || !listing.isConfirmationDue) return null;
  return (
    <Notice
      tone="caution"
      icon="time-outline"
      text={t('dashboard.stillAvailable', {
        date: wordDate(listing.confirmedAt + LISTING_EXPIRY, lang),
      })}>
      <ActionButton
        needsNetwork
        label={t('dashboard.confirm')}
        busy={isLoading}
        onPress={() => toast.outcome(confirmAvailability({ listingId }))}
      />
    </Notice>
  );
}
