import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks/useToast';
import { useOpenThreadMutation } from '../../store/api/messageApi';
import ActionButton from '../kit/ActionButton';

export default function MessageSellerButton({ listingId }: { listingId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const [openThread, { isLoading }] = useOpenThreadMutation();

  const showThread = async (): Promise<void> => {
    const { data, error } = await openThread({ listingId });
    if (data) navigation.navigate('Thread', data, { pop: true });
    else toast.failure(error);
  };

  return (
    <ActionButton
      fill
      needsNetwork
      label={t('messages.messageSeller')}
      busy={isLoading}
      onPress={showThread}
    />
  );
}
