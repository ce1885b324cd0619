import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { newProfileSchema } from '../../../domain/calls/accountCalls';
import { CHOSEN_ROLES, MAX_NAME_LENGTH } from '../../../domain/user';
import DuskPanel from '../../components/account/DuskPanel';
import LegalLinks from '../../components/account/LegalLinks';
import FormCheck from '../../components/form/FormCheck';
import FormChoices from '../../components/form/FormChoices';
import FormText from '../../components/form/FormText';
import ActionButton from '../../components/kit/ActionButton';
import ButtonRow from '../../components/kit/ButtonRow';
import Column from '../../components/kit/Column';
import RefusalNotice from '../../components/kit/RefusalNotice';
import Words from '../../components/kit/Words';
import { useLanguage } from '../../hooks/useLanguage';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAppDispatch } from '../../hooks/useStore';
import { useCreateProfileMutation } from '../../store/api/accountApi';
import { endSession } from '../../store/effects/session';

const BLANK = { name: '', role: 'seeker', acceptsTerms: false };

export default function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const lang = useLanguage();
  const dispatch = useAppDispatch();
  const { control, handleSubmit } = useSchemaForm(newProfileSchema, BLANK);
  const [createProfile, { isLoading, isSuccess, error }] = useCreateProfileMutation();
  return (
    <DuskPanel>
      <Words type="title" role="heading" centered>
        {t('signIn.welcome')}
      </Words>
      <FormText
        control={control}
        name="name"
        label={t('signIn.name')}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormChoices
        segmented
        control={control}
        name="role"
        label={t('signIn.role')}
        hint={t('signIn.roleHint')}
        values={CHOSEN_ROLES}
        labelOf={role => t(`signIn.roles.${role}`)}
      />
      <Column>
        <FormCheck control={control} name="acceptsTerms" label={t('signIn.consent')} />
        <LegalLinks />
      </Column>
      <RefusalNotice error={error} />
      <ButtonRow>
        <ActionButton
          fill
          look="quiet"
          label={t('common.cancel')}
          onPress={() => dispatch(endSession())}
        />
        <ActionButton
          fill
          needsNetwork
          label={t('signIn.start')}
          busy={isLoading || isSuccess}
          onPress={handleSubmit(profile => createProfile({ ...profile, lang }))}
        />
      </ButtonRow>
    </DuskPanel>
  );
}
