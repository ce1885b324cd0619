import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ListingMedia } from '../../../domain/listing/listing';
import { theme } from '../../constants/theme';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import Pager from '../kit/Pager';
import Photo from '../kit/Photo';

export default function Gallery({ media }: { media: ListingMedia[] }): ReactElement {
  const urlOf = useMediaUrl();
  return (
    <Pager
      items={media}
      style={styles.gallery}
      renderPage={item => <Photo uri={urlOf(item.storagePath)} style={StyleSheet.absoluteFill} />}
    />
  );
}

const styles = StyleSheet.create({
  gallery: { aspectRatio: 4 / 3, overflow: 'hidden', borderRadius: theme.radius.slab },
});
