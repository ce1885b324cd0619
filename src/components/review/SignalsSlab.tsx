import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Signal } from '../../../domain/listing/reviewContext';
import Chip from '../kit/Chip';
import Notice from '../kit/Notice';
import Row from '../kit/Row';
import Slab from '../kit/Slab';

const MAX_LINKS = 3;

export default function SignalsSlab({ signals }: { signals: Signal[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Slab title={t('review.signalsTitle')}>
      {signals.map(({ kind, count, listingIds }) => (
        <Notice key={kind} tone="caution" text={t(`review.signals.${kind}`, { total: count })}>
          {listingIds.length > 0 && (
            <Row wrap>
              {listingIds.slice(0, MAX_LINKS).map((listingId, index) => (
                <Chip
                  key={listingId}
                  ground="slab"
                  label={t('review.openNumbered', { number: index + 1 })}
                  onPress={() => navigation.navigate('Listing', { listingId })}
                />
              ))}
            </Row>
          )}
        </Notice>
      ))}
    </Slab>
  );
}
