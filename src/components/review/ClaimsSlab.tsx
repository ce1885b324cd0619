import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Listing } from '../../../domain/listing/listing';
import type { Dossier } from '../../services/listings';
import PaperRows from '../files/PaperRows';
import FactTiles from '../kit/FactTiles';
import Slab from '../kit/Slab';

/** The papers, beside what they are meant to prove. */
export default function ClaimsSlab({
  listing,
  ownership,
  papers,
}: Dossier & { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  return (
    <Slab title={t('review.claims')}>
      <FactTiles
        facts={[
          {
            label: t('review.listedBy'),
            value: `${listing.sellerName} (${t(`words.sellerKind.${listing.sellerKind}`)})`,
          },
          { label: t('listing.fields.ownerName'), value: ownership.ownerName },
          { label: t('listing.fields.surveyNumber'), value: ownership.surveyNumber },
          { label: t('listing.fields.doorNumber'), value: ownership.doorNumber },
          { label: t('listing.fields.reraId'), value: listing.reraId },
        ]}
      />
      <PaperRows papers={papers} />
    </Slab>
  );
}
