import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Listing } from '../../../domain/listing/listing';
import { wordSummary } from '../../../domain/wording/figures';
import { theme } from '../../constants/theme';
import { useLanguage } from '../../hooks/useLanguage';
import Column from '../kit/Column';
import Tappable from '../kit/Tappable';
import Words from '../kit/Words';
import Cover from './Cover';
import PriceLine from './PriceLine';

interface Props {
  listing: Listing;
  onPress: () => void;
  children?: ReactNode;
}

/** A listing in small, for lists that are about something more than the home. */
export default function ListingRow({ listing, onPress, children }: Props): ReactElement {
  const lang = useLanguage();
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <Cover listing={listing} style={styles.cover} />
      <Column fill gap="xs">
        <Column>
          <PriceLine small details={listing} />
          <Words type="small">{wordSummary(listing, lang)}</Words>
        </Column>
        {children}
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: theme.space.md },
  cover: { width: 80, height: 80, borderRadius: theme.radius.tile },
});
