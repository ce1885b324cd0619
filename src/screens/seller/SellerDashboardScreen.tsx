import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListingStatus } from '../../../domain/listing/lifecycle';
import ActionButton from '../../components/kit/ActionButton';
import CardList from '../../components/kit/CardList';
import Column from '../../components/kit/Column';
import Page from '../../components/kit/Page';
import Signpost from '../../components/kit/Signpost';
import DraftCard from '../../components/seller/DraftCard';
import HoldingCard from '../../components/seller/HoldingCard';
import HoldingMenu from '../../components/seller/HoldingMenu';
import StatusFilter from '../../components/seller/StatusFilter';
import VerificationNotice from '../../components/seller/VerificationNotice';
import { useHoldings, type Holding } from '../../hooks/useHoldings';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/routes';
import { startDraft } from '../../store/effects/drafts';

export default function SellerDashboardScreen({
  navigation,
}: ScreenProps<'SellerDashboard'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { query, holdings } = useHoldings();
  const [wanted, setWanted] = useState<ListingStatus | 'all'>('all');
  const [menuOf, setMenuOf] = useState<Holding>();
  const status = holdings?.some(holding => holding.status === wanted) ? wanted : 'all';

  const add = (): void =>
    navigation.navigate('ListingEditor', { listingId: dispatch(startDraft()) });
  const header = (
    <Column gap="md">
      <VerificationNotice />
      <StatusFilter holdings={holdings ?? []} chosen={status} onChoose={setWanted} />
    </Column>
  );

  return (
    <Page
      title={t('dashboard.title')}
      footer={<ActionButton icon="add" label={t('dashboard.add')} onPress={add} />}>
      <CardList
        query={query}
        items={holdings?.filter(holding => status === 'all' || holding.status === status)}
        keyExtractor={holding => holding.id}
        getItemType={holding => holding.status}
        renderItem={({ item }) =>
          item.status === 'draft' ? (
            <DraftCard draft={item} onDelete={() => setMenuOf(item)} />
          ) : (
            <HoldingCard listing={item} onMore={() => setMenuOf(item)} />
          )
        }
        header={header}
        empty={
          <Signpost
            icon="business-outline"
            title={t('dashboard.empty')}
            text={t('dashboard.emptyText')}
          />
        }
      />
      {menuOf && <HoldingMenu holding={menuOf} onClose={() => setMenuOf(undefined)} />}
    </Page>
  );
}
