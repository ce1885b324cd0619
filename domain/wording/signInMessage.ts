import { inEveryLanguage, type Language } from '../language';
import { CODE_LIFETIME } from '../signInCode';
import { MINUTE } from '../time';

const MINUTES = CODE_LIFETIME / MINUTE;

export function signInMessage(code: string, lang: Language): string {
  return inEveryLanguage({
    en: { sms: `${code} is your Pakka code. It works for ${MINUTES} minutes. Do not share it.` },
    hi: { sms: `${code} आपका Pakka कोड है। ${MINUTES} मिनट तक मान्य। किसी को न बताएँ।` },
    te: { sms: `${code} మీ Pakka కోడ్. ${MINUTES} నిమిషాలు చెల్లుతుంది. ఎవరికీ చెప్పకండి.` },
  })[lang].sms;
}
