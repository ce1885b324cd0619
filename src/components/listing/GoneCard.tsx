import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Listing } from '../../../domain/listing/listing';
import { wordSummary } from '../../../domain/wording/figures';
import { useLanguage } from '../../hooks/useLanguage';
import ActionButton from '../kit/ActionButton';
import Slab from '../kit/Slab';

interface Props {
  /** As this phone last saw it. */
  listing: Listing | null;
  needsNetwork?: boolean;
  onRemove: () => void;
}

export default function GoneCard({ listing, needsNetwork, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  return (
    <Slab
      title={t('listing.gone')}
      note={listing ? wordSummary(listing, lang) : t('listing.goneText')}>
      <ActionButton
        look="quiet"
        needsNetwork={needsNetwork}
        label={t('common.remove')}
        onPress={onRemove}
      />
    </Slab>
  );
}
