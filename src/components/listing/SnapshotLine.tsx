import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ListingSnapshot } from '../../../domain/messaging/thread';
import { wordSummary } from '../../../domain/wording/figures';
import { theme } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { useMediaUrl } from '../../hooks/useMediaUrl';
import Column from '../kit/Column';
import Photo from '../kit/Photo';
import Row from '../kit/Row';
import Words from '../kit/Words';

/** A listing's thumbnail and summary, from a copy that outlives the listing. */
export default function SnapshotLine({
  listing,
  note,
}: {
  listing: ListingSnapshot;
  note?: string;
}): ReactElement {
  const lang = useLanguage();
  const getMediaUrl = useMediaUrl();
  return (
    <Row gap="md">
      <Photo icon="home-outline" uri={getMediaUrl(listing.thumbPath)} style={styles.thumbnail} />
      <Column fill>
        <Words type="smallStrong">{wordSummary(listing, lang)}</Words>
        {!!note && (
          <Words type="small" color="muted">
            {note}
          </Words>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 48, borderRadius: theme.radius.button },
});
