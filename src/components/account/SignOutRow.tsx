import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { endSession, hasUnsentWork } from '../../store/effects/session';
import ConfirmSheet from '../kit/ConfirmSheet';
import MenuRow from '../kit/MenuRow';

export default function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const wouldLoseWork = useAppSelector(hasUnsentWork);
  const [asking, setAsking] = useState(false);
  const label = t('profile.signOut');
  const signOut = (): Promise<void> => dispatch(endSession());
  return (
    <>
      <MenuRow
        icon="log-out-outline"
        label={label}
        onPress={wouldLoseWork ? () => setAsking(true) : signOut}
      />
      {asking && (
        <ConfirmSheet
          title={label}
          text={t('profile.unsentWork')}
          onConfirm={signOut}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
