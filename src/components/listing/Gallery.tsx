import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import type { ListingMedia } from '../../../domain/listing/listing';
import { theme } from '../../constants/theme';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import { useOnline } from '../../hooks/useOnline';
import { wordDuration } from '../../i18n/dates';
import Chip from '../kit/Chip';
import Column from '../kit/Column';
import Pager from '../kit/Pager';
import Photo from '../kit/Photo';
import Row from '../kit/Row';
import Tappable from '../kit/Tappable';

export default function Gallery({ media }: { media: ListingMedia[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const urlOf = useMediaUrl();
  const photos = media.filter(item => item.kind === 'photo');
  const videos = media.filter(item => item.kind === 'video');
  const paths = photos.map(photo => photo.storagePath);

  // The small version is already on the phone, and shows until the large one covers it.
  const drawPhoto = (photo: ListingMedia, index: number): ReactElement => (
    <Tappable
      aria-label={t('listing.enlarge', { number: index + 1 })}
      onPress={() => navigation.navigate('Photos', { paths, index })}
      style={StyleSheet.absoluteFill}>
      <Photo uri={urlOf(photo.thumbPath)} style={StyleSheet.absoluteFill}>
        <Image
          key={photo.id}
          aria-hidden
          source={{ uri: urlOf(photo.storagePath) }}
          style={StyleSheet.absoluteFill}
        />
      </Photo>
    </Tappable>
  );

  return (
    <Column gap="sm">
      <Pager items={photos} renderPage={drawPhoto} style={styles.gallery} />
      {videos.length > 0 && (
        <Row wrap>
          {videos.map(({ id, storagePath, durationSec }) => (
            <Chip
              key={id}
              ground="slab"
              icon="play"
              label={t('listing.playVideo', { length: wordDuration(durationSec ?? 0) })}
              disabled={!online}
              onPress={() => navigation.navigate('Video', { storagePath })}
              style={styles.video}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  gallery: { aspectRatio: 3 / 2, overflow: 'hidden', borderRadius: theme.radius.slab },
  video: { flexGrow: 1 },
});
