import { useState } from 'react';
import { RESEND_DELAY } from '../../domain/signInCode';
import type { Millis } from '../../domain/time';
import { useServices } from '../contexts/ServicesContext';
import { useRequestCodeMutation, useSignInMutation } from '../store/api/accountApi';
import { useLanguage } from './useLanguage';

export interface SentCode {
  phone: string;
  resendAt: Millis;
}

export interface SignIn {
  typedPhone: string;
  typePhone: (text: string) => void;
  /** Null while the user is still giving their number. */
  sent: SentCode | null;
  error: unknown;
  sending: boolean;
  verifying: boolean;
  sendCode: () => Promise<void>;
  verify: (code: string) => Promise<void>;
  changeNumber: () => void;
}

export function useSignIn(): SignIn {
  const lang = useLanguage();
  const { device } = useServices();
  const [typedPhone, setTypedPhone] = useState('');
  const [sent, setSent] = useState<SentCode | null>(null);
  const [requestCode, request] = useRequestCodeMutation();
  const [signIn, attempt] = useSignInMutation();

  return {
    typedPhone,
    typePhone(text) {
      if (request.isError) request.reset();
      setTypedPhone(text);
    },
    sent,
    error: attempt.error ?? request.error,
    sending: request.isLoading,
    verifying: attempt.isLoading || attempt.isSuccess,
    async sendCode() {
      if (request.isLoading) return;
      attempt.reset();
      const { data } = await requestCode({ phone: typedPhone, lang });
      if (data) setSent({ phone: data.phone, resendAt: Date.now() + RESEND_DELAY });
      else device.vibrate('warning');
    },
    async verify(code) {
      if (!sent || attempt.isLoading) return;
      const { error } = await signIn({ phone: sent.phone, code });
      device.vibrate(error ? 'error' : 'success');
    },
    changeNumber() {
      request.reset();
      attempt.reset();
      setSent(null);
    },
  };
}
