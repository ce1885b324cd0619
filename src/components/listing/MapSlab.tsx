import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { Listing } from '../../../domain/listing/listing';
import { localityLabel } from '../../../domain/localities/localities';
import { useServices } from '../../contexts/ServicesContext';
import { useLanguage } from '../../hooks/useLanguage';
import { useToast } from '../../hooks/useToast';
import ActionButton from '../kit/ActionButton';
import Slab from '../kit/Slab';
import MapStrip from './MapStrip';

interface Props {
  listing: Pick<Listing, 'lat' | 'lng' | 'pin' | 'locality'>;
}

export default function MapSlab({ listing }: Props): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { places } = useServices().device;
  const locality = localityLabel(listing.locality, useLanguage());
  const open = (): unknown =>
    Linking.openURL(places.linkTo(listing)).catch(() => toast.warning(t('listing.noMapsApp')));
  return (
    <Slab
      title={t('listing.location')}
      note={listing.pin ? t('listing.exactPin') : t('listing.approximatePin', { locality })}>
      <MapStrip point={listing} approximate={!listing.pin} />
      <ActionButton look="quiet" icon="map-outline" label={t('listing.openMaps')} onPress={open} />
    </Slab>
  );
}
