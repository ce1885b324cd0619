import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Listing } from '../../../domain/listing/listing';
import type { ReviewContext } from '../../../domain/listing/reviewContext';
import { isWaterFlagged } from '../../../domain/water/screening';
import { useListingReview } from '../../hooks/useListingReview';
import type { Dossier } from '../../services/listings';
import ActionButton from '../kit/ActionButton';
import ButtonRow from '../kit/ButtonRow';
import Page from '../kit/Page';
import RefusalNotice from '../kit/RefusalNotice';
import Scroller from '../kit/Scroller';
import Slab from '../kit/Slab';
import DetailsSlab from '../listing/DetailsSlab';
import Gallery from '../listing/Gallery';
import Headline from '../listing/Headline';
import WaterFinding from '../listing/WaterFinding';
import ChangesSlab from './ChangesSlab';
import ChecksForm from './ChecksForm';
import ClaimsSlab from './ClaimsSlab';
import SignalsSlab from './SignalsSlab';

export default function ListingCase({
  signals,
  previous,
  ...dossier
}: Dossier & ReviewContext & { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const { listing } = dossier;
  const review = useListingReview(listing, previous);

  const footer = (
    <>
      <RefusalNotice error={review.error} />
      <ButtonRow>
        <ActionButton
          fill
          needsNetwork
          look={review.hasFailedCheck ? 'danger' : 'quiet'}
          label={t('review.reject')}
          disabled={review.sending}
          onPress={() => review.decide('reject')}
        />
        <ActionButton
          fill
          needsNetwork
          label={t('review.approve')}
          disabled={review.sending || review.hasFailedCheck}
          onPress={() => review.decide('approve')}
        />
      </ButtonRow>
    </>
  );

  return (
    <Page title={t('review.listingTitle')} footer={footer}>
      <Scroller>
        {previous && (
          <ChangesSlab previous={previous} details={listing} ownership={dossier.ownership} />
        )}
        {signals.length > 0 && <SignalsSlab signals={signals} />}
        <Headline details={listing} />
        <ClaimsSlab {...dossier} />
        <Gallery media={listing.media} />
        <DetailsSlab details={listing} />
        <Slab title={t('water.title')} note={t('water.reviewerNote')}>
          <WaterFinding water={listing.water} />
        </Slab>
        <ChecksForm review={review} isFlagged={isWaterFlagged(listing.water)} />
      </Scroller>
    </Page>
  );
}
