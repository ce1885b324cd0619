import { inEveryLanguage } from '../../../domain/language';

export const compare = inEveryLanguage({
  en: {
    title: 'Compare launches',
    add: 'Compare',
    empty: 'Add launches to compare.',
    emptyText: 'Open a new launch and tap Compare.',
    oneMore: 'Add one more launch to see them side by side.',
    full: 'Four launches fit side by side. Remove one to make room for another.',
    find: 'Find new launches',
    best: 'Best',
  },
  hi: {
    title: 'लॉन्च की तुलना',
    add: 'तुलना करें',
    empty: 'तुलना के लिए लॉन्च जोड़ें।',
    emptyText: 'कोई नया लॉन्च खोलकर “तुलना करें” दबाएँ।',
    oneMore: 'साथ-साथ देखने के लिए एक और लॉन्च जोड़ें।',
    full: 'एक साथ चार लॉन्च आते हैं। नया जोड़ने के लिए एक हटाएँ।',
    find: 'नए लॉन्च खोजें',
    best: 'सबसे अच्छा',
  },
  te: {
    title: 'లాంచ్‌ల పోలిక',
    add: 'పోల్చండి',
    empty: 'పోల్చడానికి లాంచ్‌లను చేర్చండి.',
    emptyText: 'కొత్త లాంచ్ తెరిచి “పోల్చండి” నొక్కండి.',
    oneMore: 'పక్కపక్కన చూడటానికి మరో లాంచ్ చేర్చండి.',
    full: 'ఒకేసారి నాలుగు లాంచ్‌లు పడతాయి. మరొకటి చేర్చడానికి ఒకటి తీసివేయండి.',
    find: 'కొత్త లాంచ్‌లు వెతకండి',
    best: 'ఉత్తమం',
  },
});
