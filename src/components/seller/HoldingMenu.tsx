import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { statusAfter } from '../../../domain/listing/lifecycle';
import type { Holding } from '../../hooks/useHoldings';
import { useAppDispatch } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { useRelistListingMutation } from '../../store/api/sellerApi';
import { startDraft } from '../../store/effects/drafts';
import ActionSheet from '../kit/ActionSheet';
import DeleteSheet from './DeleteSheet';
import WithdrawSheet from './WithdrawSheet';

interface Props {
  holding: Holding;
  onClose: () => void;
}

export default function HoldingMenu({ holding, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const [relist] = useRelistListingMutation();
  const [question, setQuestion] = useState<'withdraw' | 'delete'>();

  if (question === 'delete' || holding.status === 'draft')
    return <DeleteSheet listingId={holding.id} onClose={onClose} />;
  if (question === 'withdraw') return <WithdrawSheet listing={holding} onClose={onClose} />;
  return (
    <ActionSheet
      title={holding.title}
      onClose={onClose}
      actions={[
        statusAfter(holding.status, 'withdraw')
          ? {
              icon: 'eye-off-outline',
              label: t('dashboard.withdraw'),
              needsNetwork: true,
              staysOpen: true,
              onPress: () => setQuestion('withdraw'),
            }
          : {
              icon: 'refresh',
              label: t('dashboard.relist'),
              note: t('dashboard.relistNote'),
              needsNetwork: true,
              onPress: () =>
                toast.outcome(relist({ listingId: holding.id }), t('editor.sent.pending')),
            },
        {
          icon: 'copy-outline',
          label: t('dashboard.duplicate'),
          note: t('dashboard.duplicateNote'),
          onPress: () =>
            navigation.navigate('ListingEditor', { listingId: dispatch(startDraft(holding)) }),
        },
        {
          icon: 'trash-outline',
          tone: 'bad',
          label: t('common.delete'),
          needsNetwork: true,
          staysOpen: true,
          onPress: () => setQuestion('delete'),
        },
      ]}
    />
  );
}
