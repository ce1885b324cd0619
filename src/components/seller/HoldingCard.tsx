import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Listing } from '../../../domain/listing/listing';
import { describeRejection } from '../../../domain/wording/rejection';
import { useLanguage } from '../../hooks/useLanguage';
import ActionButton from '../kit/ActionButton';
import Notice from '../kit/Notice';
import Slab from '../kit/Slab';
import ListingRow from '../listing/ListingRow';
import StatusPill from '../listing/StatusPill';

export default function HoldingCard({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const navigation = useNavigation();
  const { id: listingId, status, rejection } = listing;
  return (
    <Slab testID="holding">
      <ListingRow listing={listing} onPress={() => navigation.navigate('Listing', { listingId })}>
        <StatusPill status={status} />
      </ListingRow>
      {status === 'rejected' && rejection && (
        <Notice tone="bad" text={describeRejection(rejection, lang)} />
      )}
      <ActionButton
        look="quiet"
        label={t('common.edit')}
        onPress={() => navigation.navigate('ListingEditor', { listingId })}
      />
    </Slab>
  );
}
