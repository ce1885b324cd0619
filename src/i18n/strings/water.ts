import { inEveryLanguage } from '../../../domain/language';

export const water = inEveryLanguage({
  en: {
    title: 'Water screening',
    reviewerNote: 'The map can flag a site, but never clear one. Check the survey number.',
    notScreened:
      'Not screened against the water map: there is no exact pin, or the map does not cover it.',
    unnamed: 'an unnamed water body',
    zones: {
      inside: 'The pin is inside the mapped outline of {{name}}.',
      buffer: 'The pin is {{distance}} m from {{name}}, within its {{buffer}} m buffer.',
      near: 'The pin is {{distance}} m from {{name}}, outside its {{buffer}} m buffer.',
      'none-mapped': 'No mapped water within 200 m of the pin.',
    },
    legend: 'Blue is the water, and amber its {{buffer}} m buffer.',
    metres: '{{distance}} m',
    source: 'Map of {{date}}: {{source}}',
  },
  hi: {
    title: 'जलाशय स्क्रीनिंग',
    reviewerNote: 'नक़्शा जगह को चिह्नित कर सकता है, मंज़ूर नहीं। सर्वे नंबर जाँचें।',
    notScreened: 'जल नक़्शे से मिलान नहीं हुआ: सटीक पिन नहीं है, या जगह नक़्शे से बाहर है।',
    unnamed: 'एक अनाम जलाशय',
    zones: {
      inside: 'पिन {{name}} की नक़्शे वाली सीमा के अंदर है।',
      buffer: 'पिन {{name}} से {{distance}} मी. दूर, उसके {{buffer}} मी. बफ़र में है।',
      near: 'पिन {{name}} से {{distance}} मी. दूर, उसके {{buffer}} मी. बफ़र से बाहर है।',
      'none-mapped': 'पिन के 200 मी. में नक़्शे पर कोई जलाशय नहीं।',
    },
    legend: 'नीला पानी है, पीला उसका {{buffer}} मी. बफ़र।',
    metres: '{{distance}} मी.',
    source: '{{date}} का नक़्शा: {{source}}',
  },
  te: {
    title: 'జలవనరుల స్క్రీనింగ్',
    reviewerNote: 'మ్యాప్ స్థలాన్ని ఫ్లాగ్ చేయగలదు, క్లియర్ చేయలేదు. సర్వే నంబర్ చూడండి.',
    notScreened: 'నీటి మ్యాప్‌తో సరిచూడలేదు: కచ్చితమైన పిన్ లేదు, లేదా మ్యాప్ పరిధిలో లేదు.',
    unnamed: 'పేరు లేని జలవనరు',
    zones: {
      inside: 'పిన్ {{name}} మ్యాప్ హద్దు లోపల ఉంది.',
      buffer: 'పిన్ {{name}} నుంచి {{distance}} మీ. దూరంలో, దాని {{buffer}} మీ. బఫర్‌లో ఉంది.',
      near: 'పిన్ {{name}} నుంచి {{distance}} మీ. దూరంలో, దాని {{buffer}} మీ. బఫర్ బయట ఉంది.',
      'none-mapped': 'పిన్‌కు 200 మీ. లోపు మ్యాప్‌లో నీరు లేదు.',
    },
    legend: 'నీలం నీరు, పసుపు దాని {{buffer}} మీ. బఫర్.',
    metres: '{{distance}} మీ.',
    source: '{{date}} నాటి మ్యాప్: {{source}}',
  },
});
