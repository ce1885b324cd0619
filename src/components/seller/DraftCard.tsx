import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { localityLabel } from '../../../domain/localities/localities';
import type { DraftSummary } from '../../hooks/useHoldings';
import { useLanguage } from '../../hooks/useLanguage';
import ActionButton from '../kit/ActionButton';
import ButtonRow from '../kit/ButtonRow';
import Column from '../kit/Column';
import Slab from '../kit/Slab';
import Words from '../kit/Words';
import StatusPill from '../listing/StatusPill';

interface Props {
  draft: DraftSummary;
  onDelete: () => void;
}

export default function DraftCard({ draft, onDelete }: Props): ReactElement {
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
      <ButtonRow>
        <ActionButton look="quiet" label={t('common.delete')} onPress={onDelete} />
        <ActionButton
          fill
          look="quiet"
          label={t('dashboard.resume')}
          onPress={() => navigation.navigate('ListingEditor', { listingId: draft.id })}
        />
      </ButtonRow>
    </Slab>
  );
}
