import { inEveryLanguage } from '../../../domain/language';

export const flags = inEveryLanguage({
  en: {
    report: 'Report',
    reason: 'Reason',
    note: 'Anything to add (optional)',
    sent: 'Thank you. A reviewer will look at it.',
    explanations: {
      thread:
        'Our reviewers will see the latest messages of this conversation. The other person is not told.',
    },
    reasons: { fraud: 'Fraud', abuse: 'Abuse', spam: 'Spam' },
  },
  hi: {
    report: 'शिकायत करें',
    reason: 'कारण',
    note: 'और कुछ (वैकल्पिक)',
    sent: 'धन्यवाद। समीक्षक इसे देखेंगे।',
    explanations: {
      thread: 'हमारे समीक्षक इस बातचीत के हाल के संदेश देखेंगे। दूसरे व्यक्ति को नहीं बताया जाएगा।',
    },
    reasons: { fraud: 'धोखाधड़ी', abuse: 'दुर्व्यवहार', spam: 'स्पैम' },
  },
  te: {
    report: 'ఫిర్యాదు చేయండి',
    reason: 'కారణం',
    note: 'ఇంకేమైనా (ఐచ్ఛికం)',
    sent: 'ధన్యవాదాలు. సమీక్షకులు దీన్ని పరిశీలిస్తారు.',
    explanations: { thread: 'ఈ సంభాషణలోని తాజా సందేశాలను మా సమీక్షకులు చూస్తారు. అవతలి వ్యక్తికి తెలియదు.' },
    reasons: { fraud: 'మోసం', abuse: 'దూషణ', spam: 'స్పామ్' },
  },
});
