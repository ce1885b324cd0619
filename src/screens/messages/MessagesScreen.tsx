import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Page from '../../components/kit/Page';
import ThreadList from '../../components/messages/ThreadList';

export default function MessagesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page isTab title={t('common.tabs.Messages')}>
      <ThreadList />
    </Page>
  );
}
