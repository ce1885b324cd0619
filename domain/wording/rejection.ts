import { inEveryLanguage, type Language } from '../language';
import type { Rejection } from '../listing/review';

const GROUNDS = inEveryLanguage({
  en: {
    rera: 'RERA check failed: the registration could not be confirmed.',
    waterBody: 'Water-body check failed: the site is in a restricted lake or buffer zone.',
    ownership: 'Ownership check failed: the papers do not show the stated owner.',
  },
  hi: {
    rera: 'RERA जाँच विफल: पंजीकरण की पुष्टि नहीं हो सकी।',
    waterBody: 'जलाशय जाँच विफल: यह जगह प्रतिबंधित झील या बफ़र क्षेत्र में है।',
    ownership: 'मालिकाना जाँच विफल: काग़ज़ों में बताए गए मालिक का नाम नहीं है।',
  },
  te: {
    rera: 'RERA తనిఖీ విఫలమైంది: రిజిస్ట్రేషన్‌ను నిర్ధారించలేకపోయాం.',
    waterBody: 'జలవనరుల తనిఖీ విఫలమైంది: ఈ స్థలం నిషేధిత చెరువు లేదా బఫర్ జోన్‌లో ఉంది.',
    ownership: 'యాజమాన్య తనిఖీ విఫలమైంది: పత్రాల్లో చెప్పిన యజమాని పేరు లేదు.',
  },
});

export function describeRejection({ grounds, note }: Rejection, lang: Language): string {
  return [...grounds.map(ground => GROUNDS[lang][ground]), note].join(' ').trim();
}
