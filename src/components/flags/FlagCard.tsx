import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Flag } from '../../../domain/flags';
import { useListingQuery } from '../../store/api/searchApi';
import ActionButton from '../kit/ActionButton';
import ButtonRow from '../kit/ButtonRow';
import Slab from '../kit/Slab';
import Words from '../kit/Words';
import ListingRow from '../listing/ListingRow';
import StatusPill from '../listing/StatusPill';
import SubmittedAgo from '../review/SubmittedAgo';

export type Sanction = 'takeDown' | 'revokeSeller';

const SANCTIONS: Sanction[] = ['takeDown', 'revokeSeller'];

interface Props {
  flag: Flag;
  onDismiss: () => void;
  onSanction: (action: Sanction) => void;
}

function FlaggedListing({ listingId }: { listingId: string }): ReactElement | null {
  const navigation = useNavigation();
  const { currentData: listing } = useListingQuery(listingId);
  if (!listing) return null;
  return (
    <ListingRow listing={listing} onPress={() => navigation.navigate('Listing', { listingId })}>
      <Words type="small" color="muted">
        {listing.sellerName}
      </Words>
      <StatusPill status={listing.status} />
    </ListingRow>
  );
}

export default function FlagCard({ flag, onDismiss, onSanction }: Props): ReactElement {
  const { t } = useTranslation();
  const { kind, reason, note, listingId, excerpt } = flag;

  return (
    <Slab title={`${t(`flags.kinds.${kind}`)}: ${t(`flags.reasons.${reason}`)}`} note={note}>
      <SubmittedAgo at={flag.submittedAt} />
      {listingId !== null && <FlaggedListing listingId={listingId} />}
      {excerpt.map(({ isFromReporter, text }, index) => (
        <Words key={index} type="small" selectable>
          <Words type="smallStrong">
            {t(isFromReporter ? 'flags.reporter' : 'flags.reported')}:{' '}
          </Words>
          {text}
        </Words>
      ))}
      <ButtonRow>
        <ActionButton
          fill
          needsNetwork
          look="quiet"
          label={t('flags.dismiss')}
          onPress={onDismiss}
        />
        {listingId !== null &&
          SANCTIONS.map(action => (
            <ActionButton
              key={action}
              fill
              needsNetwork
              look="dark"
              label={t(`flags.${action}`)}
              onPress={() => onSanction(action)}
            />
          ))}
      </ButtonRow>
    </Slab>
  );
}
