import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Loadable } from '../../hooks/loadable';
import { useOnline } from '../../hooks/useOnline';
import { wordRefusal } from '../../i18n/wordRefusal';
import ActionButton from './ActionButton';
import Signpost from './Signpost';
import Waiting from './Waiting';

/** What a screen shows while it has no data: a spinner, the offline state or the failure. */
export default function NotLoaded({ query }: { query: Loadable }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  if (!online) {
    return (
      <Signpost
        icon="cloud-offline-outline"
        title={t('common.offlineTitle')}
        text={t('common.offlineText')}
      />
    );
  }
  if (!query.error) return <Waiting />;
  return (
    <Signpost
      icon="alert"
      tone="bad"
      title={t('common.loadFailed')}
      text={wordRefusal(t, query.error)}>
      <ActionButton label={t('common.retry')} busy={query.isFetching} onPress={query.refetch} />
    </Signpost>
  );
}
