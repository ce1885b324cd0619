import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toAsciiDigits } from '../../../domain/digits';
import { formatMobile } from '../../../domain/phone';
import { CODE_LENGTH } from '../../../domain/signInCode';
import { theme } from '../../constants/theme';
import { useSecondsUntil } from '../../hooks/useSeconds';
import type { SentCode, SignIn } from '../../hooks/useSignIn';
import { wordRefusal } from '../../i18n/wordRefusal';
import TextField from '../form/TextField';
import ActionButton from '../kit/ActionButton';
import Column from '../kit/Column';
import Row from '../kit/Row';
import Words from '../kit/Words';

interface Props {
  signIn: SignIn;
  sent: SentCode;
}

export default function CodeStep({ signIn, sent }: Props): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const seconds = useSecondsUntil(sent.resendAt);

  // The message starts with the code, so pasting all of it works too.
  const enter = (text: string): void => {
    const digits = toAsciiDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) void signIn.verify(digits);
  };
  const resend = (): void => {
    setCode('');
    void signIn.sendCode();
  };

  return (
    <>
      <Column>
        <Words type="title" role="heading" centered>
          {t('signIn.codeTitle')}
        </Words>
        <Words type="small" color="muted" centered>
          {t('signIn.codeSent', { phone: formatMobile(sent.phone) })}
        </Words>
      </Column>
      <TextField
        autoFocus
        label={t('signIn.code')}
        error={signIn.error ? wordRefusal(t, signIn.error) : undefined}
        value={code}
        onChangeText={enter}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
      />
      <ActionButton
        needsNetwork
        label={t('signIn.verify')}
        busy={signIn.verifying}
        disabled={code.length < CODE_LENGTH}
        onPress={() => signIn.verify(code)}
      />
      <Row wrap spread>
        <ActionButton look="link" label={t('signIn.changeNumber')} onPress={signIn.changeNumber} />
        <ActionButton
          needsNetwork
          look="link"
          label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
          disabled={seconds > 0}
          busy={signIn.sending}
          onPress={resend}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: theme.type.title.fontSize, letterSpacing: 8, textAlign: 'center' },
});
