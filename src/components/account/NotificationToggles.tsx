import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toggled } from '../../../domain/lists';
import { PUSH_TOPICS } from '../../../domain/push';
import { useProfile } from '../../contexts/ProfileContext';
import { useServices } from '../../contexts/ServicesContext';
import { useOnline } from '../../hooks/useOnline';
import { useAppSelector } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { useChangeProfileMutation } from '../../store/api/accountApi';
import ActionButton from '../kit/ActionButton';
import Notice from '../kit/Notice';
import Slab from '../kit/Slab';
import SwitchRow from '../kit/SwitchRow';

export default function NotificationToggles(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { vendors, device } = useServices();
  const profile = useProfile();
  const hasToken = useAppSelector(state => state.push.token !== null);
  const isOnline = useOnline();
  const [changeProfile, { isLoading, originalArgs }] = useChangeProfileMutation();
  const mutedTopics = (isLoading && originalArgs?.mutedTopics) || profile.mutedTopics;

  return (
    <Slab title={t('profile.notifications')}>
      {!vendors.pushService && <Notice tone="plain" text={t('profile.pushUnavailable')} />}
      {vendors.pushService && !hasToken && isOnline && (
        <Notice tone="plain" text={t('profile.pushDenied')}>
          <ActionButton
            look="link"
            label={t('common.openSettings')}
            onPress={device.permissions.openSettings}
          />
        </Notice>
      )}
      {PUSH_TOPICS.map(topic => (
        <SwitchRow
          key={topic}
          label={t(`profile.topics.${topic}`)}
          isOn={!mutedTopics.includes(topic)}
          disabled={!isOnline}
          onToggle={() =>
            toast.outcome(
              changeProfile({ userId: profile.id, mutedTopics: toggled(mutedTopics, topic) }),
            )
          }
        />
      ))}
    </Slab>
  );
}
