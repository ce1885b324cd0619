import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Page from '../../components/kit/Page';
import ThreadList from '../../components/messages/ThreadList';
import type { ScreenProps } from '../../navigation/routes';

export default function EnquiriesScreen({ route }: ScreenProps<'Enquiries'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('messages.enquiries')}>
      <ThreadList listingId={route.params.listingId} />
    </Page>
  );
}
