import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import NotLoaded from '../../components/kit/NotLoaded';
import Page from '../../components/kit/Page';
import Scroller from '../../components/kit/Scroller';
import Signpost from '../../components/kit/Signpost';
import ChecksSlab from '../../components/listing/ChecksSlab';
import DetailsSlab from '../../components/listing/DetailsSlab';
import Gallery from '../../components/listing/Gallery';
import Headline from '../../components/listing/Headline';
import SellerSlab from '../../components/listing/SellerSlab';
import type { ScreenProps } from '../../navigation/routes';
import { useListingQuery } from '../../store/api/searchApi';

export default function ListingScreen({ route }: ScreenProps<'Listing'>): ReactElement {
  const { t } = useTranslation();
  const query = useListingQuery(route.params.listingId);
  const listing = query.currentData;
  return (
    <Page title={t('listing.title')}>
      {listing === undefined && <NotLoaded query={query} />}
      {listing === null && (
        <Signpost icon="home-outline" title={t('listing.gone')} text={t('listing.goneText')} />
      )}
      {listing && (
        <Scroller>
          <Gallery media={listing.media} />
          <Headline details={listing} />
          <ChecksSlab listing={listing} />
          <DetailsSlab details={listing} />
          <SellerSlab listing={listing} />
        </Scroller>
      )}
    </Page>
  );
}
