import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListingDetails } from '../../../domain/listing/details';
import { localityLabel } from '../../../domain/localities/localities';
import { useLanguage } from '../../hooks/useLanguage';
import Column from '../kit/Column';
import Pill from '../kit/Pill';
import Row from '../kit/Row';
import Slab from '../kit/Slab';
import Words from '../kit/Words';
import PriceLine from './PriceLine';

export default function Headline({ details }: { details: ListingDetails }): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  return (
    <Slab gap="sm">
      <PriceLine details={details} />
      <Column>
        <Words type="row" role="heading">
          {details.title}
        </Words>
        <Words type="small" color="muted">
          {details.address}, {localityLabel(details.locality, lang)}
        </Words>
      </Column>
      <Row wrap>
        <Pill
          dot
          tone={details.mode === 'sale' ? 'good' : 'info'}
          label={t(`words.mode.${details.mode}`)}
        />
        {details.isNewLaunch && <Pill dot tone="info" label={t('listing.fields.isNewLaunch')} />}
      </Row>
    </Slab>
  );
}
