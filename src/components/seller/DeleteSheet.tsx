import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useStore';
import { useDeleteListingMutation } from '../../store/api/sellerApi';
import { discardDraft } from '../../store/effects/drafts';
import ConfirmSheet from '../kit/ConfirmSheet';

interface Props {
  listingId: string;
  onClose: () => void;
}

export default function DeleteSheet({ listingId, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [deleteListing] = useDeleteListingMutation();
  const confirm = (): Promise<unknown> => {
    // First, or its next save would bring it back.
    dispatch(discardDraft(listingId));
    return deleteListing({ listingId }).unwrap();
  };
  return (
    <ConfirmSheet
      needsNetwork
      title={t('common.delete')}
      text={t('dashboard.deleteText')}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}
