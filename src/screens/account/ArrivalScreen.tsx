import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionButton from '../../components/kit/ActionButton';
import Signpost from '../../components/kit/Signpost';
import Waiting from '../../components/kit/Waiting';
import { useOnline } from '../../hooks/useOnline';
import { useSecondsUntil } from '../../hooks/useSeconds';
import { useAppDispatch } from '../../hooks/useStore';
import { DEADLINE } from '../../services/deadline';
import { endSession } from '../../store/effects/session';

/** Between signing in and the profile's arrival, which is tried for until it comes. */
export default function ArrivalScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const online = useOnline();
  const [expectedBy] = useState(() => Date.now() + DEADLINE);
  if (useSecondsUntil(expectedBy) > 0 && online) return <Waiting />;
  return (
    <Signpost
      icon="cloud-offline-outline"
      title={t('common.loadFailed')}
      text={t('common.offlineText')}>
      <ActionButton
        look="dark"
        label={t('profile.signOut')}
        onPress={() => dispatch(endSession())}
      />
    </Signpost>
  );
}
