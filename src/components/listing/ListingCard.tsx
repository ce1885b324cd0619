import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { distanceKm } from '../../../domain/geo';
import type { Listing } from '../../../domain/listing/listing';
import { localityLabel } from '../../../domain/localities/localities';
import { getPriceDrop } from '../../../domain/pricing/priceHistory';
import { wordArea, wordKind, wordKm, wordRupees } from '../../../domain/wording/figures';
import { theme } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../hooks/useStore';
import Column from '../kit/Column';
import Pill from '../kit/Pill';
import Row from '../kit/Row';
import Tappable from '../kit/Tappable';
import Words from '../kit/Words';
import CheckBadge, { reraBadge } from './CheckBadge';
import ConfirmedAgo from './ConfirmedAgo';
import Cover from './Cover';
import Heart from './Heart';
import PriceLine from './PriceLine';

function ListingCard({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const navigation = useNavigation();
  const origin = useAppSelector(state => state.origin);
  const place = [
    localityLabel(listing.locality, lang),
    origin &&
      t(listing.pin ? 'search.away' : 'search.aboutAway', {
        distance: wordKm(distanceKm(origin, listing), lang),
      }),
    t(`words.sellerKind.${listing.sellerKind}`),
  ];
  const priceDrop = getPriceDrop(listing.priceHistory);

  return (
    <View testID="listing-card">
      <Tappable
        onPress={() => navigation.navigate('Listing', { listingId: listing.id })}
        style={styles.card}>
        <Cover listing={listing} style={styles.cover}>
          {listing.isNewLaunch && (
            <View style={styles.launch}>
              <Pill dot tone="info" label={t('listing.fields.isNewLaunch')} />
            </View>
          )}
        </Cover>
        <Column gap="sm" style={styles.facts}>
          <PriceLine details={listing} />
          {priceDrop > 0 && (
            <Pill
              tone="info"
              icon="trending-down"
              label={t('pricing.dropped', { amount: wordRupees(priceDrop, lang) })}
            />
          )}
          <Column style={styles.ruled}>
            <Words type="row">
              {wordKind(listing, lang)} ·{' '}
              {wordArea(listing.areaSqft, lang, listing.type === 'plot' ? 'sqyd' : 'sqft')}
            </Words>
            <Words type="small" color="muted">
              {place.filter(Boolean).join(' · ')}
            </Words>
            <ConfirmedAgo listing={listing} />
          </Column>
          {listing.checks && (
            <Row wrap>
              <CheckBadge badge={reraBadge(listing.checks)} />
              <CheckBadge badge="waterClear" />
            </Row>
          )}
        </Column>
      </Tappable>
      <Heart listing={listing} style={styles.heart} />
    </View>
  );
}

export default memo(ListingCard);

const styles = StyleSheet.create({
  card: {
    padding: theme.space.sm,
    borderRadius: theme.radius.slab,
    backgroundColor: theme.colors.slab,
  },
  cover: { aspectRatio: 16 / 9, borderRadius: theme.radius.photo },
  launch: { position: 'absolute', top: theme.space.md, left: theme.space.md },
  heart: { position: 'absolute', top: theme.space.lg, right: theme.space.lg },
  facts: { padding: theme.space.sm },
  ruled: { paddingTop: theme.space.sm, borderTopWidth: 1, borderColor: theme.colors.divider },
});
