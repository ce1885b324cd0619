import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ListingDetails } from '../../../domain/listing/details';
import { wordPrice, wordRate } from '../../../domain/wording/figures';
import { useLanguage } from '../../hooks/useLanguage';
import Row from '../kit/Row';
import Words from '../kit/Words';

interface Props {
  details: Pick<ListingDetails, 'type' | 'mode' | 'price' | 'areaSqft'>;
  small?: boolean;
}

export default function PriceLine({ details, small }: Props): ReactElement {
  const lang = useLanguage();
  const rates = [wordRate(details, lang)];
  if (details.type === 'plot') rates.push(wordRate(details, lang, 'sqyd'));
  return (
    <Row wrap spread={!small} style={styles.line}>
      <Words type={small ? 'section' : 'price'}>{wordPrice(details, lang)}</Words>
      <Words type="small" color="muted">
        {rates.join(' · ')}
      </Words>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'baseline', rowGap: 0 },
});
