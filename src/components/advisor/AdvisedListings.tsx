import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AdvisorTurn } from '../../../domain/advisor/turn';
import { theme } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { wordDate } from '../../i18n/dates';
import { useLiveListingsQuery } from '../../store/api/searchApi';
import Column from '../kit/Column';
import NotLoaded from '../kit/NotLoaded';
import Row from '../kit/Row';
import Slab from '../kit/Slab';
import Words from '../kit/Words';
import CheckBadge, { reraBadge } from '../listing/CheckBadge';
import ListingRow from '../listing/ListingRow';
import ReportRow from '../report/ReportRow';
import TradeOffTable from './TradeOffTable';

/** A reply's listings as they are now, which may differ from when it was written. */
export default function AdvisedListings({ turn }: { turn: AdvisorTurn }): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const navigation = useNavigation();
  const { listingIds, kind } = turn;
  const query = useLiveListingsQuery(listingIds, { skip: !useIsFocused() });
  if (!query.data)
    return (
      <Slab>
        <NotLoaded query={query} />
      </Slab>
    );

  const listings = listingIds.map(id => query.data?.find(listing => listing.id === id));
  const liveListings = listings.filter(listing => listing !== undefined);

  return (
    <Slab style={styles.slab}>
      {listings.map((listing, index) => (
        <Column key={index} gap="sm" testID="advised-listing">
          <Row>
            <Words type="smallStrong">{index + 1}</Words>
            <Column fill>
              {listing ? (
                <ListingRow
                  listing={listing}
                  onPress={() => navigation.navigate('Listing', { listingId: listing.id })}
                />
              ) : (
                <Words color="muted">{t('listing.gone')}</Words>
              )}
            </Column>
          </Row>
          {kind === 'legal' && listing?.checks && (
            <Row wrap gap="xs">
              <CheckBadge badge={reraBadge(listing.checks)} />
              <CheckBadge badge="waterClear" />
              <CheckBadge badge="ownership" />
              <Words type="caption" color="muted">
                {t('listing.checkedOn', { date: wordDate(listing.checks.checkedAt, lang) })}
              </Words>
            </Row>
          )}
          {kind === 'legal' && listing && <ReportRow listingId={listing.id} />}
        </Column>
      ))}
      {kind === 'matches' && liveListings.length > 1 && (
        <TradeOffTable listings={liveListings} getNumber={({ id }) => listingIds.indexOf(id) + 1} />
      )}
    </Slab>
  );
}

const styles = StyleSheet.create({
  slab: { padding: theme.space.md, borderRadius: theme.radius.photo },
});
