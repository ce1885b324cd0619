import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DetailField, ListingDetails } from '../../../domain/listing/details';
import { useLanguage } from '../../hooks/useLanguage';
import { wordDetail } from '../../i18n/wordDetail';
import FactTiles from '../kit/FactTiles';
import Slab from '../kit/Slab';
import Words from '../kit/Words';

// prettier-ignore
const SHOWN: DetailField[] = [
  'type', 'bhk', 'areaSqft', 'areaBasis', 'builderName', 'possessionDate', 'configurations',
  'reraId', 'deposit', 'furnishing', 'floor', 'facing', 'ageYears', 'parking',
];

export default function DetailsSlab({ details }: { details: ListingDetails }): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const facts = SHOWN.map(field => ({
    label: t(`listing.fields.${field}`),
    value: wordDetail(t, lang, details, field),
  }));
  return (
    <Slab title={t('listing.details')}>
      <FactTiles facts={facts} />
      {!!details.description && <Words>{details.description}</Words>}
    </Slab>
  );
}
