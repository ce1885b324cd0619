import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/kit/ActionButton';
import CardList from '../../components/kit/CardList';
import Page from '../../components/kit/Page';
import Signpost from '../../components/kit/Signpost';
import DraftCard from '../../components/seller/DraftCard';
import HoldingCard from '../../components/seller/HoldingCard';
import VerificationNotice from '../../components/seller/VerificationNotice';
import { useHoldings } from '../../hooks/useHoldings';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { startDraft } from '../../store/effects/drafts';

export default function SellerDashboardScreen({
  navigation,
}: ScreenProps<'SellerDashboard'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { query, holdings } = useHoldings();
  const add = (): void =>
    navigation.navigate('ListingEditor', { listingId: dispatch(startDraft()) });
  return (
    <Page
      title={t('dashboard.title')}
      footer={<ActionButton icon="add" label={t('dashboard.add')} onPress={add} />}>
      <CardList
        query={query}
        items={holdings}
        keyExtractor={holding => holding.id}
        getItemType={holding => holding.status}
        renderItem={({ item }) =>
          item.status === 'draft' ? <DraftCard draft={item} /> : <HoldingCard listing={item} />
        }
        header={<VerificationNotice />}
        empty={
          <Signpost
            icon="business-outline"
            title={t('dashboard.empty')}
            text={t('dashboard.emptyText')}
          />
        }
      />
    </Page>
  );
}
