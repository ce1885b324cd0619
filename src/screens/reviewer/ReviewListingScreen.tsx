import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import NotLoaded from '../../components/kit/NotLoaded';
import Page from '../../components/kit/Page';
import Signpost from '../../components/kit/Signpost';
import ListingCase from '../../components/review/ListingCase';
import type { ScreenProps } from '../../navigation/routes';
import { useDossierQuery } from '../../store/api/sellerApi';

export default function ReviewListingScreen({ route }: ScreenProps<'ReviewListing'>): ReactElement {
  const { t } = useTranslation();
  const query = useDossierQuery(route.params);
  const dossier = query.currentData;
  if (dossier?.listing.status === 'pending') {
    // Checks entered for one revision must not carry over to the next.
    return <ListingCase key={dossier.listing.revision} {...dossier} listing={dossier.listing} />;
  }
  return (
    <Page title={t('review.listingTitle')}>
      {dossier ? (
        <Signpost icon="checkmark-done" title={t('review.noLongerWaiting')} />
      ) : (
        <NotLoaded query={query} />
      )}
    </Page>
  );
}
