import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { bestIn } from '../../../domain/listing/comparison';
import type { Listing } from '../../../domain/listing/listing';
import { wordPrice, wordRate } from '../../../domain/wording/figures';
import { theme } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import { wordDetail } from '../../i18n/wordDetail';
import Column from '../kit/Column';
import RoundButton from '../kit/RoundButton';
import Row from '../kit/Row';
import Tappable from '../kit/Tappable';
import Words from '../kit/Words';
import Cover from './Cover';
import TableCell from './TableCell';

// prettier-ignore
const ROWS = ['builderName', 'locality', 'possessionDate', 'pricePerSqft', 'price', 'areaSqft', 'configurations', 'reraId'] as const;
const COLUMN_WIDTH = 136;

interface Props {
  listings: Listing[];
  onRemove: (id: string) => void;
}

/** Two columns fit a small phone. The rest scroll in, and each cell carries its own label. */
export default function ComparisonTable({ listings, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  // Grows with the text, so that a RERA ID stays on one line.
  const columnStyle = [styles.column, { width: COLUMN_WIDTH * fontScale }];

  const valueOf = (listing: Listing, field: (typeof ROWS)[number]): string => {
    if (field === 'pricePerSqft') return wordRate(listing, lang);
    if (field === 'price') return wordPrice(listing, lang);
    return wordDetail(t, lang, listing, field) ?? '–';
  };

  return (
    <ScrollView horizontal style={styles.table} contentContainerStyle={styles.content}>
      <Column gap="xs" style={styles.rows}>
        <Row top gap="xs">
          {listings.map(listing => (
            <View key={listing.id} style={columnStyle}>
              <Tappable onPress={() => navigation.navigate('Listing', { listingId: listing.id })}>
                <Cover listing={listing} style={styles.cover} />
                <Words type="smallStrong" numberOfLines={3} style={styles.title}>
                  {listing.title}
                </Words>
              </Tappable>
              <RoundButton
                icon="close"
                ground="frost"
                label={t('common.removeNamed', { name: listing.title })}
                onPress={() => onRemove(listing.id)}
                style={styles.remove}
              />
            </View>
          ))}
        </Row>
        {ROWS.map(field => (
          <Row key={field} gap="xs">
            {listings.map((listing, index) => (
              <TableCell
                key={listing.id}
                label={t(`listing.fields.${field}`)}
                value={valueOf(listing, field)}
                isBest={!!bestIn(field, listings)[index]}
                style={columnStyle}
              />
            ))}
          </Row>
        ))}
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 0, borderRadius: theme.radius.slab, backgroundColor: theme.colors.slab },
  content: { flexGrow: 1, padding: theme.space.md },
  rows: { flexGrow: 1 },
  column: { flexGrow: 1 },
  cover: { height: 96, borderRadius: theme.radius.tile },
  title: { margin: theme.space.sm },
  remove: { position: 'absolute', top: 2, right: 2 },
});
