import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isActivePurchase, type ReportPurchase } from '../../../domain/titleReport/purchase';
import { useLanguage } from '../../hooks/useLanguage';
import { wordDate } from '../../i18n/dates';
import MenuRow from '../kit/MenuRow';
import Slab from '../kit/Slab';
import Words from '../kit/Words';
import SnapshotLine from '../listing/SnapshotLine';
import RefundNotice from './RefundNotice';

export default function PurchaseCard({ purchase }: { purchase: ReportPurchase }): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const navigation = useNavigation();
  const { listing, listingId, trustScore, paidAt } = purchase;
  const paidOn = t('report.paidOn', { date: wordDate(paidAt, lang) });

  return (
    <Slab>
      {listing ? (
        <SnapshotLine listing={listing} note={paidOn} />
      ) : (
        <Words type="smallStrong">{paidOn}</Words>
      )}
      {!isActivePurchase(purchase) && <RefundNotice purchase={purchase} />}
      {isActivePurchase(purchase) && listingId !== null && (
        <MenuRow
          label={
            trustScore === null
              ? t('report.preparing')
              : `${t('reportWords.trustScore')}: ${trustScore}`
          }
          onPress={() => navigation.navigate('TitleReport', { listingId })}
        />
      )}
    </Slab>
  );
}
