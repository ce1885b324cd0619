import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isActivePurchase } from '../../../domain/titleReport/purchase';
import NotLoaded from '../../components/kit/NotLoaded';
import Page from '../../components/kit/Page';
import Signpost from '../../components/kit/Signpost';
import OfferPage from '../../components/report/OfferPage';
import ReadyReport from '../../components/report/ReadyReport';
import { useProfile } from '../../contexts/ProfileContext';
import type { ScreenProps } from '../../navigation/routes';
import { usePurchasesQuery } from '../../store/api/reportApi';

export default function TitleReportScreen({ route }: ScreenProps<'TitleReport'>): ReactElement {
  const { t } = useTranslation();
  const { listingId } = route.params;
  const query = usePurchasesQuery(useProfile().id);
  const purchases = query.data?.filter(purchase => purchase.listingId === listingId);
  const active =
    purchases?.find(({ state }) => state === 'ready') ?? purchases?.find(isActivePurchase);

  if (purchases && !active) return <OfferPage listingId={listingId} lastPurchase={purchases[0]} />;
  if (active?.findings && active.pdfPath && active.trustScore !== null) {
    return (
      <ReadyReport
        listing={active.listing}
        findings={active.findings}
        trustScore={active.trustScore}
        pdfPath={active.pdfPath}
      />
    );
  }
  return (
    <Page title={t('reportWords.title')}>
      {active ? (
        <Signpost
          icon="hourglass-outline"
          tone="good"
          title={t('report.preparing')}
          text={t('report.preparingText')}
        />
      ) : (
        <NotLoaded query={query} />
      )}
    </Page>
  );
}
