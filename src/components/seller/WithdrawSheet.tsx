import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WITHDRAW_REASONS, type WithdrawReason } from '../../../domain/listing/lifecycle';
import type { Listing } from '../../../domain/listing/listing';
import { useWithdrawListingMutation } from '../../store/api/sellerApi';
import Choices from '../kit/Choices';
import ConfirmSheet from '../kit/ConfirmSheet';

interface Props {
  listing: Listing;
  onClose: () => void;
}

export default function WithdrawSheet({ listing, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [reason, setReason] = useState<WithdrawReason>(listing.mode === 'rent' ? 'let' : 'sold');
  const [withdraw] = useWithdrawListingMutation();
  return (
    <ConfirmSheet
      needsNetwork
      title={t('dashboard.withdraw')}
      text={t('dashboard.withdrawText')}
      look="dark"
      onConfirm={() => withdraw({ listingId: listing.id, reason }).unwrap()}
      onClose={onClose}>
      <Choices
        segmented
        label={t('dashboard.withdrawReason')}
        values={WITHDRAW_REASONS}
        labelOf={each => t(`dashboard.withdrawReasons.${each}`)}
        chosen={reason}
        onChoose={setReason}
      />
    </ConfirmSheet>
  );
}
