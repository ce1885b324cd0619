import { inEveryLanguage } from '../../../domain/language';

export const profile = inEveryLanguage({
  en: {
    language: 'Language',
    role: 'I use Pakka to',
    signOut: 'Sign out',
    unsentWork: 'Some of your work is only on this phone. Signing out removes it.',
  },
  hi: {
    language: 'भाषा',
    role: 'पक्का पर मेरा काम',
    signOut: 'साइन आउट',
    unsentWork: 'आपका कुछ काम केवल इसी फ़ोन पर है। साइन आउट करने से वह मिट जाएगा।',
  },
  te: {
    language: 'భాష',
    role: 'పక్కాలో నా పని',
    signOut: 'సైన్ అవుట్',
    unsentWork: 'మీ పనిలో కొంత ఈ ఫోన్‌లో మాత్రమే ఉంది. సైన్ అవుట్ చేస్తే అది పోతుంది.',
  },
});
