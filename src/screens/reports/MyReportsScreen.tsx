import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import CardList from '../../components/kit/CardList';
import Page from '../../components/kit/Page';
import Signpost from '../../components/kit/Signpost';
import PurchaseCard from '../../components/report/PurchaseCard';
import { useProfile } from '../../contexts/ProfileContext';
import { usePurchasesQuery } from '../../store/api/reportApi';

export default function MyReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePurchasesQuery(useProfile().id);
  return (
    <Page title={t('report.myReports')}>
      <CardList
        query={query}
        items={query.data}
        keyExtractor={purchase => purchase.id}
        renderItem={({ item }) => <PurchaseCard purchase={item} />}
        empty={
          <Signpost
            icon="document-text-outline"
            title={t('report.none')}
            text={t('report.noneText')}
          />
        }
      />
    </Page>
  );
}
