import { inEveryLanguage } from '../../../domain/language';

export const shortlist = inEveryLanguage({
  en: {
    add: 'Shortlist',
    remove: 'Remove from shortlist',
    empty: 'Nothing shortlisted yet',
    emptyText: 'Tap the heart on a home to keep it here. It opens even offline.',
    browse: 'Browse homes',
  },
  hi: {
    add: 'शॉर्टलिस्ट करें',
    remove: 'शॉर्टलिस्ट से हटाएँ',
    empty: 'शॉर्टलिस्ट अभी खाली है',
    emptyText: 'किसी घर पर दिल दबाकर उसे यहाँ रखें। वह ऑफ़लाइन भी खुलेगा।',
    browse: 'घर देखें',
  },
  te: {
    add: 'షార్ట్‌లిస్ట్ చేయండి',
    remove: 'షార్ట్‌లిస్ట్ నుంచి తీసివేయండి',
    empty: 'షార్ట్‌లిస్ట్ ఇంకా ఖాళీగా ఉంది',
    emptyText: 'ఇంటిపై హార్ట్ నొక్కితే ఇక్కడ ఉంటుంది. ఆఫ్‌లైన్‌లో కూడా చూడవచ్చు.',
    browse: 'ఇళ్లు చూడండి',
  },
});
