import type { Language } from '../language';

const en = {
  help: 'I search Pakka’s verified listings in Hyderabad, and nothing else. Tell me what you want, such as “2 BHK in Kondapur under 80 lakh”.',
  askBudget: 'Happy to look. What is your budget?',
  noLegalOpinion: 'I cannot give a legal opinion.',
  recordedChecks: 'These are the checks that our reviewers recorded.',
  generalChecks: 'Every listing shows its RERA, water-body and ownership checks, with their date.',
  titleReport:
    'For land records, loans, court cases and approvals, open a listing’s full title report and show it to a lawyer.',
  noMatch: 'No verified listing matches that right now.',
  suggestion: 'The smallest change that finds some:',
  noSuggestion: 'Try another size or type of property.',
  anywhere: 'Anywhere in Hyderabad',
  anyLowerPrice: 'Include lower prices',
  includeResale: 'Include resale homes',
  readyToMove: 'Ready to move',
  samePrice: 'the same price',
  formatUnderstood: (filters: string): string => `You asked for: ${filters}.`,
  formatCount: (count: number): string =>
    count === 1 ? 'Here is one verified match.' : `Here are ${count} verified matches.`,
  formatWishesMet: (wishes: string, count: number): string =>
    `Listed as “${wishes}”: ${count || 'none'} of these.`,
  formatComparison: (number: number, differences: string): string =>
    `No. ${number} against No. 1: ${differences}.`,
  formatCheaper: (amount: string): string => `${amount} cheaper`,
  formatDearer: (amount: string): string => `${amount} more`,
  formatSmaller: (area: string): string => `${area} smaller`,
  formatLarger: (area: string): string => `${area} larger`,
  formatDistance: (distance: string, locality: string): string => `${distance} from ${locality}`,
  formatFacing: (direction: string): string => `${direction} facing`,
  formatMarket: (count: number, range: string): string =>
    `${count} listings like No. 1 in its locality typically ask ${range}.`,
};

export const ADVISOR_PHRASES: Record<Language, typeof en> = {
  en,
  hi: {
    help: 'मैं हैदराबाद में पक्का की सत्यापित लिस्टिंग ही खोजता हूँ। बताइए आपको क्या चाहिए, जैसे “कोंडापुर में 80 लाख तक 2 BHK”।',
    askBudget: 'ज़रूर। आपका बजट कितना है?',
    noLegalOpinion: 'मैं क़ानूनी राय नहीं दे सकता।',
    recordedChecks: 'हमारे समीक्षकों ने ये जाँचें दर्ज की हैं।',
    generalChecks: 'हर लिस्टिंग पर RERA, जलाशय और मालिकाना जाँच तारीख़ के साथ दिखती है।',
    titleReport:
      'भूमि रिकॉर्ड, क़र्ज़, मुक़दमों और मंज़ूरियों के लिए लिस्टिंग की पूरी टाइटल रिपोर्ट खोलें और वकील को दिखाएँ।',
    noMatch: 'अभी इससे मिलती कोई सत्यापित लिस्टिंग नहीं है।',
    suggestion: 'इस छोटे बदलाव से कुछ मिलेंगी:',
    noSuggestion: 'कोई और आकार या प्रकार आज़माएँ।',
    anywhere: 'हैदराबाद में कहीं भी',
    anyLowerPrice: 'कम कीमत वाले भी दिखाएँ',
    includeResale: 'रीसेल घर भी दिखाएँ',
    readyToMove: 'रहने के लिए तैयार',
    samePrice: 'वही कीमत',
    formatUnderstood: filters => `आपकी माँग: ${filters}।`,
    formatCount: count => (count === 1 ? 'एक सत्यापित विकल्प मिला।' : `ये रहे ${count} सत्यापित विकल्प।`),
    formatWishesMet: (wishes, count) => `इनमें “${wishes}” वाले: ${count || 'कोई नहीं'}।`,
    formatComparison: (number, differences) => `नंबर 1 की तुलना में नंबर ${number}: ${differences}।`,
    formatCheaper: amount => `${amount} सस्ता`,
    formatDearer: amount => `${amount} महँगा`,
    formatSmaller: area => `${area} छोटा`,
    formatLarger: area => `${area} बड़ा`,
    formatDistance: (distance, locality) => `${locality} से ${distance} दूर`,
    formatFacing: direction => `${direction} मुखी`,
    formatMarket: (count, range) =>
      `उसी इलाके में नंबर 1 जैसी ${count} लिस्टिंग की आम माँगी कीमत: ${range}।`,
  },
  te: {
    help: 'నేను హైదరాబాద్‌లో పక్కా ధృవీకరించిన లిస్టింగ్‌లను మాత్రమే వెతుకుతాను. మీకు ఏం కావాలో చెప్పండి, ఉదాహరణకు “కొండాపూర్‌లో 80 లక్షల లోపు 2 BHK”.',
    askBudget: 'తప్పకుండా. మీ బడ్జెట్ ఎంత?',
    noLegalOpinion: 'నేను న్యాయ సలహా ఇవ్వలేను.',
    recordedChecks: 'మా సమీక్షకులు నమోదు చేసిన తనిఖీలు ఇవి.',
    generalChecks: 'ప్రతి లిస్టింగ్‌లో RERA, జలవనరులు, యాజమాన్య తనిఖీలు తేదీతో సహా కనిపిస్తాయి.',
    titleReport:
      'భూ రికార్డులు, రుణాలు, కోర్టు కేసులు, అనుమతుల కోసం లిస్టింగ్ పూర్తి టైటిల్ రిపోర్ట్ తెరిచి న్యాయవాదికి చూపించండి.',
    noMatch: 'ప్రస్తుతం దీనికి సరిపోయే ధృవీకరించిన లిస్టింగ్ లేదు.',
    suggestion: 'ఈ చిన్న మార్పుతో కొన్ని దొరుకుతాయి:',
    noSuggestion: 'వేరే సైజు లేదా రకం ప్రయత్నించండి.',
    anywhere: 'హైదరాబాద్‌లో ఎక్కడైనా',
    anyLowerPrice: 'తక్కువ ధరవి కూడా చూపండి',
    includeResale: 'రీసేల్ ఇళ్లు కూడా చూపండి',
    readyToMove: 'చేరడానికి సిద్ధం',
    samePrice: 'అదే ధర',
    formatUnderstood: filters => `మీరు అడిగింది: ${filters}.`,
    formatCount: count =>
      count === 1 ? 'సరిపోయే ధృవీకరించిన లిస్టింగ్ ఒకటి ఉంది.' : `సరిపోయే ${count} ధృవీకరించిన లిస్టింగ్‌లు ఇవిగో.`,
    formatWishesMet: (wishes, count) => `వీటిలో “${wishes}” అని ఉన్నవి: ${count || 'ఏవీ లేవు'}.`,
    formatComparison: (number, differences) => `నంబర్ 1తో పోలిస్తే నంబర్ ${number}: ${differences}.`,
    formatCheaper: amount => `${amount} తక్కువ`,
    formatDearer: amount => `${amount} ఎక్కువ`,
    formatSmaller: area => `${area} చిన్నది`,
    formatLarger: area => `${area} పెద్దది`,
    formatDistance: (distance, locality) => `${locality} నుంచి ${distance} దూరం`,
    formatFacing: direction => `${direction} ఫేసింగ్`,
    formatMarket: (count, range) =>
      `అదే ప్రాంతంలో నంబర్ 1 లాంటి ${count} లిస్టింగ్‌లు సాధారణంగా ${range} అడుగుతున్నాయి.`,
  },
};
