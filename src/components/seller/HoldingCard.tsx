import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Listing } from '../../../domain/listing/listing';
import { groupDigits } from '../../../domain/money';
import { describeRejection } from '../../../domain/wording/rejection';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { discardDraft } from '../../store/effects/drafts';
import ActionButton from '../kit/ActionButton';
import ButtonRow from '../kit/ButtonRow';
import MenuRow from '../kit/MenuRow';
import Notice from '../kit/Notice';
import Slab from '../kit/Slab';
import ListingRow from '../listing/ListingRow';
import StatusPill from '../listing/StatusPill';
import AvailabilityNotice from './AvailabilityNotice';
import Interest from './Interest';

interface Props {
  listing: Listing;
  onMore: () => void;
}

export default function HoldingCard({ listing, onMore }: Props): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { id: listingId, status, rejection } = listing;
  const hasUnsentEdit = useAppSelector(state => !!state.drafts[listingId]?.unsaved);
  return (
    <Slab testID="holding">
      <ListingRow listing={listing} onPress={() => navigation.navigate('Listing', { listingId })}>
        <StatusPill status={status} />
      </ListingRow>
      {status === 'rejected' && rejection && (
        <Notice tone="bad" text={describeRejection(rejection, lang)} />
      )}
      <AvailabilityNotice listing={listing} />
      {hasUnsentEdit && (
        <Notice tone="info" text={t('dashboard.unsentEdit')}>
          <ActionButton
            look="link"
            label={t('dashboard.discardEdit')}
            onPress={() => dispatch(discardDraft(listingId))}
          />
        </Notice>
      )}
      {!!listing.publishedAt && (
        <>
          <Interest listing={listing} />
          <MenuRow
            icon="chatbubbles-outline"
            tone={listing.enquiryCount > 0 ? 'good' : undefined}
            label={t('dashboard.enquiries', { total: groupDigits(listing.enquiryCount) })}
            onPress={() => navigation.navigate('Enquiries', { listingId })}
          />
        </>
      )}
      <ButtonRow>
        <ActionButton
          fill
          look="quiet"
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('ListingEditor', { listingId })}
        />
        <ActionButton
          fill
          look="quiet"
          icon="ellipsis-horizontal"
          label={t('common.more')}
          onPress={onMore}
        />
      </ButtonRow>
    </Slab>
  );
}
