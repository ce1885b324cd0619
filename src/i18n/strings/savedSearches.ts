import { inEveryLanguage } from '../../../domain/language';

export const savedSearches = inEveryLanguage({
  en: {
    title: 'Saved searches',
    save: 'Save search',
    saved: 'Search saved',
    confirmation: 'We will notify you when a new listing matches.',
    notify: 'Notify me',
    empty: 'No saved searches',
    emptyText: 'Set filters on Home, or ask the advisor, then choose Save search.',
  },
  hi: {
    title: 'सहेजी खोजें',
    save: 'खोज सहेजें',
    saved: 'खोज सहेजी गई',
    confirmation: 'मिलती हुई नई लिस्टिंग आने पर हम बताएँगे।',
    notify: 'मुझे सूचना दें',
    empty: 'कोई सहेजी खोज नहीं',
    emptyText: 'होम पर फ़िल्टर लगाएँ या सलाहकार से पूछें, फिर “खोज सहेजें” चुनें।',
  },
  te: {
    title: 'సేవ్ చేసిన శోధనలు',
    save: 'శోధన సేవ్',
    saved: 'సేవ్ అయింది',
    confirmation: 'సరిపోయే కొత్త లిస్టింగ్ వస్తే తెలియజేస్తాం.',
    notify: 'నాకు తెలియజేయండి',
    empty: 'సేవ్ చేసిన శోధనలు లేవు',
    emptyText: 'హోమ్‌లో ఫిల్టర్లు పెట్టండి లేదా సలహాదారును అడగండి, తర్వాత “శోధన సేవ్” ఎంచుకోండి.',
  },
});
