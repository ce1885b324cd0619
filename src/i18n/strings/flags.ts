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
      answer: 'Our reviewers will see this answer and your note.',
    },
    reasons: {
      fraud: 'Fraud',
      abuse: 'Abuse',
      spam: 'Spam',
      misunderstood: 'It misunderstood me',
      inaccurate: 'Inaccurate',
      offensive: 'Offensive',
    },
  },
  hi: {
    report: 'शिकायत करें',
    reason: 'कारण',
    note: 'और कुछ (वैकल्पिक)',
    sent: 'धन्यवाद। समीक्षक इसे देखेंगे।',
    explanations: {
      thread: 'हमारे समीक्षक इस बातचीत के हाल के संदेश देखेंगे। दूसरे व्यक्ति को नहीं बताया जाएगा।',
      answer: 'हमारे समीक्षक यह जवाब और आपका नोट देखेंगे।',
    },
    reasons: {
      fraud: 'धोखाधड़ी',
      abuse: 'दुर्व्यवहार',
      spam: 'स्पैम',
      misunderstood: 'मेरी बात ग़लत समझी',
      inaccurate: 'ग़लत जानकारी',
      offensive: 'आपत्तिजनक',
    },
  },
  te: {
    report: 'ఫిర్యాదు చేయండి',
    reason: 'కారణం',
    note: 'ఇంకేమైనా (ఐచ్ఛికం)',
    sent: 'ధన్యవాదాలు. సమీక్షకులు దీన్ని పరిశీలిస్తారు.',
    explanations: {
      thread: 'ఈ సంభాషణలోని తాజా సందేశాలను మా సమీక్షకులు చూస్తారు. అవతలి వ్యక్తికి తెలియదు.',
      answer: 'ఈ జవాబును, మీ గమనికను మా సమీక్షకులు చూస్తారు.',
    },
    reasons: {
      fraud: 'మోసం',
      abuse: 'దూషణ',
      spam: 'స్పామ్',
      misunderstood: 'తప్పుగా అర్థం చేసుకుంది',
      inaccurate: 'తప్పు సమాచారం',
      offensive: 'అభ్యంతరకరం',
    },
  },
});
