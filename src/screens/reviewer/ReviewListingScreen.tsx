import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import NotLoaded from '../../components/kit/NotLoaded';
import Page from '../../components/kit/Page';
import Signpost from '../../components/kit/Signpost';
import ListingCase from '../../components/review/ListingCase';
import type { ScreenProps } from '../../navigation/routes';
import { useReviewContextQuery } from '../../store/api/reviewApi';
import { useDossierQuery } from '../../store/api/sellerApi';

export default function ReviewListingScreen({ route }: ScreenProps<'ReviewListing'>): ReactElement {
  const { t } = useTranslation();
  const query = useDossierQuery(route.params);
  const dossier = query.currentData;
  const contextQuery = useReviewContextQuery({ listingId: route.params.listingId });
  const reviewContext = contextQuery.currentData;

  if (dossier?.listing.status === 'pending' && reviewContext) {
    // Checks entered for one revision must not carry over to the next.
    return (
      <ListingCase
        key={dossier.listing.revision}
        {...dossier}
        listing={dossier.listing}
        {...reviewContext}
      />
    );
  }
  return (
    <Page title={t('review.listingTitle')}>
      {dossier && dossier.listing.status !== 'pending' ? (
        <Signpost icon="checkmark-done" title={t('review.noLongerWaiting')} />
      ) : (
        <NotLoaded query={dossier ? contextQuery : query} />
      )}
    </Page>
  );
}
