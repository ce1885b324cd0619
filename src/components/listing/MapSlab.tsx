import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import type { Listing } from '../../../domain/listing/listing';
import { localityLabel } from '../../../domain/localities/localities';
import { theme } from '../../constants/theme';
import { useServices } from '../../contexts/ServicesContext';
import { useLanguage } from '../../hooks/useLanguage';
import { useToast } from '../../hooks/useToast';
import ActionButton from '../kit/ActionButton';
import Slab from '../kit/Slab';
import Neighbourhood from './Neighbourhood';

interface Props {
  listing: Pick<Listing, 'lat' | 'lng' | 'pin' | 'locality'>;
}

export default function MapSlab({ listing }: Props): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { MapView = Neighbourhood, places } = useServices().device;
  const locality = localityLabel(listing.locality, useLanguage());
  const open = (): unknown =>
    Linking.openURL(places.linkTo(listing)).catch(() => toast.warning(t('listing.noMapsApp')));
  return (
    <Slab
      title={t('listing.location')}
      note={listing.pin ? t('listing.exactPin') : t('listing.approximatePin', { locality })}>
      <View aria-hidden style={styles.map}>
        <MapView point={listing} approximate={!listing.pin} />
      </View>
      <ActionButton look="quiet" icon="map-outline" label={t('listing.openMaps')} onPress={open} />
    </Slab>
  );
}

const styles = StyleSheet.create({
  map: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: theme.radius.tile,
    backgroundColor: theme.colors.tile,
    pointerEvents: 'none',
  },
});
