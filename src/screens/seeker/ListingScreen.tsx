import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getExactRate } from '../../../domain/pricing/marketRates';
import { wordKind } from '../../../domain/wording/figures';
import AgeNotice from '../../components/kit/AgeNotice';
import ButtonRow from '../../components/kit/ButtonRow';
import NotLoaded from '../../components/kit/NotLoaded';
import Page from '../../components/kit/Page';
import Scroller from '../../components/kit/Scroller';
import Signpost from '../../components/kit/Signpost';
import ChecksSlab from '../../components/listing/ChecksSlab';
import CompareButton from '../../components/listing/CompareButton';
import DetailsSlab from '../../components/listing/DetailsSlab';
import Gallery from '../../components/listing/Gallery';
import Headline from '../../components/listing/Headline';
import Heart from '../../components/listing/Heart';
import MapSlab from '../../components/listing/MapSlab';
import SellerSlab from '../../components/listing/SellerSlab';
import ShareButton from '../../components/listing/ShareButton';
import StatusPill from '../../components/listing/StatusPill';
import MessageSellerButton from '../../components/messages/MessageSellerButton';
import CostSlab from '../../components/pricing/CostSlab';
import EmiSlab from '../../components/pricing/EmiSlab';
import MarketSlab from '../../components/pricing/MarketSlab';
import PriceHistorySlab from '../../components/pricing/PriceHistorySlab';
import { useProfile } from '../../contexts/ProfileContext';
import { useLanguage } from '../../hooks/useLanguage';
import { useListing } from '../../hooks/useListing';
import { useViewCount } from '../../hooks/useViewCount';
import type { ScreenProps } from '../../navigation/routes';

export default function ListingScreen({ route }: ScreenProps<'Listing'>): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const { listingId } = route.params;
  const { query, listing, at } = useListing(listingId);
  const userId = useProfile().id;
  useViewCount(listingId);

  if (!listing) {
    return (
      <Page title={t('listing.title')}>
        {listing === null ? (
          <Signpost icon="home-outline" title={t('listing.gone')} text={t('listing.goneText')} />
        ) : (
          <NotLoaded query={query} />
        )}
      </Page>
    );
  }

  const isLive = listing.status === 'live';
  const isOwn = listing.sellerId === userId;
  const actions = (listing.isNewLaunch || !isOwn) && (
    <ButtonRow>
      {listing.isNewLaunch && <CompareButton listing={listing} />}
      {!isOwn && <MessageSellerButton listingId={listingId} />}
    </ButtonRow>
  );
  return (
    <Page
      title={wordKind(listing, lang)}
      action={
        isLive && (
          <>
            <ShareButton listing={listing} />
            <Heart listing={listing} />
          </>
        )
      }
      footer={isLive && actions}>
      <Scroller>
        <AgeNotice query={query} at={at} />
        {!isLive && <StatusPill status={listing.status} />}
        <Gallery media={listing.media} />
        <Headline details={listing} />
        <ChecksSlab listing={listing} />
        <DetailsSlab details={listing} />
        <MarketSlab listingId={listingId} segment={listing} rate={getExactRate(listing)} />
        <PriceHistorySlab history={listing.priceHistory} />
        <CostSlab listing={listing} />
        {listing.mode === 'sale' && <EmiSlab price={listing.price} />}
        <MapSlab listing={listing} />
        <SellerSlab listing={listing} />
      </Scroller>
    </Page>
  );
}
