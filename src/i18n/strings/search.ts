import { inEveryLanguage } from '../../../domain/language';

export const search = inEveryLanguage({
  en: {
    greeting: 'Hello, {{name}}',
    caption: 'Checked homes in Hyderabad',
    bar: 'Search a locality',
    modeLabel: 'Buy or rent',
    modes: { sale: 'Buy', rent: 'Rent' },
    empty: 'No verified listings match. Widen budget or locality.',
    clearFilters: 'Clear filters',
    noLocality: 'No such locality in Hyderabad. Try another spelling or a place nearby.',
  },
  hi: {
    greeting: 'नमस्ते, {{name}}',
    caption: 'हैदराबाद के जाँचे हुए घर',
    bar: 'इलाका खोजें',
    modeLabel: 'ख़रीदें या किराये पर लें',
    modes: { sale: 'ख़रीदें', rent: 'किराया' },
    empty: 'कोई सत्यापित लिस्टिंग नहीं मिली। बजट या इलाका बढ़ाएँ।',
    clearFilters: 'फ़िल्टर हटाएँ',
    noLocality: 'हैदराबाद में ऐसा इलाका नहीं मिला। दूसरी वर्तनी या पास की जगह आज़माएँ।',
  },
  te: {
    greeting: 'నమస్తే, {{name}}',
    caption: 'హైదరాబాద్‌లో తనిఖీ చేసిన ఇళ్లు',
    bar: 'ప్రాంతం వెతకండి',
    modeLabel: 'కొనుగోలు లేదా అద్దె',
    modes: { sale: 'కొనుగోలు', rent: 'అద్దె' },
    empty: 'ధృవీకరించిన లిస్టింగ్‌లు ఏవీ సరిపోలేదు. బడ్జెట్ లేదా ప్రాంతం పెంచండి.',
    clearFilters: 'ఫిల్టర్లు తీసివేయండి',
    noLocality: 'హైదరాబాద్‌లో ఆ ప్రాంతం దొరకలేదు. మరోలా రాసి లేదా దగ్గరి ప్రాంతంతో చూడండి.',
  },
});
