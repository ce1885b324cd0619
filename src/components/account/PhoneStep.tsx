import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_TYPED_PHONE_LENGTH } from '../../../domain/calls/accountCalls';
import type { SignIn } from '../../hooks/useSignIn';
import { wordRefusal } from '../../i18n/wordRefusal';
import TextField from '../form/TextField';
import ActionButton from '../kit/ActionButton';
import LanguageChoice from './LanguageChoice';
import LegalLinks from './LegalLinks';

export default function PhoneStep({ signIn }: { signIn: SignIn }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <LanguageChoice />
      <TextField
        label={t('signIn.phone')}
        hint={t('signIn.phoneHint')}
        error={signIn.error ? wordRefusal(t, signIn.error) : undefined}
        value={signIn.typedPhone}
        onChangeText={signIn.typePhone}
        onSubmitEditing={signIn.sendCode}
        maxLength={MAX_TYPED_PHONE_LENGTH}
        inputMode="tel"
        autoComplete="tel"
      />
      <ActionButton
        needsNetwork
        label={t('signIn.sendCode')}
        busy={signIn.sending}
        onPress={signIn.sendCode}
      />
      <LegalLinks />
    </>
  );
}
