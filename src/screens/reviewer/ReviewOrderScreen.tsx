import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import NotLoaded from '../../components/kit/NotLoaded';
import Page from '../../components/kit/Page';
import OrderCase from '../../components/review/OrderCase';
import type { ScreenProps } from '../../navigation/routes';
import { useTitleFindingsQuery } from '../../store/api/reportApi';
import { useDossierQuery } from '../../store/api/sellerApi';

export default function ReviewOrderScreen({ route }: ScreenProps<'ReviewOrder'>): ReactElement {
  const { t } = useTranslation();
  const { id, listingId, sellerId } = route.params.order;
  const dossierQuery = useDossierQuery({ listingId, sellerId });
  const findingsQuery = useTitleFindingsQuery(listingId);
  const dossier = dossierQuery.data;

  if (!dossier || dossier.listing.status === 'draft' || findingsQuery.data === undefined) {
    return (
      <Page title={t('reportWords.title')}>
        <NotLoaded query={dossier ? findingsQuery : dossierQuery} />
      </Page>
    );
  }
  return (
    <OrderCase
      orderId={id}
      dossier={{ ...dossier, listing: dossier.listing }}
      earlier={findingsQuery.data}
    />
  );
}
