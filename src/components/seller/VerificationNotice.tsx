import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../contexts/ProfileContext';
import ActionButton from '../kit/ActionButton';
import Notice from '../kit/Notice';

/** Shows an unverified seller the way to verification. */
export default function VerificationNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (useProfile().sellerVerified) return null;
  return (
    <Notice tone="caution" text={t('verification.needed')}>
      <ActionButton
        look="dark"
        label={t('verification.start')}
        onPress={() => navigation.navigate('SellerVerification')}
      />
    </Notice>
  );
}
