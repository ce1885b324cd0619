// Hermes has no Intl.PluralRules, and i18next needs it before it starts.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { LANGUAGES, type Language } from '../../domain/language';
import { SUBJECTS } from './subjects';

type English = { [Subject in keyof typeof SUBJECTS]: (typeof SUBJECTS)[Subject]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: English };
  }
}

/** Each in its own script, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', hi: 'हिन्दी', te: 'తెలుగు' };

const stringsIn = (lang: Language): object =>
  Object.fromEntries(
    Object.entries(SUBJECTS).map(([subject, strings]) => [subject, strings[lang]]),
  );

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: Object.fromEntries(LANGUAGES.map(lang => [lang, { translation: stringsIn(lang) }])),
  // React draws strings as text, so escaping them would show the entities.
  interpolation: { escapeValue: false },
});
