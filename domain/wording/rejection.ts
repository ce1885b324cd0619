import { inEveryLanguage, type Language } from '../language';
import type { Rejection } from '../listing/review';

const GROUNDS = inEveryLanguage({
  en: {
    rera: 'RERA check failed: the registration could not be confirmed.',
    waterBody: 'Water-body check failed: the site is in a restricted lake or buffer zone.',
    ownership: 'Ownership check failed: the papers do not show the stated owner.',
    papersUnreadable: 'The papers cannot be read. Add clearer copies.',
    papersMissing: 'A paper or some of its pages are missing.',
    detailsMismatch: 'The details do not match the papers.',
    photosUnsuitable: 'The photos must show this property, with no contact details.',
    duplicate: 'This property is already listed.',
    reported: 'A reviewer took this listing down after a user’s report.',
  },
  hi: {
    rera: 'RERA जाँच विफल: पंजीकरण की पुष्टि नहीं हो सकी।',
    waterBody: 'जलाशय जाँच विफल: यह जगह प्रतिबंधित झील या बफ़र क्षेत्र में है।',
    ownership: 'मालिकाना जाँच विफल: काग़ज़ों में बताए गए मालिक का नाम नहीं है।',
    papersUnreadable: 'काग़ज़ पढ़े नहीं जा रहे। साफ़ प्रतियाँ जोड़ें।',
    papersMissing: 'कोई काग़ज़ या उसके कुछ पन्ने नहीं हैं।',
    detailsMismatch: 'विवरण काग़ज़ों से मेल नहीं खाता।',
    photosUnsuitable: 'फ़ोटो इसी प्रॉपर्टी के हों, और उनमें संपर्क विवरण न हो।',
    duplicate: 'यह प्रॉपर्टी पहले से लिस्ट है।',
    reported: 'एक शिकायत के बाद समीक्षक ने यह लिस्टिंग हटा दी।',
  },
  te: {
    rera: 'RERA తనిఖీ విఫలమైంది: రిజిస్ట్రేషన్‌ను నిర్ధారించలేకపోయాం.',
    waterBody: 'జలవనరుల తనిఖీ విఫలమైంది: ఈ స్థలం నిషేధిత చెరువు లేదా బఫర్ జోన్‌లో ఉంది.',
    ownership: 'యాజమాన్య తనిఖీ విఫలమైంది: పత్రాల్లో చెప్పిన యజమాని పేరు లేదు.',
    papersUnreadable: 'పత్రాలు చదవలేకపోతున్నాం. స్పష్టమైన కాపీలు చేర్చండి.',
    papersMissing: 'ఒక పత్రం లేదా దాని పేజీలు కొన్ని లేవు.',
    detailsMismatch: 'వివరాలు పత్రాలతో సరిపోలడం లేదు.',
    photosUnsuitable: 'ఫోటోలు ఈ ఆస్తివే అయి ఉండాలి, వాటిలో సంప్రదింపు వివరాలు ఉండకూడదు.',
    duplicate: 'ఈ ఆస్తి ఇప్పటికే లిస్ట్ అయింది.',
    reported: 'ఒక ఫిర్యాదు తర్వాత సమీక్షకులు ఈ లిస్టింగ్‌ను తీసివేశారు.',
  },
});

export function describeRejection({ grounds, note }: Rejection, lang: Language): string {
  return [...grounds.map(ground => GROUNDS[lang][ground]), note].join(' ').trim();
}
