import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../contexts/ProfileContext';
import { useApplicationQuery } from '../../store/api/accountApi';
import MenuRow from '../kit/MenuRow';

export default function SellingRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, sellerVerified } = useProfile();
  const { data: application } = useApplicationQuery(id, { skip: sellerVerified });
  const applied = application === null ? 'none' : application?.status;
  const state = sellerVerified ? 'verified' : applied;
  return (
    <>
      <MenuRow
        icon="business-outline"
        label={t('dashboard.title')}
        onPress={() => navigation.navigate('SellerDashboard')}
      />
      <MenuRow
        icon="shield-checkmark-outline"
        tone={sellerVerified ? 'good' : 'plain'}
        label={t('verification.title')}
        note={state && t(`verification.states.${state}`)}
        onPress={() => navigation.navigate('SellerVerification')}
      />
    </>
  );
}
