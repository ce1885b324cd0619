import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Listing } from '../../../domain/listing/listing';
import { useListingReview } from '../../hooks/useListingReview';
import type { Dossier } from '../../services/listings';
import ActionButton from '../kit/ActionButton';
import Page from '../kit/Page';
import RefusalNotice from '../kit/RefusalNotice';
import Row from '../kit/Row';
import Scroller from '../kit/Scroller';
import DetailsSlab from '../listing/DetailsSlab';
import Gallery from '../listing/Gallery';
import Headline from '../listing/Headline';
import ChecksForm from './ChecksForm';
import ClaimsSlab from './ClaimsSlab';

export default function ListingCase(dossier: Dossier & { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const { listing } = dossier;
  const review = useListingReview(listing);

  const footer = (
    <>
      <RefusalNotice error={review.error} />
      <Row>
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
      </Row>
    </>
  );

  return (
    <Page title={t('review.listingTitle')} footer={footer}>
      <Scroller>
        <Headline details={listing} />
        <ClaimsSlab {...dossier} />
        <Gallery media={listing.media} />
        <DetailsSlab details={listing} />
        <ChecksForm review={review} />
      </Scroller>
    </Page>
  );
}
