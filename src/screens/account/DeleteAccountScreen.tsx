import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DELETE_CONFIRMATION } from '../../../domain/user';
import TextField from '../../components/form/TextField';
import ActionButton from '../../components/kit/ActionButton';
import Page from '../../components/kit/Page';
import RefusalNotice from '../../components/kit/RefusalNotice';
import Scroller from '../../components/kit/Scroller';
import Slab from '../../components/kit/Slab';
import Words from '../../components/kit/Words';
import { useAppDispatch } from '../../hooks/useStore';
import { useDeleteAccountMutation } from '../../store/api/accountApi';
import { endSession } from '../../store/effects/session';

export default function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [confirmation, setConfirmation] = useState('');
  const [deleteAccount, { isLoading, error }] = useDeleteAccountMutation();

  const confirmDeletion = async (): Promise<void> => {
    const result = await deleteAccount({ confirmation: DELETE_CONFIRMATION });
    if (!result.error) await dispatch(endSession());
  };

  const footer = (
    <>
      <RefusalNotice error={error} />
      <ActionButton
        needsNetwork
        look="danger"
        label={t('profile.deleteForever')}
        busy={isLoading}
        disabled={confirmation.trim().toUpperCase() !== DELETE_CONFIRMATION}
        onPress={confirmDeletion}
      />
    </>
  );

  return (
    <Page title={t('profile.deleteAccount')} footer={footer}>
      <Scroller>
        {(['deleted', 'retained'] as const).map(section => (
          <Slab key={section} title={t(`legal.privacy.${section}.title`)}>
            <Words type="small">{t(`legal.privacy.${section}.text`)}</Words>
          </Slab>
        ))}
        <Slab>
          <TextField
            label={t('profile.typeDelete')}
            autoCapitalize="characters"
            autoCorrect={false}
            value={confirmation}
            onChangeText={setConfirmation}
          />
        </Slab>
      </Scroller>
    </Page>
  );
}
