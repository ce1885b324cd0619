import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AUDIT_ACTIONS,
  LISTING_ACTIONS,
  type AuditAction,
  type AuditEntry,
} from '../../../domain/audit';
import { isOneOf } from '../../../domain/lists';
import { itemsOf } from '../../../domain/queries/querySpec';
import { useProfile } from '../../contexts/ProfileContext';
import { useLanguage } from '../../hooks/useLanguage';
import { formatTime, wordDate } from '../../i18n/dates';
import { useAuditLogInfiniteQuery } from '../../store/api/reviewApi';
import FormSelect from '../form/FormSelect';
import CardList from '../kit/CardList';
import Column from '../kit/Column';
import RoundButton from '../kit/RoundButton';
import Row from '../kit/Row';
import Signpost from '../kit/Signpost';
import Slab from '../kit/Slab';
import Words from '../kit/Words';

const ACTOR_ID_LENGTH = 8;

function AuditCard({ entry }: { entry: AuditEntry }): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const navigation = useNavigation();
  const { action, actorId, subjectId, note, createdAt } = entry;
  const actor = actorId === useProfile().id ? t('messages.you') : actorId.slice(-ACTOR_ID_LENGTH);

  return (
    <Slab gap="xs">
      <Row spread>
        <Column fill>
          <Words type="row">{t(`review.actions.${action}`)}</Words>
          <Words
            type="caption"
            color="muted">{`${wordDate(createdAt, lang)}, ${formatTime(createdAt, lang)} · ${actor}`}</Words>
        </Column>
        {isOneOf(LISTING_ACTIONS, action) && (
          <RoundButton
            icon="home-outline"
            ground="tile"
            label={t('review.openListing')}
            onPress={() => navigation.navigate('Listing', { listingId: subjectId })}
          />
        )}
      </Row>
      {!!note && (
        <Words type="small" selectable>
          {note}
        </Words>
      )}
    </Slab>
  );
}

export default function AuditLog(): ReactElement {
  const { t } = useTranslation();
  const { control, watch } = useForm<{ action: AuditAction | 'all' }>({
    defaultValues: { action: 'all' },
  });
  const action = watch('action');
  const query = useAuditLogInfiniteQuery(action === 'all' ? null : action);

  return (
    <CardList
      query={query}
      items={query.currentData && itemsOf(query.currentData)}
      keyExtractor={entry => entry.id}
      renderItem={({ item }) => <AuditCard entry={item} />}
      header={
        <FormSelect
          control={control}
          name="action"
          label={t('review.decision')}
          values={['all', ...AUDIT_ACTIONS] as const}
          labelOf={value => (value === 'all' ? t('common.all') : t(`review.actions.${value}`))}
        />
      }
      empty={<Signpost icon="receipt-outline" title={t('review.noDecisions')} />}
    />
  );
}
