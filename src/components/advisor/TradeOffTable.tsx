import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { bestIn } from '../../../domain/listing/comparison';
import type { Listing } from '../../../domain/listing/listing';
import { wordArea, wordRate, wordRupees } from '../../../domain/wording/figures';
import { theme } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import Column from '../kit/Column';
import Row from '../kit/Row';
import Words from '../kit/Words';

const COLUMNS = ['price', 'areaSqft', 'pricePerSqft'] as const;

interface Props {
  listings: Listing[];
  /** The number under which the reply mentions a listing. */
  getNumber: (listing: Listing) => number;
}

export default function TradeOffTable({ listings, getNumber }: Props): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const formatCells = (listing: Listing): Record<(typeof COLUMNS)[number], string> => ({
    price: wordRupees(listing.price, lang),
    areaSqft: wordArea(listing.areaSqft, lang),
    pricePerSqft: wordRate(listing, lang),
  });

  return (
    <Column gap="xs" testID="trade-offs">
      <Words type="smallStrong" role="heading">
        {t('advisor.tradeOffs')}
      </Words>
      <Row gap="xs">
        <View style={styles.number} />
        {COLUMNS.map(field => (
          <Words key={field} type="caption" color="muted" centered style={styles.columnHeader}>
            {t(`listing.fields.${field}`)}
          </Words>
        ))}
      </Row>
      {listings.map((listing, index) => (
        <Row key={listing.id} gap="xs">
          <Words type="smallStrong" style={styles.number}>
            {getNumber(listing)}
          </Words>
          {COLUMNS.map(field => {
            const isBest = bestIn(field, listings)[index];
            return (
              <Words
                key={field}
                type={isBest ? 'badge' : 'caption'}
                color={isBest ? 'green' : 'ink'}
                centered
                style={[styles.cell, isBest && styles.best]}>
                {formatCells(listing)[field]}
                {isBest && '\u00a0★'}
              </Words>
            );
          })}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  number: { minWidth: theme.space.md },
  columnHeader: { flex: 1 },
  cell: {
    flex: 1,
    alignSelf: 'stretch',
    paddingVertical: 6,
    borderRadius: theme.radius.segment,
    backgroundColor: theme.colors.tile,
  },
  best: { backgroundColor: theme.colors.greenTint },
});
