import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Listing } from '../../../domain/listing/listing';
import Avatar from '../kit/Avatar';
import Column from '../kit/Column';
import Pill from '../kit/Pill';
import Row from '../kit/Row';
import Slab from '../kit/Slab';
import Words from '../kit/Words';

export default function SellerSlab({ listing }: { listing: Listing }): ReactElement {
  const { t } = useTranslation();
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
        </Column>
      </Row>
    </Slab>
  );
}
