import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Listing } from '../../../domain/listing/listing';
import { useProfile } from '../../contexts/ProfileContext';
import FlagSheet from '../flags/FlagSheet';
import ActionButton from '../kit/ActionButton';
import Avatar from '../kit/Avatar';
import Column from '../kit/Column';
import Pill from '../kit/Pill';
import Row from '../kit/Row';
import Slab from '../kit/Slab';
import Words from '../kit/Words';
import ConfirmedAgo from './ConfirmedAgo';

export default function SellerSlab({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
  const canReport = useProfile().id !== listing.sellerId && listing.status === 'live';
  const [isReporting, setIsReporting] = useState(false);
  return (
    <Slab>
      <Row gap="md">
        <Avatar name={listing.sellerName} />
        <Column fill gap="xs">
          <Words type="row">{listing.sellerName}</Words>
          <Row wrap>
            <Pill tone="good" icon="shield-checkmark" label={t('listing.verifiedSeller')} />
            <Pill tone="plain" label={t(`words.sellerKind.${listing.sellerKind}`)} />
          </Row>
          <ConfirmedAgo listing={listing} />
        </Column>
      </Row>
      {canReport && (
        <ActionButton
          look="link"
          icon="flag-outline"
          label={t('flags.reportListing')}
          onPress={() => setIsReporting(true)}
        />
      )}
      {isReporting && (
        <FlagSheet kind="listing" subjectId={listing.id} onClose={() => setIsReporting(false)} />
      )}
    </Slab>
  );
}
