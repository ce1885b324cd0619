import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { localityLabel } from '../../../domain/localities/localities';
import type { DraftSummary } from '../../hooks/useHoldings';
import { useLanguage } from '../../hooks/useLanguage';
import ActionButton from '../kit/ActionButton';
import Column from '../kit/Column';
import Slab from '../kit/Slab';
import Words from '../kit/Words';
import StatusPill from '../listing/StatusPill';

export default function DraftCard({ draft }: { draft: DraftSummary }): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const navigation = useNavigation();
  return (
    <Slab testID="holding">
      <Column gap="xs">
        <StatusPill status="draft" />
        <Words type="row">{draft.title || t('dashboard.untitled')}</Words>
        {!!draft.locality && (
          <Words type="small" color="muted">
            {localityLabel(draft.locality, lang)}
          </Words>
        )}
      </Column>
      <ActionButton
        look="quiet"
        label={t('dashboard.resume')}
        onPress={() => navigation.navigate('ListingEditor', { listingId: draft.id })}
      />
    </Slab>
  );
}
