import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/kit/ActionButton';
import NotLoaded from '../../components/kit/NotLoaded';
import Page from '../../components/kit/Page';
import Scroller from '../../components/kit/Scroller';
import Signpost from '../../components/kit/Signpost';
import Slab from '../../components/kit/Slab';
import ApplicationForm from '../../components/seller/ApplicationForm';
import { useProfile } from '../../contexts/ProfileContext';
import type { ScreenProps } from '../../navigation/routes';
import { useApplicationQuery } from '../../store/api/accountApi';

export default function SellerVerificationScreen({
  navigation,
}: ScreenProps<'SellerVerification'>): ReactElement {
  const { t } = useTranslation();
  const { id, sellerVerified, verifiedName } = useProfile();
  const query = useApplicationQuery(id);
  const application = query.data;

  if (!sellerVerified && (application === null || application?.status === 'refused')) {
    return <ApplicationForm earlier={application} />;
  }
  const done = <ActionButton label={t('common.done')} onPress={navigation.goBack} />;
  return (
    <Page title={t('verification.title')} footer={done}>
      {sellerVerified || application ? (
        <Scroller>
          <Slab>
            <Signpost
              tone="good"
              icon={sellerVerified ? 'shield-checkmark' : 'hourglass-outline'}
              title={t(`verification.states.${sellerVerified ? 'verified' : 'pending'}`)}
              text={
                sellerVerified
                  ? t('verification.verifiedText', { name: verifiedName ?? '' })
                  : t('verification.pendingText')
              }
            />
          </Slab>
        </Scroller>
      ) : (
        <NotLoaded query={query} />
      )}
    </Page>
  );
}
