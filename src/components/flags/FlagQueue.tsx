import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../domain/queries/querySpec';
import { useToast } from '../../hooks/useToast';
import { useFlagsInfiniteQuery, useResolveFlagMutation } from '../../store/api/reviewApi';
import CardList from '../kit/CardList';
import EmptyQueue from '../review/EmptyQueue';
import ReasonSheet from '../review/ReasonSheet';
import FlagCard, { type Sanction } from './FlagCard';

export default function FlagQueue(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const query = useFlagsInfiniteQuery();
  const [resolveFlag] = useResolveFlagMutation();
  const [pending, setPending] = useState<{ flagId: string; action: Sanction }>();

  return (
    <>
      <CardList
        query={query}
        items={query.data && itemsOf(query.data)}
        keyExtractor={flag => flag.id}
        empty={<EmptyQueue />}
        renderItem={({ item: flag }) => (
          <FlagCard
            flag={flag}
            onDismiss={() =>
              toast.outcome(resolveFlag({ flagId: flag.id, action: 'dismiss', reason: '' }))
            }
            onSanction={action => setPending({ flagId: flag.id, action })}
          />
        )}
      />
      {pending && (
        <ReasonSheet
          title={t(`flags.${pending.action}`)}
          text={t(`flags.${pending.action}Text`)}
          onConfirm={reason => resolveFlag({ ...pending, reason }).unwrap()}
          onClose={() => setPending(undefined)}
        />
      )}
    </>
  );
}
